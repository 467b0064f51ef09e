import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/create-styles';
import { SCREEN_PADDING } from '../theme/metrics';

const FOOTER_PADDING = 12;
const CARET_CLEARANCE = 40;

interface ScreenProps {
  header?: ReactNode;
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  /** Pass false when a child scrolls or handles gestures itself. */
  isScrollable?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  footerStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  contentStyle,
  footerStyle,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const contentBottomInset = footer ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={(footer ? footerHeight - insets.bottom : 0) + CARET_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: contentBottomInset + SCREEN_PADDING },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View
          style={[styles.content, styles.fixedContent, { paddingBottom: contentBottomInset }, contentStyle]}
        >
          {children}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.footer, { paddingBottom: insets.bottom + FOOTER_PADDING }, footerStyle]}
            onLayout={(event) => {
              setFooterHeight(event.nativeEvent.layout.height);
            }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: SCREEN_PADDING, paddingTop: 4, gap: 16 },
  fixedContent: { flex: 1 },
  footer: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: FOOTER_PADDING,
    gap: 12,
    backgroundColor: colors.background,
  },
}));

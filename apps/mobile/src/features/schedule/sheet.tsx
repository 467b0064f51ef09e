import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/icon-button';
import { navigateBack } from '../../components/navigate-back';
import { Text } from '../../components/text';
import { createStyles } from '../../theme/create-styles';
import { SCREEN_PADDING } from '../../theme/metrics';

interface SheetProps {
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The content of a `formSheet` route. Its root must be the scroll view, which the native sheet resizes. */
export function Sheet({ title, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // On Android, `nestedScrollEnabled` stops the sheet from taking the scroll gesture.
    <ScrollView
      nestedScrollEnabled
      style={styles.sheet}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 12 }]}
    >
      <View style={styles.titleRow}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <IconButton icon={X} accessibilityLabel="Close" onPress={navigateBack} />
      </View>
      {children}
      <View style={styles.footer}>{footer}</View>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: { backgroundColor: colors.background },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_PADDING, paddingTop: SCREEN_PADDING },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  footer: { marginTop: 'auto' },
}));

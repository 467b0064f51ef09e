import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { Text } from './text';
import { Touchable } from './touchable';

const RING_WIDTH = 2.5;
const RING_GAP = 2;

interface SwatchProps {
  accessibilityLabel: string;
  isSelected: boolean;
  onPress: () => void;
  borderRadius: number;
  caption?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A picture that acts as a radio button. */
export function Swatch({ isSelected, borderRadius, caption, children, ...props }: SwatchProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} haptic="selection" hitSlop={2} {...props}>
      <View
        style={[
          styles.ring,
          { borderRadius: borderRadius + RING_WIDTH + RING_GAP },
          isSelected && styles.selectedRing,
        ]}
      >
        <View style={[styles.picture, { borderRadius }]}>{children}</View>
      </View>
      {caption ? (
        <Text
          variant="label"
          color={isSelected ? 'text' : 'textMuted'}
          isCentered
          maxFontSizeMultiplier={1.3}
          style={styles.caption}
        >
          {caption}
        </Text>
      ) : null}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  ring: { padding: RING_GAP, borderWidth: RING_WIDTH, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.primary },
  picture: { overflow: 'hidden' },
  caption: { marginTop: 4 },
}));

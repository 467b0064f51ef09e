import { CARD_COLORS, type CardColor } from '@advent/domain/options';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CARD_COLOR_LABELS } from '../../components/card-color-labels';
import { Swatch } from '../../components/swatch';
import { SCREEN_PADDING } from '../../theme/metrics';

const MAX_SWATCH_WIDTH = 48;
const SELECTION_RING_ALLOWANCE = 9;

interface ColorSwatchesProps {
  /** Follows the color in each accessibility label: "Pine door". */
  noun: string;
  selectedColor: CardColor;
  borderRadius: number;
  onSelect: (color: CardColor) => void;
  renderSwatch: (color: CardColor, width: number) => ReactNode;
}

/** One row of every card color, sized to the screen's width. */
export function ColorSwatches({
  noun,
  selectedColor,
  borderRadius,
  onSelect,
  renderSwatch,
}: ColorSwatchesProps): ReactElement {
  const columnWidth = (useWindowDimensions().width - 2 * SCREEN_PADDING) / CARD_COLORS.length;
  const width = Math.min(MAX_SWATCH_WIDTH, Math.floor(columnWidth - SELECTION_RING_ALLOWANCE));
  return (
    <View role="radiogroup" style={styles.row}>
      {CARD_COLORS.map((color) => (
        <Swatch
          key={color}
          accessibilityLabel={`${CARD_COLOR_LABELS[color]} ${noun}`}
          isSelected={color === selectedColor}
          borderRadius={borderRadius}
          onPress={() => onSelect(color)}
        >
          {renderSwatch(color, width)}
        </Swatch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: -4 },
});

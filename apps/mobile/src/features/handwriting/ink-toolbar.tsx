import { MATERIAL_COLORS } from '@advent/design/tokens';
import Eraser from 'lucide-react-native/icons/eraser';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { IconButton } from '../../components/icon-button';
import { Swatch } from '../../components/swatch';
import { createStyles } from '../../theme/create-styles';
import { INK_COLORS, type Pen, PEN_WIDTHS } from './ink';

const SWATCH_SIZE = 36;
const PEN_SAMPLE_PATH = 'M9 23C12 10 16 11 18 18S24 26 27 13';

interface InkToolbarProps {
  pen: Pen;
  canUndo: boolean;
  canClear: boolean;
  onPenChange: (pen: Pen) => void;
  onUndo: () => void;
  onClear: () => void;
}

export function InkToolbar({
  pen,
  canUndo,
  canClear,
  onPenChange,
  onUndo,
  onClear,
}: InkToolbarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <View role="radiogroup" aria-label="Ink color" style={styles.row}>
        {INK_COLORS.map(({ label, color }) => (
          <Swatch
            key={color}
            accessibilityLabel={label}
            borderRadius={SWATCH_SIZE / 2}
            isSelected={color === pen.color}
            onPress={() => onPenChange({ ...pen, color })}
          >
            <View style={styles.sample}>
              <View style={[styles.inkDot, { backgroundColor: color }]} />
            </View>
          </Swatch>
        ))}
      </View>
      <View style={styles.row}>
        <View role="radiogroup" aria-label="Pen width" style={styles.group}>
          {PEN_WIDTHS.map(({ label, width }) => (
            <Swatch
              key={width}
              accessibilityLabel={label}
              borderRadius={SWATCH_SIZE / 2}
              isSelected={width === pen.width}
              onPress={() => onPenChange({ ...pen, width })}
            >
              <View style={styles.sample}>
                <Svg viewBox={`0 0 ${SWATCH_SIZE} ${SWATCH_SIZE}`} width="100%" height="100%">
                  <Path
                    d={PEN_SAMPLE_PATH}
                    fill="none"
                    stroke={pen.color}
                    strokeWidth={width / 2}
                    strokeLinecap="round"
                  />
                </Svg>
              </View>
            </Swatch>
          ))}
        </View>
        <View style={styles.group}>
          <IconButton icon={Undo2} accessibilityLabel="Undo" isDisabled={!canUndo} onPress={onUndo} />
          <IconButton
            icon={Eraser}
            accessibilityLabel="Clear the page"
            isDisabled={!canClear}
            onPress={onClear}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toolbar: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  group: { flexDirection: 'row', gap: 8 },
  sample: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: SWATCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: MATERIAL_COLORS.paper,
  },
  inkDot: { flex: 1, margin: 2, borderRadius: SWATCH_SIZE / 2 },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../../theme/create-styles';

export const WAVEFORM_BAR_COUNT = 36;
const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 44;

interface WaveformProps {
  /** From 0 to 1. A missing level is drawn as silence. */
  levels: number[];
  highlightedCount: number;
}

export function Waveform({ levels, highlightedCount }: WaveformProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.waveform}>
      {Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => {
        const height = MIN_BAR_HEIGHT + (levels[index] ?? 0) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
        return (
          <View
            key={index}
            style={[styles.bar, index < highlightedCount && styles.highlightedBar, { height }]}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  waveform: { flex: 1, height: MAX_BAR_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: 3 },
  bar: { flex: 1, borderRadius: 3, backgroundColor: `${colors.textMuted}4D` },
  highlightedBar: { backgroundColor: colors.primary },
}));

import { MAX_VOICE_SECONDS } from '@advent/domain/limits';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../components/text';
import { useTheme } from '../../../theme/use-theme';
import { formatDuration } from './format-duration';

const STROKE_WIDTH = 10;

export function RecordingDial({ elapsedSec, size }: { elapsedSec: number; size: number }): ReactElement {
  const { colors } = useTheme();
  const ring = { cx: size / 2, cy: size / 2, r: (size - STROKE_WIDTH) / 2, strokeWidth: STROKE_WIDTH };
  const circumference = 2 * Math.PI * ring.r;
  const arcLength = (circumference * elapsedSec) / MAX_VOICE_SECONDS;

  return (
    <View
      accessible
      role="timer"
      aria-label={`${Math.floor(elapsedSec)} of ${MAX_VOICE_SECONDS} seconds`}
      style={[styles.dial, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...ring} fill={colors.surface} stroke={colors.border} />
          {elapsedSec > 0 && (
            <Circle
              {...ring}
              fill="none"
              stroke={colors.primary}
              strokeLinecap="round"
              strokeDasharray={[arcLength, circumference]}
            />
          )}
        </Svg>
      </View>
      <Text variant="hero" allowFontScaling={false} style={{ fontSize: size * 0.26, lineHeight: size * 0.3 }}>
        {formatDuration(elapsedSec)}
      </Text>
      <Text color="textMuted" maxFontSizeMultiplier={1.3}>
        of {formatDuration(MAX_VOICE_SECONDS)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});

import { CASSETTE_REEL_CENTERS, drawCassette, drawCassetteReel } from '@advent/design/artwork/cassette';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Artwork } from '../../../components/artwork';
import type { PreviewProps } from '../door-props';
import { PREVIEW_SHADOW, PreviewStage } from './preview-stage';
import { PreviewText } from './preview-text';

const CASSETTE = drawCassette();
const REEL = drawCassetteReel();
const CASSETTE_SCALE = 0.8;
const CASSETTE_WIDTH = 340 * CASSETTE_SCALE;
const CASSETTE_HEIGHT = 216 * CASSETTE_SCALE;
const REEL_SIZE = 34 * CASSETTE_SCALE;

const REEL_ANIMATION = {
  animationName: { from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '360deg' }] } },
  animationDuration: '2400ms',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
} as const;

export function CassettePreview({
  door,
  draft,
  isPlaying,
}: PreviewProps<'voice'> & { isPlaying: boolean }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animationPlayState = isPlaying && !isMotionReduced ? 'running' : 'paused';

  return (
    <PreviewStage scene={door.settings.scene} accessibilityLabel="Preview of the voice note">
      <View style={styles.cassette}>
        <Artwork markup={CASSETTE} width={CASSETTE_WIDTH} height={CASSETTE_HEIGHT} />
        <View style={styles.label}>
          <PreviewText
            text={draft.title}
            font="script"
            fontSize={25}
            lineCount={1}
            capacity={22}
            style={styles.labelText}
          />
        </View>
        {CASSETTE_REEL_CENTERS.map(({ x, y }) => (
          <Animated.View
            key={x}
            style={[
              styles.reel,
              { left: x * CASSETTE_SCALE, top: y * CASSETTE_SCALE },
              { ...REEL_ANIMATION, animationPlayState },
            ]}
          >
            <Artwork markup={REEL} width={REEL_SIZE} height={REEL_SIZE} />
          </Animated.View>
        ))}
      </View>
    </PreviewStage>
  );
}

const styles = StyleSheet.create({
  cassette: { borderRadius: 13, boxShadow: PREVIEW_SHADOW, transform: [{ rotate: '-3deg' }] },
  label: { position: 'absolute', top: 18, left: 24, right: 24, height: 48, justifyContent: 'center' },
  labelText: { textAlign: 'center' },
  reel: { position: 'absolute', margin: -REEL_SIZE / 2 },
});

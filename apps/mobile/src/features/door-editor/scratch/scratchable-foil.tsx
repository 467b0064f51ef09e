import { CARD_PALETTES } from '@advent/design/tokens';
import type { CardColor } from '@advent/domain/options';
import {
  createSamplePoints,
  isRevealThresholdPassed,
  removeScratchedPoints,
  type Point,
} from '@advent/domain/scratch-coverage';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useDisabledBackSwipe } from '../../../components/use-disabled-back-swipe';
import { PreviewText } from '../previews/preview-text';
import { Foil, FOIL_SIZE } from './foil';

// Skia rejects an empty string as path data.
const EMPTY_PATH = 'M0 0';

function normalizePoint(x: number, y: number): Point {
  'worklet';
  return { x: x / FOIL_SIZE.width, y: y / FOIL_SIZE.height };
}

interface ScratchableFoilProps {
  color: CardColor;
  isRevealed: boolean;
  onReveal: () => void;
}

/** Every finger movement is handled on the UI thread, without a React render. */
export function ScratchableFoil({ color, isRevealed, onReveal }: ScratchableFoilProps): ReactElement {
  useDisabledBackSwipe();
  const [initialPoints] = useState(createSamplePoints);
  const coveredPoints = useSharedValue(initialPoints);
  const scratchPath = useSharedValue(EMPTY_PATH);
  const lastPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const hintOpacity = useSharedValue(1);

  // A distance of 0 activates the gesture before the surrounding scroll view can claim the touch.
  const scratchGesture = Gesture.Pan()
    .withTestId('scratch-gesture')
    .enabled(!isRevealed)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      lastPoint.set(normalizePoint(x, y));
      scratchPath.set(`${scratchPath.get()}M${x} ${y}l0 0`);
      hintOpacity.set(withTiming(0));
    })
    .onUpdate(({ x, y }) => {
      if (isRevealThresholdPassed(coveredPoints.get())) return;
      const segment = { start: lastPoint.get(), end: normalizePoint(x, y) };
      coveredPoints.set(removeScratchedPoints(coveredPoints.get(), segment, FOIL_SIZE));
      lastPoint.set(segment.end);
      scratchPath.set(`${scratchPath.get()}L${x} ${y}`);
      if (isRevealThresholdPassed(coveredPoints.get())) scheduleOnRN(onReveal);
    });

  const foilStyle = useAnimatedStyle(() => ({ opacity: withTiming(isRevealed ? 0 : 1) }));
  const hintStyle = useAnimatedStyle(() => ({ opacity: hintOpacity.get() }));

  return (
    <GestureDetector gesture={scratchGesture}>
      <View collapsable={false}>
        <Animated.View style={foilStyle}>
          <Foil color={color} scratchPath={scratchPath} />
          <Animated.View style={[styles.hint, hintStyle]}>
            <PreviewText
              text="scratch me"
              font="script"
              fontSize={32}
              lineCount={1}
              color={CARD_PALETTES[color].text}
            />
          </Animated.View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

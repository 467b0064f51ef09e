import { THEME_COLORS } from '@advent/design/tokens';
import { Canvas, Group, Path } from '@shopify/react-native-skia';
import { memo, type ReactElement, type RefObject, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { Text } from '../../components/text';
import type { Stroke } from '../../store/door-draft';
import { EMPTY_PATH, PAPER_SIZE, type Pen } from './ink';
import { InkScene } from './ink-scene';
import { Paper } from './paper';
import { useInkGesture } from './use-ink-gesture';

interface ActiveStrokeProps {
  path: SharedValue<string>;
  color: string;
  strokes: Stroke[];
}

/** Clears itself from inside the canvas, which commits later than the form: any earlier, the ink would blink. */
function ActiveStroke({ path, color, strokes }: ActiveStrokeProps): ReactElement {
  useEffect(() => path.set(EMPTY_PATH), [path, strokes]);
  return <Path path={path} color={color} />;
}

interface InkCanvasProps {
  strokes: Stroke[];
  pen: Pen;
  activeStrokeRef: RefObject<Stroke | null>;
  onStrokeEnd: (stroke: Stroke) => void;
}

export const InkCanvas = memo(function InkCanvas(props: InkCanvasProps): ReactElement {
  const { strokes, pen, activeStrokeRef, onStrokeEnd } = props;
  const [paperScale, setPaperScale] = useState(1);
  const activePath = useSharedValue(EMPTY_PATH);
  const gesture = useInkGesture({ pen, paperScale, activeStrokeRef, activePath, onStrokeEnd });

  return (
    <Paper onLayout={(event) => setPaperScale(event.nativeEvent.layout.width / PAPER_SIZE.width)}>
      {strokes.length === 0 && (
        <Text variant="script" isCentered aria-hidden maxFontSizeMultiplier={1.2} style={styles.hint}>
          Write or draw here
        </Text>
      )}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={strokes.length === 0 ? 'Blank paper' : 'Paper with your handwriting'}
          accessibilityHint="Write with a finger or a stylus."
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <Canvas style={styles.canvas}>
            <Group transform={[{ scale: paperScale }]}>
              <InkScene strokes={strokes} />
              <ActiveStroke path={activePath} color={pen.color} strokes={strokes} />
            </Group>
          </Canvas>
        </View>
      </GestureDetector>
    </Paper>
  );
});

const styles = StyleSheet.create({
  canvas: { flex: 1 },
  hint: { position: 'absolute', left: 0, right: 0, bottom: '46%', color: THEME_COLORS.light.textMuted },
});

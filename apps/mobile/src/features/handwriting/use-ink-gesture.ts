import type { RefObject } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import type { Stroke } from '../../store/door-draft';
import { convertToPaperPoint, type Pen, traceStroke } from './ink';

interface InkGestureOptions {
  pen: Pen;
  /** Points per paper unit. */
  paperScale: number;
  activeStrokeRef: RefObject<Stroke | null>;
  /** Receives the outline of the stroke in progress. Skia redraws from it without a React render. */
  activePath: SharedValue<string>;
  onStrokeEnd: (stroke: Stroke) => void;
}

export function useInkGesture(options: InkGestureOptions): PanGesture {
  const { pen, paperScale, activeStrokeRef, activePath, onStrokeEnd } = options;

  function extendStroke(touch: { x: number; y: number }): void {
    const stroke = activeStrokeRef.current ?? { ...pen, points: [] };
    stroke.points.push(convertToPaperPoint(touch, paperScale));
    activeStrokeRef.current = stroke;
    activePath.set(traceStroke(stroke));
  }

  function endStroke(): void {
    const stroke = activeStrokeRef.current;
    activeStrokeRef.current = null;
    if (stroke) onStrokeEnd(stroke);
  }

  return (
    Gesture.Pan()
      .withTestId('ink-pan')
      // The functions of perfect-freehand are not worklets, so the UI thread cannot call them.
      .runOnJS(true)
      // The gesture activates before the scroll view's, which waits for several points of movement.
      .minDistance(0)
      .maxPointers(1)
      // A dot never activates the gesture on iOS, so a stroke spans begin to finalize, not start to end.
      .onBegin(extendStroke)
      .onUpdate(extendStroke)
      .onFinalize(endStroke)
  );
}

import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Composition, Point } from '../../../store/composition';
import { MIN_TOUCH_SIZE } from '../../../theme/metrics';
import { findHitTarget, type HitTarget } from '../model/hit-test';
import { computeCornerChange, movePhoto, transformSticker } from '../model/transforms';
import { convertToScenePoint, type Viewport } from './viewport';

const MIN_DRAG_DISTANCE = 3;

interface StageGestureOptions {
  liveComposition: SharedValue<Composition>;
  viewport: Viewport;
  selectedId: string | null;
  onSelect: (id: string | null) => void;
  /** Called once, when the last of the simultaneous gestures ends. */
  onCommit: (composition: Composition) => void;
}

function dragTarget(composition: Composition, target: HitTarget, point: Point, offset: Point): Composition {
  'worklet';
  if (target.kind === 'photo') return movePhoto(composition, target.id, offset);
  const sticker = composition.stickers.find(({ id }) => id === target.id);
  const change = sticker && target.kind === 'handle' ? computeCornerChange(sticker, point) : { offset };
  return transformSticker(composition, target.id, change);
}

/** Every callback runs on the UI thread and edits only `liveComposition`, so no frame renders React. */
export function useStageGesture(options: StageGestureOptions): ComposedGesture {
  const { liveComposition, viewport, selectedId, onSelect, onCommit } = options;
  const draggedTarget = useSharedValue<HitTarget | null>(null);
  const activeGestureCount = useSharedValue(0);

  function findTargetAt(stagePoint: Point): HitTarget | null {
    'worklet';
    const touchRadius = MIN_TOUCH_SIZE / 2 / viewport.scale;
    return findHitTarget(
      liveComposition.get(),
      selectedId,
      convertToScenePoint(stagePoint, viewport),
      touchRadius,
    );
  }

  function handleStart(): void {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() + 1);
  }

  function handleEnd(): void {
    'worklet';
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() === 0) scheduleOnRN(onCommit, liveComposition.get());
  }

  const pan = Gesture.Pan()
    .withTestId('booth-pan')
    .minDistance(MIN_DRAG_DISTANCE)
    .averageTouches(true)
    .onBegin((event) => {
      const target = findTargetAt(event);
      draggedTarget.set(target);
      if (target?.kind === 'sticker') scheduleOnRN(onSelect, target.id);
    })
    .onStart(handleStart)
    .onChange((event) => {
      // Two fingers act on the selected sticker wherever they are, since it is often too small to pinch.
      if (event.numberOfPointers > 1 && selectedId) draggedTarget.set({ kind: 'sticker', id: selectedId });
      const target = draggedTarget.get();
      if (!target) return;
      const offset = { x: event.changeX / viewport.scale, y: event.changeY / viewport.scale };
      liveComposition.set(
        dragTarget(liveComposition.get(), target, convertToScenePoint(event, viewport), offset),
      );
    })
    .onEnd(handleEnd);

  const pinch = Gesture.Pinch()
    .withTestId('booth-pinch')
    .onStart(handleStart)
    .onChange((event) => {
      liveComposition.set(transformSticker(liveComposition.get(), selectedId, { scale: event.scaleChange }));
    })
    .onEnd(handleEnd);

  const rotation = Gesture.Rotation()
    .withTestId('booth-rotation')
    .onStart(handleStart)
    .onChange((event) => {
      liveComposition.set(
        transformSticker(liveComposition.get(), selectedId, { rotation: event.rotationChange }),
      );
    })
    .onEnd(handleEnd);

  const tap = Gesture.Tap()
    .withTestId('booth-tap')
    .onStart((event) => {
      scheduleOnRN(onSelect, findTargetAt(event)?.id ?? null);
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch, rotation), tap);
}

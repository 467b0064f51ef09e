import type { SkSize } from '@shopify/react-native-skia';
import type { Point } from '../../../store/composition';

/** Leaves room for the selection controls on both sides of the card. */
const HORIZONTAL_INSET = 60;
const VERTICAL_INSET = 14;
const MIN_SCALE = 0.01;

/** The card's top left corner on the stage, and its scale in points per scene unit. */
export interface Viewport extends Point {
  scale: number;
}

export function computeViewport(stage: SkSize, card: SkSize): Viewport {
  const fittingScale = Math.min(
    (stage.width - 2 * HORIZONTAL_INSET) / card.width,
    (stage.height - 2 * VERTICAL_INSET) / card.height,
  );
  const scale = Math.max(fittingScale, MIN_SCALE);
  return { scale, x: (stage.width - card.width * scale) / 2, y: (stage.height - card.height * scale) / 2 };
}

export function convertToScenePoint(stagePoint: Point, viewport: Viewport): Point {
  'worklet';
  return { x: (stagePoint.x - viewport.x) / viewport.scale, y: (stagePoint.y - viewport.y) / viewport.scale };
}

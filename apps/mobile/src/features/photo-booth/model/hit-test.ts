import type { Composition, PlacedSticker, Point } from '../../../store/composition';
import { computeCardLayout } from './card-layout';

export interface HitTarget {
  kind: 'handle' | 'sticker' | 'photo';
  id: string;
}

function getDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** The handle that scales and rotates a sticker is on its bottom right corner. */
export function getHandleCenter({ center, size, rotation }: PlacedSticker): Point {
  'worklet';
  const angle = rotation + Math.PI / 4;
  const distance = size / Math.SQRT2;
  return { x: center.x + distance * Math.cos(angle), y: center.y + distance * Math.sin(angle) };
}

/** Returns the topmost target at `point`. Handles and small stickers extend to `touchRadius`. */
export function findHitTarget(
  composition: Composition,
  selectedId: string | null,
  point: Point,
  touchRadius: number,
): HitTarget | null {
  'worklet';
  const selectedSticker = composition.stickers.find(({ id }) => id === selectedId);
  if (selectedSticker) {
    const handleDistance = getDistance(point, getHandleCenter(selectedSticker));
    if (handleDistance <= Math.min(touchRadius, getDistance(point, selectedSticker.center))) {
      return { kind: 'handle', id: selectedSticker.id };
    }
  }

  const sticker = composition.stickers
    .filter(({ center, size }) => getDistance(point, center) <= Math.max(size / 2, touchRadius))
    .pop();
  if (sticker) return { kind: 'sticker', id: sticker.id };

  const cell = computeCardLayout(composition).cells.find(
    ({ bounds: { x, y, width, height } }) =>
      point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height,
  );
  return cell ? { kind: 'photo', id: cell.photo.id } : null;
}

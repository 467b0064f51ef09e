import type { Composition, PlacedSticker, Point } from '../../../store/composition';
import { clampNumber, computeCardLayout, computePhotoBounds } from './card-layout';

// Gestures call these worklets on the UI thread, and buttons call them on the JS thread.

const MIN_STICKER_SIZE = 80;
const MAX_STICKER_SIZE = 600;

interface StickerChange {
  offset?: Point;
  scale?: number;
  rotation?: number;
}

/** The center stays on the card, so a sticker can always be selected again. */
export function transformSticker(
  composition: Composition,
  id: string | null,
  change: StickerChange,
): Composition {
  'worklet';
  const { offset = { x: 0, y: 0 }, scale = 1, rotation = 0 } = change;
  const { width, height } = computeCardLayout(composition);
  const stickers = composition.stickers.map((sticker) => {
    if (sticker.id !== id) return sticker;
    return {
      ...sticker,
      center: {
        x: clampNumber(sticker.center.x + offset.x, 0, width),
        y: clampNumber(sticker.center.y + offset.y, 0, height),
      },
      size: clampNumber(sticker.size * scale, MIN_STICKER_SIZE, MAX_STICKER_SIZE),
      rotation: sticker.rotation + rotation,
    };
  });
  return { ...composition, stickers };
}

/** Returns the change that moves the bottom right corner of `sticker` to `corner`. */
export function computeCornerChange(sticker: PlacedSticker, corner: Point): StickerChange {
  'worklet';
  const distanceX = corner.x - sticker.center.x;
  const distanceY = corner.y - sticker.center.y;
  return {
    scale: (Math.hypot(distanceX, distanceY) * Math.SQRT2) / sticker.size,
    rotation: Math.atan2(distanceY, distanceX) - Math.PI / 4 - sticker.rotation,
  };
}

function shiftFocus(focus: number, offset: number, croppedLength: number): number {
  'worklet';
  return croppedLength < 1 ? focus : clampNumber(focus - offset / croppedLength, 0, 1);
}

/** Moves a photo behind its cell, up to the photo's edge. */
export function movePhoto(composition: Composition, id: string, offset: Point): Composition {
  'worklet';
  const cell = computeCardLayout(composition).cells.find(({ photo }) => photo.id === id);
  if (!cell) return composition;
  const { width, height } = computePhotoBounds(cell);
  const focus = {
    x: shiftFocus(cell.photo.focus.x, offset.x, width - cell.bounds.width),
    y: shiftFocus(cell.photo.focus.y, offset.y, height - cell.bounds.height),
  };
  const photos = composition.photos.map((photo) => (photo.id === id ? { ...photo, focus } : photo));
  return { ...composition, photos };
}

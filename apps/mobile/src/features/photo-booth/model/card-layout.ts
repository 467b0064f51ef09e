import type { SkRect, SkSize } from '@shopify/react-native-skia';
import type { BoothPhoto, Composition } from '../../../store/composition';

// A worklet captures the functions that it calls when it is defined, so callees come first.

export const CARD_WIDTH = 600;
export const CARD_MARGIN = 44;
export const FOOTER_HEIGHT = 144;
const CELL_WIDTH = CARD_WIDTH - 2 * CARD_MARGIN;
const CELL_GAP = 26;
const STRIP_CELL_ASPECT_RATIO = 1.2;
const MIN_SINGLE_ASPECT_RATIO = 3 / 4;
const MAX_SINGLE_ASPECT_RATIO = 3 / 2;

export interface PhotoCell {
  photo: BoothPhoto;
  bounds: SkRect;
}

interface CardLayout extends SkSize {
  cells: PhotoCell[];
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

function getVisiblePhotos({ layout, photos, singlePhotoId }: Composition): BoothPhoto[] {
  'worklet';
  if (layout === 'strip') return photos;
  const singlePhoto = photos.find((photo) => photo.id === singlePhotoId) ?? photos[0];
  return singlePhoto ? [singlePhoto] : [];
}

export function computeCardLayout(composition: Composition): CardLayout {
  'worklet';
  const photos = getVisiblePhotos(composition);
  const cellAspectRatio =
    composition.layout === 'strip'
      ? STRIP_CELL_ASPECT_RATIO
      : clampNumber(photos[0]?.aspectRatio ?? 1, MIN_SINGLE_ASPECT_RATIO, MAX_SINGLE_ASPECT_RATIO);
  const cellHeight = Math.round(CELL_WIDTH / cellAspectRatio);
  const rowHeight = cellHeight + CELL_GAP;
  return {
    width: CARD_WIDTH,
    height: CARD_MARGIN + Math.max(photos.length, 1) * rowHeight - CELL_GAP + FOOTER_HEIGHT,
    cells: photos.map((photo, index) => ({
      photo,
      bounds: { x: CARD_MARGIN, y: CARD_MARGIN + index * rowHeight, width: CELL_WIDTH, height: cellHeight },
    })),
  };
}

/** Returns the bounds of the uncropped photo when it covers its cell. */
export function computePhotoBounds({ photo, bounds }: PhotoCell): SkRect {
  'worklet';
  const width = Math.max(bounds.width, bounds.height * photo.aspectRatio);
  const height = Math.max(bounds.height, bounds.width / photo.aspectRatio);
  return {
    x: bounds.x - (width - bounds.width) * photo.focus.x,
    y: bounds.y - (height - bounds.height) * photo.focus.y,
    width,
    height,
  };
}

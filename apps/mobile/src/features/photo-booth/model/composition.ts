// A composition is plain data, so gestures can edit a copy of it on the UI thread.
// Lengths are in scene units: the card is always CARD_WIDTH units wide.

export const MAX_PHOTO_COUNT = 4;
export const MAX_CAPTION_LENGTH = 40;

export type BoothLayout = 'strip' | 'single';

export interface Point {
  x: number;
  y: number;
}

export interface BoothPhoto {
  id: string;
  aspectRatio: number;
  /** The visible part of a cropped photo, from 0 (left or top) to 1 (right or bottom) on each axis. */
  focus: Point;
}

export interface PlacedSticker {
  id: string;
  /** Index into `STICKERS`. */
  artworkIndex: number;
  center: Point;
  size: number;
  /** Clockwise, in radians. */
  rotation: number;
}

export interface Composition {
  layout: BoothLayout;
  photos: BoothPhoto[];
  /** The photo of the single layout; the first photo when no photo has this id. */
  singlePhotoId: string | null;
  /** Bottom sticker first. */
  stickers: PlacedSticker[];
  /** Index into `FRAMES`. */
  frameIndex: number;
  caption: string;
  /** A plain date, or null for no date stamp. */
  stampDate: string | null;
}

export const EMPTY_COMPOSITION: Composition = {
  layout: 'single',
  photos: [],
  singlePhotoId: null,
  stickers: [],
  frameIndex: 0,
  caption: '',
  stampDate: null,
};

export function areCompositionsEqual(first: Composition, second: Composition): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

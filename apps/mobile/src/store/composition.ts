import { z } from 'zod';

// A Photo Booth composition is plain data, so it can be stored and gestures can edit a copy on the UI thread.
// Lengths are in scene units: the card is always CARD_WIDTH units wide.

export const MAX_PHOTO_COUNT = 4;
export const MAX_CAPTION_LENGTH = 40;

const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

const boothPhotoSchema = z.object({
  /** The media id of the source photo. */
  id: z.string(),
  aspectRatio: z.number(),
  /** The visible part of a cropped photo, from 0 (left or top) to 1 (right or bottom) on each axis. */
  focus: pointSchema,
});
export type BoothPhoto = z.infer<typeof boothPhotoSchema>;

const placedStickerSchema = z.object({
  id: z.string(),
  /** Index into `STICKERS`. It is stored, so new stickers must be appended. */
  artworkIndex: z.int(),
  center: pointSchema,
  size: z.number(),
  /** Clockwise, in radians. */
  rotation: z.number(),
});
export type PlacedSticker = z.infer<typeof placedStickerSchema>;

export const compositionSchema = z.object({
  layout: z.enum(['strip', 'single']),
  photos: z.array(boothPhotoSchema),
  /** The photo of the single layout; the first photo when no photo has this id. */
  singlePhotoId: z.string().nullable(),
  /** Bottom sticker first. */
  stickers: z.array(placedStickerSchema),
  /** Index into `FRAMES`. It is stored, so new frames must be appended. */
  frameIndex: z.int(),
  caption: z.string(),
  /** A plain date, or null for no date stamp. */
  stampDate: z.string().nullable(),
});
export type Composition = z.infer<typeof compositionSchema>;
export type BoothLayout = Composition['layout'];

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

import { getCyclicItem } from '@advent/design/cyclic-item';
import {
  type BoothLayout,
  type BoothPhoto,
  type Composition,
  MAX_PHOTO_COUNT,
} from '../../../store/composition';
import { CARD_WIDTH, computeCardLayout, FOOTER_HEIGHT } from './card-layout';

/** Faces are usually above the middle of a portrait photo. */
const INITIAL_FOCUS = { x: 0.5, y: 0.35 };
const INITIAL_STICKER_SIZE = 200;

/** Fractions of the photo area. New stickers go to the edges, where they cover no face and no other sticker. */
const INITIAL_STICKER_PLACEMENTS = [
  { x: 0.2, y: 0.2, rotation: -0.2 },
  { x: 0.8, y: 0.48, rotation: 0.2 },
  { x: 0.2, y: 0.8, rotation: -0.12 },
  { x: 0.78, y: 0.18, rotation: 0.14 },
  { x: 0.24, y: 0.52, rotation: 0.1 },
  { x: 0.7, y: 0.74, rotation: -0.16 },
] as const;

/** Applies `changes` and moves the stickers in proportion to the card's new height. */
function resizeCard(composition: Composition, changes: Partial<Composition>): Composition {
  const resized = { ...composition, ...changes };
  const heightRatio = computeCardLayout(resized).height / computeCardLayout(composition).height;
  const stickers = composition.stickers.map((sticker) => ({
    ...sticker,
    center: { x: sticker.center.x, y: sticker.center.y * heightRatio },
  }));
  return { ...resized, stickers };
}

export function setLayout(composition: Composition, layout: BoothLayout): Composition {
  return resizeCard(composition, { layout });
}

export function setSinglePhoto(composition: Composition, singlePhotoId: string): Composition {
  return resizeCard(composition, { singlePhotoId });
}

export function createBoothPhoto(mediaId: string, aspectRatio: number): BoothPhoto {
  return { id: mediaId, aspectRatio, focus: INITIAL_FOCUS };
}

/** Switches to the strip when there are several photos, so that the new ones are visible. */
export function addPhotos(composition: Composition, newPhotos: BoothPhoto[]): Composition {
  const photos = [...composition.photos, ...newPhotos].slice(0, MAX_PHOTO_COUNT);
  if (photos.length === 1) return resizeCard(composition, { photos });
  return { ...setLayout(composition, 'strip'), photos };
}

export function removePhoto(composition: Composition, id: string): Composition {
  return resizeCard(composition, { photos: composition.photos.filter((photo) => photo.id !== id) });
}

/** Exchanges a photo with the one before it (`step` -1) or after it (`step` 1). */
export function reorderPhoto(composition: Composition, id: string, step: -1 | 1): Composition {
  const index = composition.photos.findIndex((photo) => photo.id === id);
  const photo = composition.photos[index];
  const neighbor = composition.photos[index + step];
  if (!photo || !neighbor) return composition;
  const photos = [...composition.photos];
  photos[index] = neighbor;
  photos[index + step] = photo;
  return { ...composition, photos };
}

export function addSticker(composition: Composition, id: string, artworkIndex: number): Composition {
  const { x, y, rotation } = getCyclicItem(INITIAL_STICKER_PLACEMENTS, composition.stickers.length);
  const center = { x: x * CARD_WIDTH, y: y * (computeCardLayout(composition).height - FOOTER_HEIGHT) };
  const sticker = { id, artworkIndex, center, size: INITIAL_STICKER_SIZE, rotation };
  return { ...composition, stickers: [...composition.stickers, sticker] };
}

export function removeSticker(composition: Composition, id: string): Composition {
  return { ...composition, stickers: composition.stickers.filter((sticker) => sticker.id !== id) };
}

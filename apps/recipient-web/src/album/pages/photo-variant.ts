import { MAX_STRIP_ASPECT_RATIO } from '../../doors/objects/photo';

export type PhotoVariant = 'bleed' | 'column' | 'mounted' | 'panorama' | 'strip';

const MAX_PORTRAIT_ASPECT_RATIO = 0.9;
/** A wider photo would lose its sides to the crop of a full-bleed figure. */
const MAX_BLEED_ASPECT_RATIO = 1.55;
const MIN_PANORAMA_ASPECT_RATIO = 2.2;
const MAX_BLEED_CAPTION_LENGTH = 220;

/** Odd pages run the photo to the edge and even pages mount it, so that neighbors differ. */
export function selectPhotoVariant(aspectRatio: number, caption: string, pageNumber: number): PhotoVariant {
  if (aspectRatio <= MAX_STRIP_ASPECT_RATIO) return 'strip';
  if (aspectRatio >= MIN_PANORAMA_ASPECT_RATIO) return 'panorama';
  if (pageNumber % 2 === 0 || caption.length > MAX_BLEED_CAPTION_LENGTH) return 'mounted';
  if (aspectRatio <= MAX_PORTRAIT_ASPECT_RATIO) return 'column';
  return aspectRatio <= MAX_BLEED_ASPECT_RATIO ? 'bleed' : 'mounted';
}

import type { ImageSize } from '@advent/domain/options';
import type { Media } from '@advent/domain/schemas/media';

export function getImageUrl(media: Media, size: ImageSize): string {
  return `${media.url}?size=${size}`;
}

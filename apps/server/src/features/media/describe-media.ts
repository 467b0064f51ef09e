import type { Media } from '@advent/domain/schemas/media';
import type { MediaRow } from '../../database/tables';

export type DescribedMediaRow = Omit<MediaRow, 'calendarId' | 'unreferencedSince'>;

export function getCreatorMediaBasePath(calendarId: string): string {
  return `/api/calendars/${calendarId}/media`;
}

export function describeMedia(media: DescribedMediaRow, basePath: string): Media {
  return {
    id: media.id,
    kind: media.kind,
    url: `${basePath}/${media.id}`,
    width: media.width,
    height: media.height,
    bytes: media.bytes,
    durationSec: media.durationSec,
    placeholderColor: media.placeholderColor,
  };
}

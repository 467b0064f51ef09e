import path from 'node:path';
import type { MediaKind } from '@advent/domain/options';
import type { AlbumSnapshot } from './album-snapshot';

/** White space, characters that a file system reserves, and invisible ones that can disguise an extension. */
const UNSAFE_CHARACTERS_PATTERN = /[\\/:*?"<>|\s\p{Control}\p{Bidi_Control}]+/gu;
/** At 4 bytes a code point, this leaves room for an extension within a file name's 255 bytes. */
const MAX_TITLE_LENGTH = 50;

const MEDIA_DIRECTORY_NAMES: Record<MediaKind, string> = {
  image: 'Photos',
  drawing: 'Handwriting',
  audio: 'Voice notes',
};

export function getExportFileName(title: string, extension: string): string {
  const safeTitle = Array.from(title.replace(UNSAFE_CHARACTERS_PATTERN, ' '))
    .slice(0, MAX_TITLE_LENGTH)
    .join('')
    .replace(/^[\s.]+|[\s.]+$/g, '');
  return `${safeTitle || 'Album'}.${extension}`;
}

/** Returns a path such as `Photos/Door 04.jpg`. */
export function getZipEntryPath({ doorIndex, media, filePath }: AlbumSnapshot['mediaFiles'][number]): string {
  const doorNumber = String(doorIndex).padStart(2, '0');
  return `${MEDIA_DIRECTORY_NAMES[media.kind]}/Door ${doorNumber}${path.extname(filePath)}`;
}

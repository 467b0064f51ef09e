import { MAX_IMAGE_SIDE_PIXELS } from '@advent/domain/limits';
import type { MediaKind } from '@advent/domain/options';
import type { Services } from '../services/services';
import type { Composition } from './composition';
import type { LocalMedia } from './local-calendar';

/** A picked photo, a recording, or a finished JPEG (`image`) or PNG (`drawing`) that is stored unchanged. */
export type MediaSource =
  | { kind: 'image'; uri: string }
  | { kind: 'audio'; uri: string; durationSec: number }
  | {
      kind: 'image' | 'drawing';
      bytes: Uint8Array;
      width: number;
      height: number;
      composition?: Composition;
    };

const THUMBNAIL_SIDE_PIXELS = 480;
const FILE_EXTENSIONS: Record<MediaKind, string> = { image: 'jpg', drawing: 'png', audio: 'm4a' };

export function getMediaFileName({ id, kind }: Pick<LocalMedia, 'id' | 'kind'>): string {
  return `${id}.${FILE_EXTENSIONS[kind]}`;
}

/** Returns the thumbnail's file name, or null for audio. */
export async function createThumbnail(
  { imageEncoder, mediaFiles }: Services,
  kind: MediaKind,
  fileName: string,
): Promise<string | null> {
  if (kind === 'audio') return null;
  const format = kind === 'drawing' ? 'png' : 'jpeg';
  const thumbnail = await imageEncoder.encodeImage(
    mediaFiles.getUri(fileName),
    THUMBNAIL_SIDE_PIXELS,
    format,
  );
  const thumbnailFileName = `thumbnail-${fileName}`;
  await mediaFiles.copyFile(thumbnail.uri, thumbnailFileName);
  return thumbnailFileName;
}

async function storeFile(
  { imageEncoder, mediaFiles }: Services,
  source: MediaSource,
  fileName: string,
): Promise<Pick<LocalMedia, 'width' | 'height' | 'durationSec' | 'composition'>> {
  if ('bytes' in source) {
    await mediaFiles.writeFile(fileName, source.bytes);
    return { width: source.width, height: source.height, durationSec: null, composition: source.composition };
  }
  if (source.kind === 'audio') {
    await mediaFiles.copyFile(source.uri, fileName);
    return { width: null, height: null, durationSec: source.durationSec };
  }
  const { uri, width, height } = await imageEncoder.encodeImage(source.uri, MAX_IMAGE_SIDE_PIXELS, 'jpeg');
  await mediaFiles.copyFile(uri, fileName);
  return { width, height, durationSec: null };
}

/** Copies `source` into the media directory, because the system can empty its cache at any time. */
export async function importMedia(services: Services, source: MediaSource): Promise<LocalMedia> {
  const id = services.createId();
  const { kind } = source;
  const fileName = getMediaFileName({ id, kind });
  const metadata = await storeFile(services, source, fileName);
  const thumbnailFileName = await createThumbnail(services, kind, fileName);
  return { id, kind, ...metadata, fileName, thumbnailFileName, isUploaded: false };
}

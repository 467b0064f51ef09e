// Layout: <dataDirectory>/media/<calendarId>/<mediaId>/{full.*,medium.webp,thumbnail.webp}
import path from 'node:path';
import type { ImageSize, MediaKind } from '@advent/domain/options';
import type { Config } from '../../config';
import type { MediaRow } from '../../database/tables';

type StorageConfig = Pick<Config, 'dataDirectory'>;

const FULL_SIZE_EXTENSIONS: Record<MediaKind, string> = { image: 'jpg', drawing: 'png', audio: 'm4a' };

export function getMediaRootDirectory(config: StorageConfig): string {
  return path.join(config.dataDirectory, 'media');
}

/** Inside the media root, so that publishing an upload is a rename on one file system. */
export function getStagingRootDirectory(config: StorageConfig): string {
  return path.join(getMediaRootDirectory(config), '.staging');
}

export function getCalendarDirectory(config: StorageConfig, calendarId: string): string {
  return path.join(getMediaRootDirectory(config), calendarId);
}

export function getMediaDirectory(config: StorageConfig, media: Pick<MediaRow, 'calendarId' | 'id'>): string {
  return path.join(getCalendarDirectory(config, media.calendarId), media.id);
}

/** Audio has no variants, so it ignores `size`. */
export function getMediaFileName(kind: MediaKind, size?: ImageSize): string {
  return size && kind !== 'audio' ? `${size}.webp` : `full.${FULL_SIZE_EXTENSIONS[kind]}`;
}

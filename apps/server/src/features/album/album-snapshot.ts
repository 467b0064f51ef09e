import { hash } from 'node:crypto';
import path from 'node:path';
import { createAlbum, type Album } from '@advent/domain/album';
import type { Media } from '@advent/domain/schemas/media';
import type { AppContext } from '../../app-context';
import { getMediaDirectory, getMediaFileName } from '../media/media-paths';
import type { RecipientAccess } from '../recipient/recipient-access';
import { loadRecipientCalendar } from '../recipient/recipient-calendar';

/** Replaces the viewer's token in media URLs, so that `contentHash` does not depend on the link. */
const PRINT_TOKEN = 'print';

/** The album as one viewer sees it at one instant. */
export interface AlbumSnapshot {
  calendarId: string;
  viewer: RecipientAccess['viewer'];
  album: Album;
  contentHash: string;
  /** The full-size file of each page that has one. */
  mediaFiles: { doorIndex: number; media: Media; filePath: string }[];
}

export async function loadAlbumSnapshot(
  { config, database }: AppContext,
  access: Omit<RecipientAccess, 'token'>,
): Promise<AlbumSnapshot> {
  const calendarId = access.calendar.id;
  const album = createAlbum(await loadRecipientCalendar(database, { ...access, token: PRINT_TOKEN }));
  const mediaFiles = album.pages.flatMap(({ doorIndex, media }) => {
    if (!media) return [];
    const mediaDirectory = getMediaDirectory(config, { calendarId, id: media.id });
    return [{ doorIndex, media, filePath: path.join(mediaDirectory, getMediaFileName(media.kind)) }];
  });
  const contentHash = hash('sha256', JSON.stringify(album));
  return { calendarId, viewer: access.viewer, album, contentHash, mediaFiles };
}

import { getErrorCode } from '../api/api-error';
import { updateMedia } from '../store/app-store';
import type { LocalCalendar } from '../store/local-calendar';
import type { SyncContext } from './sync-context';

export function areMediaUploaded(calendar: LocalCalendar, mediaIds: string[]): boolean {
  return mediaIds.every((mediaId) => calendar.media[mediaId]?.isUploaded);
}

/** Queues `mediaIds` again when `error` says that the server has deleted them, and then returns true. */
export function requeueUnknownMedia(
  { store, requeuedMediaIds }: SyncContext,
  calendarId: string,
  mediaIds: string[],
  error: unknown,
): boolean {
  const isFirstRejection = mediaIds.some((mediaId) => !requeuedMediaIds.has(mediaId));
  if (getErrorCode(error) !== 'MEDIA_UNKNOWN' || !isFirstRejection) return false;
  for (const mediaId of mediaIds) {
    requeuedMediaIds.add(mediaId);
    updateMedia(store, calendarId, mediaId, { isUploaded: false });
  }
  return true;
}

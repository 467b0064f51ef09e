import { getErrorCode } from '../api/api-error';
import { recordFailure, updateMedia } from '../store/app-store';
import { createThumbnail, getMediaFileName } from '../store/import-media';
import { MAX_TRANSFER_RETRY_COUNT, runTransfer, waitBeforeRetry } from './run-transfer';
import type { SyncContext } from './sync-context';

/** A failure under the plain media id would show as "needs upload". */
function getFailureId(mediaId: string): string {
  return `download/${mediaId}`;
}

async function downloadWithRetries(context: SyncContext, path: string, fileName: string): Promise<void> {
  for (let retryCount = 0; ; retryCount += 1) {
    try {
      await runTransfer(context, path, (transfer) =>
        context.services.mediaFiles.downloadFile(fileName, transfer),
      );
      return;
    } catch (error) {
      if (retryCount === MAX_TRANSFER_RETRY_COUNT) throw error;
      await waitBeforeRetry(context, retryCount);
    }
  }
}

/** Downloads one file that was added on another phone. Returns false when there is none. */
export async function downloadNext(context: SyncContext): Promise<boolean> {
  const { store, services } = context;
  const { calendars, failures, isOnline } = store.getState();
  const download = Object.values(calendars)
    .flatMap((calendar) => Object.values(calendar.media).map((media) => ({ calendarId: calendar.id, media })))
    .find(({ media }) => media.fileName === null && media.isUploaded && !failures[getFailureId(media.id)]);
  if (!download || !isOnline) return false;

  const { calendarId, media } = download;
  const fileName = getMediaFileName(media);
  try {
    await downloadWithRetries(context, `/api/calendars/${calendarId}/media/${media.id}`, fileName);
    const thumbnailFileName = await createThumbnail(services, media.kind, fileName);
    updateMedia(store, calendarId, media.id, { fileName, thumbnailFileName });
  } catch (error) {
    recordFailure(store, getFailureId(media.id), getErrorCode(error) ?? 'MEDIA_UNDECODABLE');
  }
  return true;
}

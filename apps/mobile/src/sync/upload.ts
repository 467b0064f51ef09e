import { computeDoorDate } from '@advent/domain/schedule';
import { mediaSchema } from '@advent/domain/schemas/media';
import { ApiError, getErrorCode, isTransientError, parseResponse } from '../api/api-error';
import { type AppState, omitKeys, recordFailure, updateMedia } from '../store/app-store';
import { getDoorContent, getMediaIds } from '../store/door-draft';
import type { LocalCalendar } from '../store/local-calendar';
import { isCalendarGoneError } from './handle-rejection';
import { pullCalendar } from './pull';
import { MAX_TRANSFER_RETRY_COUNT, runTransfer, waitBeforeRetry } from './run-transfer';
import { getCalendar, type SyncContext } from './sync-context';

interface Upload {
  calendarId: string;
  mediaId: string;
  /** The date on which the recipient first sees the media. */
  dueDate: string;
}

function listCalendarUploads(calendar: LocalCalendar): Upload[] {
  const doorUses = calendar.doors.flatMap((door, offset) =>
    getMediaIds(getDoorContent(door.draft)).map((mediaId) => ({ mediaId, doorIndex: offset + 1 })),
  );
  const coverUses = calendar.coverMediaId ? [{ mediaId: calendar.coverMediaId, doorIndex: 1 }] : [];
  return [...coverUses, ...doorUses]
    .filter(({ mediaId }) => !calendar.media[mediaId]?.isUploaded)
    .map(({ mediaId, doorIndex }) => ({
      calendarId: calendar.id,
      mediaId,
      dueDate: computeDoorDate(calendar.settings, doorIndex),
    }));
}

/** The queue is derived from the persisted doors, so it survives a restart and follows every edit. */
function listUploads({ calendars, failures, isOnline }: AppState): Upload[] {
  return Object.values(calendars)
    .filter((calendar) => isOnline && calendar.server !== null)
    .flatMap(listCalendarUploads)
    .filter(({ mediaId }) => !failures[mediaId])
    .sort((first, second) => Date.parse(first.dueDate) - Date.parse(second.dueDate));
}

async function sendFile(context: SyncContext, { calendarId, mediaId }: Upload): Promise<void> {
  const { store, services } = context;
  const media = getCalendar(context, calendarId)?.media[mediaId];
  const fileName = media?.fileName;
  if (!fileName || !(await services.mediaFiles.listFileNames()).includes(fileName)) {
    throw new ApiError('MEDIA_FILE_MISSING', `media ${mediaId} has no local file`);
  }
  const response = await runTransfer(
    context,
    `/api/calendars/${calendarId}/media/${mediaId}?kind=${media.kind}`,
    (transfer) =>
      services.mediaFiles.uploadFile(fileName, {
        ...transfer,
        headers: { ...transfer.headers, 'Content-Type': 'application/octet-stream' },
      }),
    (fraction) =>
      store.setState((state) => ({ uploadProgress: { ...state.uploadProgress, [mediaId]: fraction } })),
  );
  parseResponse(response, mediaSchema);
  updateMedia(store, calendarId, mediaId, { isUploaded: true });
}

function isQueued({ store }: SyncContext, upload: Upload): boolean {
  return listUploads(store.getState()).some(({ mediaId }) => mediaId === upload.mediaId);
}

async function sendWithRetries(context: SyncContext, upload: Upload): Promise<void> {
  for (let retryCount = 0; isQueued(context, upload); retryCount += 1) {
    try {
      await sendFile(context, upload);
      return;
    } catch (error) {
      const isCalendarGone = isCalendarGoneError(error);
      if (isCalendarGone) await context.enqueueRequest(() => pullCalendar(context, upload.calendarId));
      if (!isQueued(context, upload)) return;
      if (retryCount === MAX_TRANSFER_RETRY_COUNT || !(isCalendarGone || isTransientError(error)))
        throw error;
      await waitBeforeRetry(context, retryCount);
    }
  }
}

/** Uploads the most urgent file, of `calendarId` when given. Returns false when there is none. */
export async function uploadNext(context: SyncContext, calendarId?: string): Promise<boolean> {
  const { store } = context;
  const upload = listUploads(store.getState()).find((item) => !calendarId || item.calendarId === calendarId);
  if (!upload) return false;
  try {
    await sendWithRetries(context, upload);
  } catch (error) {
    recordFailure(store, upload.mediaId, getErrorCode(error) ?? 'UNREACHABLE');
  } finally {
    store.setState(({ uploadProgress }) => ({ uploadProgress: omitKeys(uploadProgress, [upload.mediaId]) }));
  }
  return true;
}

import { ApiError } from '../api/api-error';
import { clearFailures } from '../store/app-store';
import { hasUnsyncedHeader } from '../store/local-calendar';
import { getCalendarSyncState } from '../store/selectors';
import { pullCalendar } from './pull';
import { pushCalendar } from './push';
import { isDoorDue } from './push-doors';
import { getCalendar, type SyncContext } from './sync-context';
import { uploadNext } from './upload';

function assertOnline({ store }: SyncContext, calendarId: string): void {
  if (!store.getState().isOnline) throw new ApiError('OFFLINE', `cannot sync calendar ${calendarId} offline`);
}

/** Throws when an edit or upload has failed. */
function hasUnconfirmedEdits(context: SyncContext, calendarId: string): boolean {
  const state = context.store.getState();
  const calendar = getCalendar(context, calendarId);
  if (!calendar) throw new ApiError('CALENDAR_ENDED', `calendar ${calendarId} has been deleted`);
  const syncState = getCalendarSyncState(state, calendarId);
  if ('errorCode' in syncState)
    throw new ApiError(syncState.errorCode, `calendar ${calendarId} failed to sync`);
  return (
    hasUnsyncedHeader(calendar) || calendar.doors.some((_door, offset) => isDoorDue(calendar, offset + 1))
  );
}

export async function confirmCalendar(context: SyncContext, calendarId: string): Promise<void> {
  const { store, enqueueRequest, enqueueTransfer } = context;
  assertOnline(context, calendarId);
  clearFailures(store, Object.keys(store.getState().failures));
  // The server can have dropped the draft since the last request.
  await enqueueRequest(() => pullCalendar(context, calendarId));
  await enqueueRequest(() => pushCalendar(context, calendarId));
  while (hasUnconfirmedEdits(context, calendarId)) {
    assertOnline(context, calendarId);
    await enqueueTransfer(() => uploadNext(context, calendarId));
    await enqueueRequest(() => pushCalendar(context, calendarId));
  }
}

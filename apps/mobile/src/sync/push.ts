import { isTransientError } from '../api/api-error';
import { handleCalendarRejection } from './handle-rejection';
import { pushDoors, pushSwaps } from './push-doors';
import { pushCover, pushSecret, pushSettings } from './push-fields';
import { getCalendar, type SyncContext } from './sync-context';

/** Makes one pass over the calendar's unsynced edits. Rejects only with a transient error. */
export async function pushCalendar(context: SyncContext, calendarId: string): Promise<void> {
  if (context.store.getState().failures[calendarId]) return;
  try {
    await pushSettings(context, calendarId);
    if (!getCalendar(context, calendarId)?.server) return;
    await pushSecret(context, calendarId);
    await pushSwaps(context, calendarId);
    await pushDoors(context, calendarId);
    await pushCover(context, calendarId);
  } catch (error) {
    handleCalendarRejection(context, calendarId, error);
  }
}

export async function pushDeletion({ api, store }: SyncContext, calendarId: string): Promise<void> {
  try {
    // The creator deleted a draft. If another phone has sent it since, the next pull restores it.
    const { status } = await api.getCalendar(calendarId);
    if (status === 'draft') await api.deleteCalendar(calendarId);
  } catch (error) {
    if (isTransientError(error)) throw error;
  }
  store.setState((state) => ({
    pendingDeletionIds: state.pendingDeletionIds.filter((id) => id !== calendarId),
  }));
}

import { getErrorCode, isTransientError } from '../api/api-error';
import { recordFailure, removeCalendar, updateCalendar } from '../store/app-store';
import { markUnsynced } from './merge-calendar';
import { getCalendar, type SyncContext } from './sync-context';

export function isCalendarGoneError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'CALENDAR_ENDED' || code === 'CALENDAR_NOT_FOUND';
}

/** Applies the server's refusal of a request about a calendar. Rethrows a transient error. */
export function handleCalendarRejection(context: SyncContext, calendarId: string, error: unknown): void {
  const code = getErrorCode(error);
  if (code === null || isTransientError(error)) throw error;

  const isDroppedDraft =
    code === 'CALENDAR_NOT_FOUND' && getCalendar(context, calendarId)?.server?.status === 'draft';
  if (code === 'CALENDAR_ENDED') removeCalendar(context.store, calendarId);
  else if (isDroppedDraft) updateCalendar(context.store, calendarId, markUnsynced);
  else recordFailure(context.store, calendarId, code);
}

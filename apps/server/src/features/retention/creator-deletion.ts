import type { AppContext } from '../../app-context';
import type { CalendarRow, Database } from '../../database/tables';
import { hasCalendarTombstone, lockCalendar, updateCalendar } from '../calendars/calendar-queries';
import { computePurgeAt } from '../calendars/calendar-state';
import { authorizeOwner, isAvailableToCreator } from '../calendars/owner-access';
import { erasePurgedFiles, purgeCalendarRows } from './purge-calendar';
import { deleteCalendarEvents } from './retention-queries';

interface DeletionRequest {
  calendarId: string;
  ownerId: string;
  /** Applies only while the recipient is allowed to keep the calendar and has not. */
  leaveRecipientTime: boolean;
}

/** Returns true if the calendar was purged, and false if it remains for the recipient. */
export async function deleteCreatorCopy(
  transaction: Database,
  calendar: CalendarRow,
  { leaveRecipientTime, now }: { leaveRecipientTime: boolean; now: number },
): Promise<boolean> {
  const isKeptByRecipient = calendar.keepCodeHash !== null;
  const canRecipientStillKeep = leaveRecipientTime && calendar.recipientKeepAllowed === 1;
  if (!isKeptByRecipient && !canRecipientStillKeep) {
    await purgeCalendarRows(transaction, calendar);
    return true;
  }
  await deleteCalendarEvents(transaction, calendar.id);
  await updateCalendar(transaction, calendar.id, {
    creatorDeletedAt: calendar.creatorDeletedAt ?? now,
    keptByCreator: 0,
    purgeAt: isKeptByRecipient ? calendar.purgeAt : computePurgeAt(calendar.lastDoorAt, now),
  });
  return false;
}

/** Succeeds without a change if the calendar has already ended for the creator. */
export async function deleteCalendar(context: AppContext, request: DeletionRequest): Promise<void> {
  const { calendarId, ownerId, leaveRecipientTime } = request;
  const wasPurged = await context.database.transaction().execute(async (transaction) => {
    const lockedCalendar = await lockCalendar(transaction, calendarId);
    const now = context.clock.getTime();
    if (await hasCalendarTombstone(transaction, calendarId)) return false;
    if (lockedCalendar?.ownerId === ownerId && !isAvailableToCreator(lockedCalendar, now)) return false;
    const calendar = await authorizeOwner(transaction, lockedCalendar, { calendarId, ownerId, now });
    return deleteCreatorCopy(transaction, calendar, { leaveRecipientTime, now });
  });
  if (wasPurged) await erasePurgedFiles(context, [calendarId]);
}

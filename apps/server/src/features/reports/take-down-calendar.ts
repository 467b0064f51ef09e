import { lockCalendar } from '../calendars/calendar-queries';
import type { StorageContext } from '../retention/file-cleanup';
import { erasePurgedFiles, purgeCalendarRows } from '../retention/purge-calendar';

/** Purges the calendar for both sides, kept or not. */
export async function takeDownCalendar(context: StorageContext, calendarId: string): Promise<void> {
  await context.database.transaction().execute(async (transaction) => {
    const calendar = await lockCalendar(transaction, calendarId);
    if (!calendar) throw new Error(`calendarId ${calendarId} does not exist`);
    await purgeCalendarRows(transaction, calendar);
  });
  await erasePurgedFiles(context, [calendarId]);
}

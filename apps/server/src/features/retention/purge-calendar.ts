import { truncateWriteAheadLog } from '../../database/dialect';
import type { CalendarRow, Database } from '../../database/tables';
import { cleanUpFiles, type StorageContext } from './file-cleanup';
import { requestFileCleanup } from './file-cleanup-queries';
import { deleteCalendarRow, insertTombstone } from './retention-queries';

/** Replaces the calendar with a tombstone. The caller holds its lock, and erases the files after the commit. */
export async function purgeCalendarRows(transaction: Database, calendar: CalendarRow): Promise<void> {
  await deleteCalendarRow(transaction, calendar.id);
  await insertTombstone(transaction, { calendarId: calendar.id, shareToken: calendar.shareToken });
  await requestFileCleanup(transaction, calendar.id);
}

/** Never throws: the deletion is committed, and the purge job repeats a failed cleanup. */
export async function erasePurgedFiles(context: StorageContext, calendarIds: string[]): Promise<void> {
  try {
    for (const calendarId of calendarIds) await cleanUpFiles(context, calendarId);
    await truncateWriteAheadLog(context);
  } catch (error) {
    context.logger.error({ err: error, calendarIds }, 'erasing the files of deleted calendars failed');
  }
}

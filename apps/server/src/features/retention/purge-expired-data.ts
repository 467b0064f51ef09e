import { DAY_MS } from '../../clock';
import { truncateWriteAheadLog } from '../../database/dialect';
import type { CalendarRow, Database } from '../../database/tables';
import { processEachItem, type JobContext } from '../../jobs/job-context';
import { lockCalendar } from '../calendars/calendar-queries';
import { isPastPurgeTime } from '../calendars/calendar-state';
import { cleanUpFiles } from './file-cleanup';
import { listFileCleanupCalendarIds, requestFileCleanup } from './file-cleanup-queries';
import { purgeCalendarRows } from './purge-calendar';
import { IDLE_DRAFT_DAYS, UNREFERENCED_MEDIA_DAYS } from './retention-periods';
import {
  deleteCalendarRow,
  deleteUnreferencedMediaRows,
  listCalendarIdsPastPurgeTime,
  listCalendarIdsWithUnreferencedMedia,
  listIdleDraftIds,
} from './retention-queries';

/** Uses one transaction a calendar. `purge` rechecks its condition, since the row may have changed. */
function purgeEachCalendar(
  context: JobContext,
  calendarIds: string[],
  purge: (transaction: Database, lockedCalendar: CalendarRow) => Promise<void>,
): Promise<void> {
  return processEachItem(
    context,
    calendarIds,
    (calendarId) =>
      context.database.transaction().execute(async (transaction) => {
        const calendar = await lockCalendar(transaction, calendarId);
        if (calendar) await purge(transaction, calendar);
      }),
    (calendarId) => `purging the rows of calendarId ${calendarId} failed`,
  );
}

async function purgeEndedCalendars(context: JobContext, now: number): Promise<void> {
  const calendarIds = await listCalendarIdsPastPurgeTime(context.database, now);
  await purgeEachCalendar(context, calendarIds, async (transaction, calendar) => {
    if (isPastPurgeTime(calendar, now)) await purgeCalendarRows(transaction, calendar);
  });
}

/** Leaves no tombstone, so that the phone can upload its copy of the draft again. */
async function purgeIdleDrafts(context: JobContext, now: number): Promise<void> {
  const latestUpdatedAt = now - IDLE_DRAFT_DAYS * DAY_MS;
  const calendarIds = await listIdleDraftIds(context.database, latestUpdatedAt);
  await purgeEachCalendar(context, calendarIds, async (transaction, calendar) => {
    if (calendar.sentAt !== null || calendar.updatedAt > latestUpdatedAt) return;
    await deleteCalendarRow(transaction, calendar.id);
    await requestFileCleanup(transaction, calendar.id);
  });
}

async function purgeUnreferencedMedia(context: JobContext, now: number): Promise<void> {
  const latestUnreferencedSince = now - UNREFERENCED_MEDIA_DAYS * DAY_MS;
  const calendarIds = await listCalendarIdsWithUnreferencedMedia(context.database, latestUnreferencedSince);
  await purgeEachCalendar(context, calendarIds, async (transaction, calendar) => {
    await deleteUnreferencedMediaRows(transaction, calendar.id, latestUnreferencedSince);
    await requestFileCleanup(transaction, calendar.id);
  });
}

/** Rows are deleted before files, so a crash never leaves a row whose file is missing. */
export async function purgeExpiredData(context: JobContext): Promise<void> {
  const now = context.clock.getTime();
  await purgeEndedCalendars(context, now);
  await purgeIdleDrafts(context, now);
  await purgeUnreferencedMedia(context, now);
  await processEachItem(
    context,
    await listFileCleanupCalendarIds(context.database),
    (calendarId) => cleanUpFiles(context, calendarId),
    (calendarId) => `deleting the files of calendarId ${calendarId} failed`,
  );
  await truncateWriteAheadLog(context);
}

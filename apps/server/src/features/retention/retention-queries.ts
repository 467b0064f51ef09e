import type { CalendarRow, Database } from '../../database/tables';
import { hashSecret } from '../../security/hash';

export function findCalendarByKeepCode(
  database: Database,
  keepCode: string,
): Promise<CalendarRow | undefined> {
  return database
    .selectFrom('calendars')
    .selectAll()
    .where('keepCodeHash', '=', hashSecret(keepCode))
    .executeTakeFirst();
}

export async function insertTombstone(
  transaction: Database,
  { calendarId, shareToken }: { calendarId: string | null; shareToken: string | null },
): Promise<void> {
  const shareTokenHash = shareToken === null ? null : hashSecret(shareToken);
  await transaction.insertInto('tombstones').values({ calendarId, shareTokenHash }).execute();
}

/** Foreign keys cascade to every table that holds the calendar's content. */
export async function deleteCalendarRow(transaction: Database, calendarId: string): Promise<void> {
  await transaction.deleteFrom('calendars').where('id', '=', calendarId).execute();
}

export async function deleteCalendarEvents(transaction: Database, calendarId: string): Promise<void> {
  await transaction.deleteFrom('events').where('calendarId', '=', calendarId).execute();
}

export async function listCalendarIdsPastPurgeTime(database: Database, now: number): Promise<string[]> {
  const rows = await database.selectFrom('calendars').select('id').where('purgeAt', '<=', now).execute();
  return rows.map((row) => row.id);
}

export async function listIdleDraftIds(database: Database, latestUpdatedAt: number): Promise<string[]> {
  const rows = await database
    .selectFrom('calendars')
    .select('id')
    .where('sentAt', 'is', null)
    .where('updatedAt', '<=', latestUpdatedAt)
    .execute();
  return rows.map((row) => row.id);
}

export async function listCalendarIdsWithUnreferencedMedia(
  database: Database,
  latestUnreferencedSince: number,
): Promise<string[]> {
  const rows = await database
    .selectFrom('media')
    .select('calendarId')
    .distinct()
    .where('unreferencedSince', '<=', latestUnreferencedSince)
    .execute();
  return rows.map((row) => row.calendarId);
}

export async function deleteUnreferencedMediaRows(
  transaction: Database,
  calendarId: string,
  latestUnreferencedSince: number,
): Promise<void> {
  await transaction
    .deleteFrom('media')
    .where('calendarId', '=', calendarId)
    .where('unreferencedSince', '<=', latestUnreferencedSince)
    .execute();
}

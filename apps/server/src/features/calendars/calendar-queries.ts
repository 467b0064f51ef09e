import type { Insertable, Updateable } from 'kysely';
import type { CalendarRow, Database, Tables } from '../../database/tables';

export function findCalendar(database: Database, calendarId: string): Promise<CalendarRow | undefined> {
  return database.selectFrom('calendars').selectAll().where('id', '=', calendarId).executeTakeFirst();
}

export function listOwnerCalendars(database: Database, ownerId: string): Promise<CalendarRow[]> {
  return database
    .selectFrom('calendars')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
}

/**
 * Holds the row lock until the transaction ends. A no-op update is the one form of lock that both
 * dialects support. Every write to a calendar or its doors and media takes this lock first.
 */
export function lockCalendar(transaction: Database, calendarId: string): Promise<CalendarRow | undefined> {
  return transaction
    .updateTable('calendars')
    .set((builder) => ({ updatedAt: builder.ref('updatedAt') }))
    .where('id', '=', calendarId)
    .returningAll()
    .executeTakeFirst();
}

/** Returns undefined if the id is taken. */
export function insertCalendar(
  transaction: Database,
  values: Insertable<Tables['calendars']>,
): Promise<CalendarRow | undefined> {
  return transaction
    .insertInto('calendars')
    .values(values)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function updateCalendar(
  transaction: Database,
  calendarId: string,
  changes: Updateable<Tables['calendars']>,
): Promise<CalendarRow> {
  return transaction
    .updateTable('calendars')
    .set(changes)
    .where('id', '=', calendarId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function hasCalendarTombstone(database: Database, calendarId: string): Promise<boolean> {
  const tombstone = await database
    .selectFrom('tombstones')
    .select('calendarId')
    .where('calendarId', '=', calendarId)
    .executeTakeFirst();
  return tombstone !== undefined;
}

/** Returns false if `requestId` was recorded before, which makes the request a retry. */
export async function recordRequestId(
  transaction: Database,
  calendarId: string,
  requestId: string,
): Promise<boolean> {
  const insertedRow = await transaction
    .insertInto('appliedRequests')
    .values({ calendarId, requestId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('requestId')
    .executeTakeFirst();
  return insertedRow !== undefined;
}

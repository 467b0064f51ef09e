import type { Database } from '../../database/tables';

/** Call it in the transaction that deletes the rows, so that a crash cannot orphan their files. */
export async function requestFileCleanup(transaction: Database, calendarId: string): Promise<void> {
  await transaction
    .insertInto('fileCleanups')
    .values({ calendarId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function listFileCleanupCalendarIds(database: Database): Promise<string[]> {
  const rows = await database.selectFrom('fileCleanups').select('calendarId').orderBy('calendarId').execute();
  return rows.map((row) => row.calendarId);
}

export async function deleteFileCleanup(database: Database, calendarId: string): Promise<void> {
  await database.deleteFrom('fileCleanups').where('calendarId', '=', calendarId).execute();
}

import type { Database, ReportRow } from '../../database/tables';

export async function listReportReasons(database: Database, calendarId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('reports')
    .select('reason')
    .where('calendarId', '=', calendarId)
    .execute();
  return rows.map((row) => row.reason);
}

export async function insertReport(transaction: Database, report: ReportRow): Promise<void> {
  await transaction.insertInto('reports').values(report).execute();
}

/** Returns every open report, oldest first. */
export function listReports(database: Database): Promise<ReportRow[]> {
  return database.selectFrom('reports').selectAll().orderBy('createdAt').execute();
}

/** Returns the number of deleted reports. */
export async function deleteReports(database: Database, calendarId: string): Promise<number> {
  const result = await database.deleteFrom('reports').where('calendarId', '=', calendarId).executeTakeFirst();
  return Number(result.numDeletedRows);
}

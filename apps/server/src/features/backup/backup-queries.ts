// Backups are SQLite files, so these statements never run on PostgreSQL.
import { sql } from 'kysely';
import type { Database, MediaRow } from '../../database/tables';

export type MediaKey = Pick<MediaRow, 'calendarId' | 'id' | 'kind'>;

export async function writeSnapshot(database: Database, filePath: string): Promise<void> {
  await sql`vacuum into ${filePath}`.execute(database);
}

export async function assertIntegrity(snapshot: Database): Promise<void> {
  const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check(1)`.execute(snapshot);
  const result = rows[0]?.integrity_check;
  if (result !== 'ok') throw new Error(`the backup's database failed its integrity check: ${String(result)}`);
}

export function listMediaKeys(snapshot: Database): Promise<MediaKey[]> {
  return snapshot.selectFrom('media').select(['calendarId', 'id', 'kind']).execute();
}

export async function deleteMediaRow(snapshot: Database, { calendarId, id }: MediaKey): Promise<void> {
  await snapshot.deleteFrom('media').where('calendarId', '=', calendarId).where('id', '=', id).execute();
}

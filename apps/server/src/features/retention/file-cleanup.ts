import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Database } from '../../database/tables';
import type { JobContext } from '../../jobs/job-context';
import { lockCalendar } from '../calendars/calendar-queries';
import { getCalendarDirectory } from '../media/media-paths';
import { listMedia } from '../media/media-queries';
import { deleteFileCleanup } from './file-cleanup-queries';

export type StorageContext = Pick<JobContext, 'config' | 'database' | 'clock' | 'logger'>;

/** Cached album PDFs have no row, so they are deleted too: they can contain the deleted media. */
async function deleteFilesWithoutRows(
  transaction: Database,
  calendarId: string,
  directory: string,
): Promise<void> {
  const storedIds = new Set((await listMedia(transaction, calendarId)).map((media) => media.id));
  await mkdir(directory, { recursive: true });
  for (const name of await readdir(directory)) {
    if (!storedIds.has(name)) await rm(path.join(directory, name), { recursive: true, force: true });
  }
}

/** Deletes the directory of a deleted calendar, or the files without a row of an existing one. */
export async function cleanUpFiles({ config, database }: StorageContext, calendarId: string): Promise<void> {
  const directory = getCalendarDirectory(config, calendarId);
  const calendarExists = await database.transaction().execute(async (transaction) => {
    // Uploads and PDFs are published, and cleanups are requested, under the same lock.
    if (!(await lockCalendar(transaction, calendarId))) return false;
    await deleteFilesWithoutRows(transaction, calendarId, directory);
    await deleteFileCleanup(transaction, calendarId);
    return true;
  });
  if (calendarExists) return;
  await rm(directory, { recursive: true, force: true });
  await deleteFileCleanup(database, calendarId);
}

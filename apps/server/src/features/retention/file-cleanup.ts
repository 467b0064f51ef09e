import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { idSchema } from '@advent/domain/schemas/fields';
import { HOUR_MS } from '../../clock';
import type { Database } from '../../database/tables';
import type { JobContext } from '../../jobs/job-context';
import { lockCalendar } from '../calendars/calendar-queries';
import { getCalendarDirectory } from '../media/media-paths';
import { listMedia } from '../media/media-queries';
import { deleteFileCleanup } from './file-cleanup-queries';

export type StorageContext = Pick<JobContext, 'config' | 'database' | 'clock' | 'logger'>;

// An album export that started before the deletion can write its file afterwards, so a cleanup repeats.
const CLEANUP_REPEAT_PERIOD_MS = HOUR_MS;

async function deleteMediaWithoutRows(
  transaction: Database,
  calendarId: string,
  directory: string,
): Promise<void> {
  const storedIds = new Set((await listMedia(transaction, calendarId)).map((media) => media.id));
  await mkdir(directory, { recursive: true });
  for (const name of await readdir(directory)) {
    const isMediaDirectory = idSchema.safeParse(name).success;
    if (isMediaDirectory && !storedIds.has(name)) {
      await rm(path.join(directory, name), { recursive: true, force: true });
    }
  }
}

/** Deletes the directory of a deleted calendar, or the media without a row of an existing one. */
export async function cleanUpFiles(
  { config, database, clock }: StorageContext,
  calendarId: string,
): Promise<void> {
  const directory = getCalendarDirectory(config, calendarId);
  const calendarExists = await database.transaction().execute(async (transaction) => {
    // An upload publishes its files under the same lock.
    const calendar = await lockCalendar(transaction, calendarId);
    if (calendar) await deleteMediaWithoutRows(transaction, calendarId, directory);
    return calendar !== undefined;
  });
  if (!calendarExists) await rm(directory, { recursive: true, force: true });
  await deleteFileCleanup(database, calendarId, clock.getTime() - CLEANUP_REPEAT_PERIOD_MS);
}

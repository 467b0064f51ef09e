import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { getSqlitePath } from '../../database/dialect';
import { openDatabase } from '../../database/open-database';
import type { Database } from '../../database/tables';
import { findCalendar, hasCalendarTombstone } from '../calendars/calendar-queries';
import { findMedia } from '../media/media-queries';
import { flushToDisk } from '../media/media-store';
import type { StorageContext } from '../retention/file-cleanup';
import { purgeCalendarRows } from '../retention/purge-calendar';
import { findLatestBackup, getBackupName, PARTIAL_SUFFIX } from './backup-directory';
import { deleteMediaRow, writeSnapshot, type MediaKey } from './backup-queries';
import { copyMedia } from './copy-media';

export interface BackupResult {
  directory: string;
  /** Media that has a row but no file in the data directory. */
  damagedMedia: MediaKey[];
}

/** Applies to `snapshot` the deletion that removed the files of `media` while the backup ran. */
async function replayDeletion(context: StorageContext, snapshot: Database, media: MediaKey): Promise<void> {
  const calendar = await findCalendar(snapshot, media.calendarId);
  if (calendar && (await hasCalendarTombstone(context.database, calendar.id))) {
    await purgeCalendarRows(snapshot, calendar);
  }
  await deleteMediaRow(snapshot, media);
}

async function addMedia(
  context: StorageContext,
  target: string,
  previousBackup?: string,
): Promise<MediaKey[]> {
  const snapshot = await openDatabase({ dataDirectory: target, databaseUrl: undefined });
  try {
    const missingMedia = await copyMedia(snapshot, {
      source: context.config.dataDirectory,
      target,
      previousBackup,
    });
    const damagedMedia = [];
    for (const media of missingMedia) {
      if (await findMedia(context.database, media.calendarId, media.id)) damagedMedia.push(media);
      else await replayDeletion(context, snapshot, media);
    }
    return damagedMedia;
  } finally {
    await snapshot.destroy();
  }
}

/**
 * Backs up a running server on SQLite. The database goes first: files are written before their row
 * commits and never change, so only a concurrent deletion can remove a file that the snapshot needs.
 */
export async function createBackup(context: StorageContext, backupRoot: string): Promise<BackupResult> {
  const directory = path.join(backupRoot, getBackupName(context.clock.getTime()));
  const partialDirectory = directory + PARTIAL_SUFFIX;
  await mkdir(partialDirectory, { mode: 0o700 });

  await writeSnapshot(context.database, getSqlitePath(partialDirectory));
  const damagedMedia = await addMedia(context, partialDirectory, await findLatestBackup(backupRoot));

  await flushToDisk(getSqlitePath(partialDirectory));
  await rename(partialDirectory, directory);
  await flushToDisk(backupRoot);
  return { directory, damagedMedia };
}

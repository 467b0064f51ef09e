import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { getSqlitePath } from '../../database/dialect';
import { openDatabase } from '../../database/open-database';
import { flushToDisk } from '../media/media-store';
import { PARTIAL_SUFFIX } from './backup-directory';
import { assertIntegrity, type MediaKey } from './backup-queries';
import { copyMedia } from './copy-media';

async function restoreMedia(stagingDirectory: string, source: string, target: string): Promise<MediaKey[]> {
  const database = await openDatabase({ dataDirectory: stagingDirectory, databaseUrl: undefined });
  try {
    await assertIntegrity(database);
    return await copyMedia(database, { source, target });
  } finally {
    await database.destroy();
  }
}

/** Restores into an empty `dataDirectory`, and returns the media whose files the backup lacks. */
export async function restoreBackup(backupDirectory: string, dataDirectory: string): Promise<MediaKey[]> {
  if (path.resolve(backupDirectory).endsWith(PARTIAL_SUFFIX) || !existsSync(getSqlitePath(backupDirectory))) {
    throw new Error(`${backupDirectory} is not a complete backup`);
  }
  await mkdir(dataDirectory, { recursive: true, mode: 0o700 });
  if ((await readdir(dataDirectory)).length > 0) {
    throw new Error(`DATA_DIRECTORY ${dataDirectory} must be empty; move its contents away first`);
  }

  // The database is moved into place last, so an interrupted restore cannot pass for a complete one.
  const stagingDirectory = path.join(dataDirectory, `restore${PARTIAL_SUFFIX}`);
  await mkdir(stagingDirectory);
  try {
    await copyFile(getSqlitePath(backupDirectory), getSqlitePath(stagingDirectory));
    const missingMedia = await restoreMedia(stagingDirectory, backupDirectory, dataDirectory);
    await flushToDisk(getSqlitePath(stagingDirectory));
    await rename(getSqlitePath(stagingDirectory), getSqlitePath(dataDirectory));
    return missingMedia;
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}

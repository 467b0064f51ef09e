import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS } from '../../clock';
import type { Config } from '../../config';
import type { MediaRow } from '../../database/tables';
import {
  getCalendarDirectory,
  getMediaDirectory,
  getMediaRootDirectory,
  getStagingRootDirectory,
} from './media-paths';

const ABANDONED_UPLOAD_AGE_MS = HOUR_MS;

export async function flushToDisk(filePath: string): Promise<void> {
  const handle = await open(filePath, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** Runs `stageFiles` with an empty directory, and deletes that directory unless it was published. */
export async function withStagingDirectory<Result>(
  config: Config,
  stageFiles: (stagingDirectory: string) => Promise<Result>,
): Promise<Result> {
  const stagingDirectory = path.join(getStagingRootDirectory(config), randomUUID());
  await mkdir(stagingDirectory, { recursive: true });
  try {
    return await stageFiles(stagingDirectory);
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}

export async function flushStagedFiles(stagingDirectory: string): Promise<void> {
  const fileNames = await readdir(stagingDirectory);
  const filePaths = fileNames.map((fileName) => path.join(stagingDirectory, fileName));
  await Promise.all([...filePaths, stagingDirectory].map(flushToDisk));
}

/** Moves all variants into place with one atomic rename. The caller holds the calendar's lock. */
export async function publishStagedFiles(
  config: Config,
  stagingDirectory: string,
  media: MediaRow,
): Promise<void> {
  const calendarDirectory = getCalendarDirectory(config, media.calendarId);
  const mediaDirectory = getMediaDirectory(config, media);
  await mkdir(calendarDirectory, { recursive: true });
  // A crash between an earlier rename and its commit leaves a directory without a row.
  await rm(mediaDirectory, { recursive: true, force: true });
  await rename(stagingDirectory, mediaDirectory);
  await Promise.all([calendarDirectory, getMediaRootDirectory(config)].map(flushToDisk));
}

/** Deletes staging directories left by a killed process. Recent ones may belong to another host. */
export async function deleteAbandonedUploads({ config }: { config: Config }): Promise<void> {
  const stagingRoot = getStagingRootDirectory(config);
  await mkdir(stagingRoot, { recursive: true });
  for (const name of await readdir(stagingRoot)) {
    const directory = path.join(stagingRoot, name);
    // The upload can finish between readdir and stat.
    const stats = await stat(directory).catch(() => undefined);
    if (stats && Date.now() - stats.mtimeMs > ABANDONED_UPLOAD_AGE_MS) {
      await rm(directory, { recursive: true, force: true });
    }
  }
}

import { existsSync } from 'node:fs';
import { copyFile, link, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { IMAGE_VARIANT_WIDTHS, type ImageSize } from '@advent/domain/options';
import type { Database } from '../../database/tables';
import { getMediaDirectory, getMediaFileName } from '../media/media-paths';
import { flushToDisk } from '../media/media-store';
import { listMediaKeys, type MediaKey } from './backup-queries';

/** Each value is a data directory or a backup, which have the same layout. */
interface CopyDirectories {
  source: string;
  target: string;
  previousBackup?: string;
}

function listFilePaths(dataDirectory: string, media: MediaKey): string[] {
  const sizes = [undefined, ...(Object.keys(IMAGE_VARIANT_WIDTHS) as ImageSize[])];
  const fileNames = new Set(sizes.map((size) => getMediaFileName(media.kind, size)));
  return [...fileNames].map((fileName) => path.join(getMediaDirectory({ dataDirectory }, media), fileName));
}

async function copyMediaFile(
  filePath: string,
  { source, target, previousBackup }: CopyDirectories,
): Promise<void> {
  const relativePath = path.relative(source, filePath);
  const targetPath = path.join(target, relativePath);
  await mkdir(path.dirname(targetPath), { recursive: true });
  // Media is immutable, so successive backups share each file through a hard link.
  const previousPath = previousBackup && path.join(previousBackup, relativePath);
  if (previousPath && existsSync(previousPath)) return link(previousPath, targetPath);
  await copyFile(filePath, targetPath);
  await flushToDisk(targetPath);
}

/** Copies the files of every media row in `database`, and returns the media whose files are missing. */
export async function copyMedia(database: Database, directories: CopyDirectories): Promise<MediaKey[]> {
  const missingMedia = [];
  for (const media of await listMediaKeys(database)) {
    try {
      for (const filePath of listFilePaths(directories.source, media))
        await copyMediaFile(filePath, directories);
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
      missingMedia.push(media);
    }
  }
  return missingMedia;
}

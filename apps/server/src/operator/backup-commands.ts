import { mkdir } from 'node:fs/promises';
import { assertBackupSupported } from '../database/dialect';
import { deleteExpiredBackups } from '../features/backup/backup-directory';
import type { MediaKey } from '../features/backup/backup-queries';
import { createBackup } from '../features/backup/create-backup';
import { restoreBackup } from '../features/backup/restore-backup';
import { withStorage, type Command, type CommandContext } from './command';

function assertNoMissingMedia(missingMedia: MediaKey[]): void {
  if (missingMedia.length === 0) return;
  const mediaPaths = missingMedia.map((media) => `media/${media.calendarId}/${media.id}`);
  throw new Error(`Everything else was copied, but the source lacks files in:\n${mediaPaths.join('\n')}`);
}

async function executeBackup(context: CommandContext, backupRoot: string): Promise<void> {
  assertBackupSupported(context.config);
  await withStorage(context, async (storage) => {
    await mkdir(backupRoot, { recursive: true, mode: 0o700 });
    // Expiry comes first, so that a failing backup cannot extend the promised retention.
    for (const name of await deleteExpiredBackups(backupRoot, context.clock.getTime())) {
      context.printLine(`Deleted ${name}`);
    }
    const { directory, damagedMedia } = await createBackup(storage, backupRoot);
    context.printLine(`Created ${directory}`);
    assertNoMissingMedia(damagedMedia);
  });
}

async function executeRestore(context: CommandContext, backupDirectory: string): Promise<void> {
  assertBackupSupported(context.config);
  const missingMedia = await restoreBackup(backupDirectory, context.config.dataDirectory);
  context.printLine(`Restored ${backupDirectory} to ${context.config.dataDirectory}`);
  assertNoMissingMedia(missingMedia);
}

export const BACKUP_COMMANDS: Record<string, Command> = {
  backup: {
    argumentName: 'BACKUP_ROOT',
    description: 'Back up the database and media, and delete expired backups',
    execute: executeBackup,
  },
  restore: {
    argumentName: 'BACKUP_DIRECTORY',
    description: 'Restore one backup into an empty DATA_DIRECTORY',
    execute: executeRestore,
  },
};

// Layout: <backupRoot>/backup-<UTC time>/, with the same contents as a data directory.
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, formatInstant } from '../../clock';
import { BACKUP_RETENTION_DAYS } from '../retention/retention-periods';

export const PARTIAL_SUFFIX = '.partial';

const BACKUP_NAME_PATTERN = /^backup-(\d{4}-\d\d-\d\dT\d\d-\d\d-\d\d)Z(\.partial)?$/;

// One day less than the promised period, because expiry runs once a day.
const MAX_BACKUP_AGE_MS = (BACKUP_RETENTION_DAYS - 1) * DAY_MS;

export function getBackupName(createdAt: number): string {
  return `backup-${formatInstant(createdAt).replaceAll(':', '-').replace(/\.\d+/, '')}`;
}

/** Returns the names that this module created, oldest first. Nothing else in `backupRoot` is touched. */
async function listBackupNames(backupRoot: string): Promise<string[]> {
  return (await readdir(backupRoot)).filter((name) => BACKUP_NAME_PATTERN.test(name)).sort();
}

export async function findLatestBackup(backupRoot: string): Promise<string | undefined> {
  const latestName = (await listBackupNames(backupRoot)).findLast((name) => !name.endsWith(PARTIAL_SUFFIX));
  return latestName && path.join(backupRoot, latestName);
}

/** Deletes expired backups, and those of interrupted runs after one day. Returns their names. */
export async function deleteExpiredBackups(backupRoot: string, now: number): Promise<string[]> {
  // Names sort by time, so a name serves as the threshold.
  const expiredNames = (await listBackupNames(backupRoot)).filter((name) => {
    const maxAgeMs = name.endsWith(PARTIAL_SUFFIX) ? DAY_MS : MAX_BACKUP_AGE_MS;
    return name <= getBackupName(now - maxAgeMs);
  });
  for (const name of expiredNames) await rm(path.join(backupRoot, name), { recursive: true, force: true });
  return expiredNames;
}

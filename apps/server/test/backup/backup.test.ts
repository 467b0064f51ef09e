import { mkdir, readdir, rm, stat, truncate } from 'node:fs/promises';
import path from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { CreatorClient, RecipientClient } from '../../dev/api-clients';
import { DAY_MS } from '../../src/clock';
import { getSqlitePath } from '../../src/database/dialect';
import { createBackup } from '../../src/features/backup/create-backup';
import { getMediaDirectory } from '../../src/features/media/media-paths';
import { getSuccessBody } from '../support/test-calendars';
import { fillAllDoorTypes } from '../support/test-media';
import { runOperator } from '../support/test-operator';
import { listPurchases } from '../support/test-purchases';
import { createCalendarKeptByBoth, deleteCalendar, deleteRecipientCopy } from '../support/test-retention';
import { createTestServer } from '../support/test-server';
import { createTemporaryDirectory } from '../support/test-storage';

const BACKUP_NAME = 'backup-2026-11-20T12-00-00Z';

// The commands are for SQLite, so these tests use it whatever TEST_DATABASE_URL says.
async function createSqliteStorage() {
  return { DATA_DIRECTORY: await createTemporaryDirectory() };
}

async function createBackupFixture() {
  const calendar = await createCalendarKeptByBoth({ storage: await createSqliteStorage() });
  const backupRoot = await createTemporaryDirectory();
  const photoKey = { calendarId: calendar.creatorClient.calendarId, id: calendar.photo.id };
  return { ...calendar, photoKey, backupRoot, backupDirectory: path.join(backupRoot, BACKUP_NAME) };
}

type BackupFixture = Awaited<ReturnType<typeof createBackupFixture>>;

function runRestore({ server, backupDirectory }: BackupFixture, dataDirectory: string) {
  return runOperator({ ...server, config: { ...server.config, dataDirectory } }, 'restore', backupDirectory);
}

async function startRestoredServer(fixture: BackupFixture) {
  const storage = await createSqliteStorage();
  await runRestore(fixture, storage.DATA_DIRECTORY);
  const { app } = await createTestServer({ storage });
  return {
    creatorClient: new CreatorClient(app, fixture.creatorClient.ownerKey, fixture.creatorClient.calendarId),
    recipientClient: new RecipientClient(app, fixture.recipientClient.shareToken),
  };
}

async function readOwnerData(creatorClient: CreatorClient) {
  const calendar = await getSuccessBody(creatorClient.getCalendar());
  const files = [];
  for (const { url } of calendar.media) {
    for (const query of ['', '?size=medium', '?size=thumbnail']) {
      files.push((await creatorClient.requestUrl('GET', `${url}${query}`)).bytes.toString('base64'));
    }
  }
  return { calendar, files, purchases: await listPurchases(creatorClient) };
}

describe('backup', () => {
  test('a restored server returns the same calendar, files and purchases', async () => {
    const fixture = await createBackupFixture();
    await fillAllDoorTypes(fixture.creatorClient);

    await runOperator(fixture.server, 'backup', fixture.backupRoot);

    const restored = await startRestoredServer(fixture);
    expect(await readOwnerData(restored.creatorClient)).toEqual(await readOwnerData(fixture.creatorClient));
    expect((await restored.recipientClient.getCalendar()).body).toMatchObject({ keepStatus: 'kept' });
  });

  test('a calendar deleted between the snapshot and the media copy is restored as ended', async () => {
    const fixture = await createBackupFixture();
    const { server, creatorClient, recipientClient } = fixture;
    const executor = server.database.getExecutor();
    const executeQuery = executor.executeQuery.bind(executor);
    // The backup's first query takes the snapshot.
    vi.spyOn(executor, 'executeQuery').mockImplementationOnce(async (...parameters) => {
      const result = await executeQuery(...parameters);
      await deleteCalendar(creatorClient);
      await deleteRecipientCopy(recipientClient);
      return result;
    });

    const { damagedMedia } = await createBackup({ ...server, logger: server.app.log }, fixture.backupRoot);

    expect(damagedMedia).toEqual([]);
    expect((await (await startRestoredServer(fixture)).recipientClient.getCalendar()).statusCode).toBe(410);
  });

  test('a lost file is reported, and the backup is still created', async () => {
    const { server, photoKey, backupRoot } = await createBackupFixture();
    await rm(getMediaDirectory(server.config, photoKey), { recursive: true });

    await expect(runOperator(server, 'backup', backupRoot)).rejects.toThrow(photoKey.id);
    expect(await readdir(backupRoot)).toEqual([BACKUP_NAME]);
  });

  test('successive backups share an unchanged file', async () => {
    const { server, photoKey, backupRoot, backupDirectory } = await createBackupFixture();
    await runOperator(server, 'backup', backupRoot);
    server.clock.advanceTime(DAY_MS);

    await runOperator(server, 'backup', backupRoot);

    const filePath = path.join(getMediaDirectory({ dataDirectory: backupDirectory }, photoKey), 'full.jpg');
    expect((await stat(filePath)).nlink).toBe(2);
  });

  test('deletes expired and interrupted backups, and nothing else', async () => {
    const { server, backupRoot } = await createBackupFixture();
    const deletedNames = ['backup-2026-10-22T12-00-00Z', 'backup-2026-11-18T12-00-00Z.partial'];
    const retainedNames = ['archive', 'backup-2026-10-23T12-00-00Z'];
    for (const name of [...deletedNames, ...retainedNames]) await mkdir(path.join(backupRoot, name));

    await runOperator(server, 'backup', backupRoot);

    expect((await readdir(backupRoot)).sort()).toEqual([...retainedNames, BACKUP_NAME]);
  });

  test('refuses a data directory without a database', async () => {
    const { server, backupRoot } = await createBackupFixture();
    const config = { ...server.config, dataDirectory: await createTemporaryDirectory() };

    await expect(runOperator({ ...server, config }, 'backup', backupRoot)).rejects.toThrow('has no database');
  });

  test("points to PostgreSQL's own tools when DATABASE_URL is set", async () => {
    const { server, backupRoot } = await createBackupFixture();
    const config = { ...server.config, databaseUrl: 'postgres://database.invalid/advent' };

    await expect(runOperator({ ...server, config }, 'backup', backupRoot)).rejects.toThrow('pg_dump');
  });
});

describe('restore', () => {
  test('refuses to overwrite existing data', async () => {
    const fixture = await createBackupFixture();
    await runOperator(fixture.server, 'backup', fixture.backupRoot);

    await expect(runRestore(fixture, fixture.server.config.dataDirectory)).rejects.toThrow('must be empty');
  });

  test('refuses a directory that is not a backup', async () => {
    const fixture = await createBackupFixture();

    await expect(runRestore(fixture, await createTemporaryDirectory())).rejects.toThrow(
      'not a complete backup',
    );
  });

  test('refuses a corrupt database and leaves the data directory empty', async () => {
    const fixture = await createBackupFixture();
    await runOperator(fixture.server, 'backup', fixture.backupRoot);
    await truncate(getSqlitePath(fixture.backupDirectory), 20_000);
    const dataDirectory = await createTemporaryDirectory();

    await expect(runRestore(fixture, dataDirectory)).rejects.toThrow(/database/);
    expect(await readdir(dataDirectory)).toEqual([]);
  });
});

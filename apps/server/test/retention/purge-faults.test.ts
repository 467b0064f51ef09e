import { expect, test, vi } from 'vitest';
import { getCalendarDirectory } from '../../src/features/media/media-paths';
import { purgeExpiredData } from '../../src/features/retention/purge-expired-data';
import { findTablesContaining, hasCalendarDirectory } from '../support/stored-data';
import { runJob } from '../support/test-jobs';
import { keepCalendar } from '../support/test-purchases';
import { createPhotoCalendar, deleteCalendar } from '../support/test-retention';
import { createTestServer, type TestServer } from '../support/test-server';

const PURGE_TIME = '2027-01-23T00:00:00Z';

// Permission bits do not stop root, so the failure is injected into `rm`.
const undeletablePaths = vi.hoisted(() => new Set<unknown>());
vi.mock('node:fs/promises', async (importOriginal) => {
  const original = await importOriginal<typeof import('node:fs/promises')>();
  const rm: typeof original.rm = (target, options) =>
    undeletablePaths.has(target) ? Promise.reject(new Error('injected EIO')) : original.rm(target, options);
  return { ...original, rm };
});

/** Returns the ids in the order in which their files are deleted. */
async function createExpiredCalendars(server: TestServer, calendarCount: number) {
  const calendars = await Promise.all(
    Array.from({ length: calendarCount }, () => createPhotoCalendar({ server })),
  );
  server.clock.setTime(PURGE_TIME);
  return calendars.map(({ creatorClient }) => creatorClient.calendarId).sort();
}

async function startSecondServer({ storage }: TestServer) {
  const server = await createTestServer({ storage });
  server.clock.setTime(PURGE_TIME);
  return server;
}

function listRemainingDirectories(server: TestServer, calendarIds: string[]) {
  return calendarIds.filter((calendarId) => hasCalendarDirectory(server, calendarId));
}

// Three calendars take six transactions: three for rows, then three for files.
test.each([1, 3, 4])(
  'a purge that stops after %i transactions is completed by the next',
  async (transactionCount) => {
    const server = await createTestServer();
    const calendarIds = await createExpiredCalendars(server, 3);
    const abortController = new AbortController();
    const startTransaction = server.database.transaction.bind(server.database);
    let startedCount = 0;
    vi.spyOn(server.database, 'transaction').mockImplementation(() => {
      startedCount += 1;
      if (startedCount === transactionCount) abortController.abort();
      return startTransaction();
    });
    await purgeExpiredData({ ...server, logger: server.app.log, signal: abortController.signal });
    expect(listRemainingDirectories(server, calendarIds)).not.toEqual([]);

    await runJob(await startSecondServer(server), purgeExpiredData);

    expect(await findTablesContaining(server, 'Our December')).toEqual([]);
    expect(listRemainingDirectories(server, calendarIds)).toEqual([]);
  },
);

test('a purge continues past a calendar whose transaction fails', async () => {
  const server = await createTestServer();
  const calendarIds = await createExpiredCalendars(server, 3);
  vi.spyOn(server.database, 'transaction').mockImplementationOnce(() => {
    throw new Error('injected failure');
  });

  await runJob(server, purgeExpiredData);

  expect(listRemainingDirectories(server, calendarIds)).toHaveLength(1);
  expect(server.logLines.join()).toContain('injected failure');
});

test('a purge continues past a directory that cannot be deleted', async () => {
  const server = await createTestServer();
  const [failingId = '', ...otherIds] = await createExpiredCalendars(server, 3);
  undeletablePaths.add(getCalendarDirectory(server.config, failingId));

  await runJob(server, purgeExpiredData);

  expect(listRemainingDirectories(server, [failingId, ...otherIds])).toEqual([failingId]);
});

test('the purge job deletes the files that a deletion request could not', async () => {
  const { server, creatorClient } = await createPhotoCalendar();
  undeletablePaths.add(getCalendarDirectory(server.config, creatorClient.calendarId));
  expect((await deleteCalendar(creatorClient)).statusCode).toBe(204);
  undeletablePaths.clear();

  await runJob(server, purgeExpiredData);

  expect(hasCalendarDirectory(server, creatorClient.calendarId)).toBe(false);
});

test('a calendar that is kept after the purge has listed it survives', async () => {
  const { server, creatorClient, photo } = await createPhotoCalendar();
  const purgingServer = await startSecondServer(server);
  const transactionBuilder = purgingServer.database.transaction();
  const executeTransaction = transactionBuilder.execute.bind(transactionBuilder);
  vi.spyOn(purgingServer.database, 'transaction').mockReturnValueOnce(transactionBuilder);
  vi.spyOn(transactionBuilder, 'execute').mockImplementationOnce(async (callback) => {
    await keepCalendar(creatorClient);
    return executeTransaction(callback);
  });

  await runJob(purgingServer, purgeExpiredData);

  expect((await creatorClient.getCalendar()).body).toMatchObject({ keptByCreator: true });
  expect((await creatorClient.requestUrl('GET', photo.url)).statusCode).toBe(200);
});

import { expect, test, vi } from 'vitest';
import { startServerProcess } from '../support/server-process';
import { findTablesContaining, hasCalendarDirectory } from '../support/stored-data';
import { createKeepableCalendar, createPhotoCalendar } from '../support/test-retention';

const EXPIRED_CALENDAR_COUNT = 30;

test('two processes that purge at startup delete each expired calendar once and no other', async () => {
  const keptCalendar = await createKeepableCalendar({ settings: { title: 'Kept' } });
  const { server } = keptCalendar;
  const calendarIds: string[] = [];
  while (calendarIds.length < EXPIRED_CALENDAR_COUNT) {
    calendarIds.push((await createPhotoCalendar({ server })).creatorClient.calendarId);
  }
  const environment = { ...server.storage, CLOCK_START: '2027-02-01T00:00:00Z' };

  await Promise.all([startServerProcess(environment), startServerProcess(environment)]);

  await vi.waitFor(
    () => {
      expect(calendarIds.filter((calendarId) => hasCalendarDirectory(server, calendarId))).toEqual([]);
    },
    { timeout: 30_000 },
  );
  expect(await findTablesContaining(server, 'Our December')).toEqual([]);
  expect(await server.database.selectFrom('tombstones').selectAll().execute()).toHaveLength(30);
  expect((await keptCalendar.creatorClient.requestUrl('GET', keptCalendar.photo.url)).statusCode).toBe(200);
}, 90_000);

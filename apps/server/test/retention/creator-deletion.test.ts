import { expect, test } from 'vitest';
import { CreatorClient } from '../../dev/api-clients';
import { findFilesContaining, findTablesContaining, hasCalendarDirectory } from '../support/stored-data';
import {
  createDraftCalendar,
  createSentCalendar,
  DEFAULT_SETTINGS,
  setCurrentDay,
} from '../support/test-calendars';
import { fillAllDoorTypes } from '../support/test-media';
import {
  createCalendarKeptByBoth,
  createKeepableCalendar,
  deleteCalendar,
  keepRecipientCopy,
} from '../support/test-retention';

const MARKER = 'PrivateMarker';

test('deleting an unkept calendar ends its link', async () => {
  const { creatorClient, recipientClient } = await createSentCalendar();

  const response = await creatorClient.requestPath('DELETE', '');

  expect(response.statusCode).toBe(204);
  expect(await recipientClient.getCalendar()).toMatchObject({
    statusCode: 410,
    body: { code: 'CALENDAR_ENDED' },
  });
});

test('deleting leaves the content in no row and no file', async () => {
  const { server, creatorClient, recipientClient } = await createSentCalendar({
    settings: { title: MARKER, recipientName: MARKER },
    currentDay: 10,
  });
  await fillAllDoorTypes(creatorClient, MARKER);
  await recipientClient.openDoor(8);
  await recipientClient.setReply(8, MARKER);
  await recipientClient.requestPath('POST', '/reports', { reason: MARKER });
  expect(await findTablesContaining(server, MARKER)).toEqual(['calendars', 'doors', 'events', 'reports']);

  await deleteCalendar(creatorClient);

  expect(await findTablesContaining(server, MARKER)).toEqual([]);
  expect(await findFilesContaining(server, MARKER)).toEqual([]);
  expect(await findFilesContaining(server, recipientClient.shareToken)).toEqual([]);
  expect(hasCalendarDirectory(server, creatorClient.calendarId)).toBe(false);
});

test('a queued sync does not recreate a deleted draft', async () => {
  const { creatorClient } = await createDraftCalendar();
  await deleteCalendar(creatorClient);

  expect((await creatorClient.upsertCalendar(DEFAULT_SETTINGS)).statusCode).toBe(410);
});

test('a retry succeeds', async () => {
  const { creatorClient } = await createSentCalendar();
  await deleteCalendar(creatorClient);

  expect((await deleteCalendar(creatorClient)).statusCode).toBe(204);
});

test('another owner cannot delete the calendar', async () => {
  const { server, creatorClient } = await createSentCalendar();

  const response = await deleteCalendar(new CreatorClient(server.app, undefined, creatorClient.calendarId));

  expect(response.statusCode).toBe(404);
  expect((await creatorClient.getCalendar()).statusCode).toBe(200);
});

test("acceptance 12: the recipient's link works after the creator deletes a calendar that both kept", async () => {
  const { server, creatorClient, recipientClient, photo } = await createCalendarKeptByBoth();

  await deleteCalendar(creatorClient);
  server.clock.setTime('2036-12-01T12:00:00Z');

  expect((await recipientClient.openDoor(2)).statusCode).toBe(200);
  expect((await recipientClient.requestPath('GET', `/media/${photo.id}`)).statusCode).toBe(200);
});

test("the recipient's remaining copy is hidden from the creator", async () => {
  const { creatorClient, recipientClient } = await createCalendarKeptByBoth({ currentDay: 2 });
  await recipientClient.openDoor(1);

  await deleteCalendar(creatorClient);
  await recipientClient.openDoor(2);

  expect((await creatorClient.getCalendar()).statusCode).toBe(410);
  expect((await creatorClient.requestUrl('GET', '/api/calendars')).body).toMatchObject({ calendars: [] });
  expect((await creatorClient.requestUrl('GET', '/api/events?afterCursor=0')).body).toMatchObject({
    events: [],
  });
});

test('deleting for both ends an unused permission', async () => {
  const { creatorClient, recipientClient } = await createKeepableCalendar();

  await deleteCalendar(creatorClient, { leaveRecipientTime: false });

  expect((await recipientClient.getCalendar()).statusCode).toBe(410);
});

test.each([
  { currentDay: 3, expectedPurgeAt: '2027-01-23T00:00:00.000Z' },
  { currentDay: 31, expectedPurgeAt: '2027-01-30T12:00:00.000Z' },
])(
  'leaving time on day $currentDay lasts until $expectedPurgeAt',
  async ({ currentDay, expectedPurgeAt }) => {
    const { server, creatorClient, recipientClient } = await createKeepableCalendar();
    setCurrentDay(server, currentDay);

    await deleteCalendar(creatorClient, { leaveRecipientTime: true });

    expect((await recipientClient.getCalendar()).body).toMatchObject({
      keepStatus: 'allowed',
      purgeAt: expectedPurgeAt,
    });
  },
);

test('the recipient can keep the calendar in the time left', async () => {
  const { creatorClient, recipientClient } = await createKeepableCalendar();
  await deleteCalendar(creatorClient, { leaveRecipientTime: true });

  expect((await keepRecipientCopy(recipientClient)).body).toMatchObject({
    keepStatus: 'kept',
    purgeAt: null,
  });
});

test('no time is left to a recipient without permission', async () => {
  const { creatorClient, recipientClient } = await createSentCalendar();

  await deleteCalendar(creatorClient, { leaveRecipientTime: true });

  expect((await recipientClient.getCalendar()).statusCode).toBe(410);
});

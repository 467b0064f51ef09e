import { expect, test } from 'vitest';
import type { ApiResponse } from '../../dev/api-clients';
import {
  listOperations,
  requestEveryOperation,
  requestOperation,
  type Operation,
} from '../support/api-operations';
import { createSentCalendar, createViewClient } from '../support/test-calendars';
import { fillAllDoorTypes } from '../support/test-media';
import { keepCalendar } from '../support/test-purchases';
import { setRecipientKeepAllowed } from '../support/test-retention';
import type { TestServer } from '../support/test-server';

const MARKER = 'private-marker';

/** Returns a running calendar with opened doors, media, a reply and events, all containing `MARKER`. */
async function createPrivateCalendar() {
  const calendar = await createSentCalendar({
    currentDay: 10,
    settings: { title: MARKER, recipientName: MARKER },
  });
  const { creatorClient, recipientClient } = calendar;
  const { mediaIds } = await fillAllDoorTypes(creatorClient, MARKER);
  for (const doorIndex of [1, 5, 6, 8]) await recipientClient.openDoor(doorIndex);
  await recipientClient.setReply(8, MARKER);
  return { ...calendar, values: { calendarId: creatorClient.calendarId, mediaId: mediaIds[0] } };
}

async function readCalendarRows({ database }: TestServer, calendarId: string) {
  return {
    calendar: await database.selectFrom('calendars').selectAll().where('id', '=', calendarId).execute(),
    doors: await database
      .selectFrom('doors')
      .selectAll()
      .where('calendarId', '=', calendarId)
      .orderBy('doorIndex')
      .execute(),
    media: await database
      .selectFrom('media')
      .selectAll()
      .where('calendarId', '=', calendarId)
      .orderBy('id')
      .execute(),
    events: await database
      .selectFrom('events')
      .selectAll()
      .where('calendarId', '=', calendarId)
      .orderBy('cursor')
      .execute(),
  };
}

function expectNoPrivateData(name: string, response: ApiResponse) {
  expect(response.bytes.includes(MARKER), name).toBe(false);
  expect(response.headers['content-type'] ?? '', name).not.toMatch(/^(image|audio)/);
}

function isLinkOperation({ path }: Operation) {
  return path.includes('{shareToken}');
}

test('every creator route refuses a request without an owner key', async () => {
  const { server, values } = await createPrivateCalendar();

  const exchanges = await requestEveryOperation(server, {
    filter: ({ path, requiresOwnerKey }) => requiresOwnerKey || path.includes('{calendarId}'),
    values,
  });

  for (const { name, response } of exchanges) expect(response.body.code, name).toBe('OWNER_KEY_INVALID');
});

test('every calendar route answers 404 to another owner', async () => {
  const { server, values } = await createPrivateCalendar();

  const exchanges = await requestEveryOperation(server, {
    filter: ({ path }) => path.includes('{calendarId}'),
    values,
    headers: { authorization: `Bearer ${'a'.repeat(32)}` },
  });

  for (const { name, response } of exchanges) expect(response.body.code, name).toBe('CALENDAR_NOT_FOUND');
});

test("no route reads or changes a calendar for another owner's key and link", async () => {
  const { server, values } = await createPrivateCalendar();
  const rowsBefore = await readCalendarRows(server, values.calendarId);

  for (const operation of await listOperations(server)) {
    // A new owner for each route, because some routes delete the caller's data.
    const { creatorClient, recipientClient } = await createSentCalendar({ server });
    const response = await requestOperation(
      server,
      operation,
      { ...values, shareToken: recipientClient.shareToken },
      { authorization: `Bearer ${creatorClient.ownerKey}` },
    );

    expect(response.statusCode, operation.name).not.toBe(400);
    expectNoPrivateData(operation.name, response);
  }
  expect(await readCalendarRows(server, values.calendarId)).toEqual(rowsBefore);
});

test("no route passes the gate with another calendar's cookie", async () => {
  const { server, creatorClient, recipientClient, values } = await createPrivateCalendar();
  await creatorClient.setSecretQuestion('Where?', 'Paris');
  const other = await createSentCalendar({ server });
  await other.creatorClient.setSecretQuestion('Where?', 'Paris');
  const [otherCookie] = String((await other.recipientClient.answerGate('Paris')).headers['set-cookie']).split(
    ';',
  );

  const exchanges = await requestEveryOperation(server, {
    filter: isLinkOperation,
    values: { ...values, shareToken: recipientClient.shareToken },
    headers: { cookie: otherCookie.replace(other.creatorClient.calendarId, values.calendarId) },
  });

  for (const { name, response } of exchanges) expectNoPrivateData(name, response);
  const successfulGetNames = exchanges
    .filter(({ method, response }) => method === 'GET' && response.statusCode === 200)
    .map(({ name }) => name);
  expect(successfulGetNames).toEqual(['GET /api/shared/{shareToken}', 'GET /c/{shareToken}']);
});

test.each(['preview', 'album'])('no route changes a calendar through its %s link', async (view) => {
  const { server, creatorClient, values } = await createPrivateCalendar();
  await keepCalendar(creatorClient);
  await setRecipientKeepAllowed(creatorClient, true);
  const { shareToken } = await createViewClient(server, creatorClient, view);
  const rowsBefore = await readCalendarRows(server, values.calendarId);

  for (const doorIndex of [2, 4, 5, 8]) {
    await requestEveryOperation(server, {
      // The album's exports only read, and need Chromium.
      filter: (operation) => isLinkOperation(operation) && !operation.path.includes('album'),
      values: { ...values, shareToken, doorIndex },
    });
  }

  expect(await readCalendarRows(server, values.calendarId)).toEqual(rowsBefore);
});

test('no GET route changes a calendar', async () => {
  const { server, creatorClient, recipientClient, values } = await createPrivateCalendar();
  const rowsBefore = await readCalendarRows(server, values.calendarId);
  server.clock.advanceTime(1000);

  await requestEveryOperation(server, {
    filter: ({ method }) => method === 'GET',
    values: { ...values, shareToken: recipientClient.shareToken, doorIndex: 2 },
    headers: { authorization: `Bearer ${creatorClient.ownerKey}` },
  });

  expect(await readCalendarRows(server, values.calendarId)).toEqual(rowsBefore);
});

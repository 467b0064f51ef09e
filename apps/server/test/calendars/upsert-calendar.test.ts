import { creatorCalendarSchema } from '@advent/domain/schemas/calendar';
import { expect, test } from 'vitest';
import { CreatorClient } from '../../dev/api-clients';
import {
  createDraftCalendar,
  createSentCalendar,
  DEFAULT_SETTINGS,
  setCurrentDay,
} from '../support/test-calendars';
import { fillAllDoorTypes } from '../support/test-media';
import { createTestServer } from '../support/test-server';

test('creates a draft with default color and scene, and no link or deletion date', async () => {
  const { app } = await createTestServer();

  const response = await new CreatorClient(app).upsertCalendar(DEFAULT_SETTINGS);

  expect(response.body).toMatchObject({
    ...DEFAULT_SETTINGS,
    status: 'draft',
    cardColor: 'mixed',
    scene: 'winter',
    shareToken: null,
    purgeAt: null,
  });
});

test('answers with a calendar that satisfies its schema', async () => {
  const { creatorClient } = await createSentCalendar();
  await fillAllDoorTypes(creatorClient);

  const { body } = await creatorClient.getCalendar();

  expect(creatorCalendarSchema.parse(body)).toEqual(body);
});

test('lists the calendars of the owner, newest first', async () => {
  const { server, creatorClient } = await createDraftCalendar({ settings: { title: 'Older' } });
  server.clock.advanceTime(1000);
  await createDraftCalendar({ server, ownerKey: creatorClient.ownerKey, settings: { title: 'Newer' } });

  const { body } = await creatorClient.requestUrl('GET', '/api/calendars');

  expect(body.calendars).toMatchObject([{ title: 'Newer' }, { title: 'Older' }]);
});

test('creates one calendar from concurrent retries', async () => {
  const { app } = await createTestServer();
  const creatorClient = new CreatorClient(app);

  const responses = await Promise.all(
    Array.from({ length: 10 }, () => creatorClient.upsertCalendar(DEFAULT_SETTINGS)),
  );

  expect(responses.map((response) => response.statusCode)).toEqual(Array(10).fill(200));
  expect((await creatorClient.requestUrl('GET', '/api/calendars')).body.calendars).toHaveLength(1);
});

test('counts the length of a title in code points', async () => {
  const { creatorClient } = await createDraftCalendar();

  const response = await creatorClient.upsertCalendar({ ...DEFAULT_SETTINGS, title: '🎄'.repeat(60) });

  expect(response.body.title).toBe('🎄'.repeat(60));
});

test.each([
  ['title', 'x'.repeat(61)],
  ['title', 'a\0b'],
  ['recipientName', '  '],
  ['length', 25],
  ['anchorDate', '2027-02-31'],
  ['unlockTime', '24:00'],
  ['timeZone', 'Europe/Atlantis'],
  ['scene', 'autumn'],
])('refuses %s %j, names the field and changes nothing', async (field, value) => {
  const { creatorClient } = await createDraftCalendar();
  const calendarBefore = (await creatorClient.getCalendar()).body;

  const response = await creatorClient.upsertCalendar({ ...DEFAULT_SETTINGS, style: 'tree', [field]: value });

  expect(response).toMatchObject({
    statusCode: 400,
    body: { code: 'INVALID_REQUEST', message: expect.stringContaining(field) },
  });
  expect((await creatorClient.getCalendar()).body).toEqual(calendarBefore);
});

test('refuses a malformed owner key', async () => {
  const { app } = await createTestServer();

  const response = await new CreatorClient(app, 'not-a-key').upsertCalendar(DEFAULT_SETTINGS);

  expect(response).toMatchObject({
    statusCode: 401,
    body: { code: 'OWNER_KEY_INVALID', message: expect.stringContaining('ownerKey') },
  });
});

test('reports a sent calendar as finished once its last door unlocks', async () => {
  const { creatorClient } = await createSentCalendar({ currentDay: 24 });

  expect((await creatorClient.getCalendar()).body.status).toBe('finished');
});

test('refuses to update a calendar that is past its deletion date', async () => {
  const { server, creatorClient } = await createSentCalendar();
  setCurrentDay(server, 55);

  const response = await creatorClient.upsertCalendar(DEFAULT_SETTINGS);

  expect(response).toMatchObject({ statusCode: 410, body: { code: 'CALENDAR_ENDED' } });
});

test('omits a calendar that is past its deletion date from the list', async () => {
  const { creatorClient } = await createSentCalendar({ currentDay: 55 });

  expect((await creatorClient.requestUrl('GET', '/api/calendars')).body.calendars).toEqual([]);
});

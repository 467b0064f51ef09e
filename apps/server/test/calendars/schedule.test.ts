import { expect, test } from 'vitest';
import {
  COUPON,
  createDraftCalendar,
  createSentCalendar,
  DEFAULT_SETTINGS,
  setCurrentDay,
} from '../support/test-calendars';

test('stores each unlock time in the zone of the calendar', async () => {
  const { creatorClient } = await createDraftCalendar({
    settings: { timeZone: 'Asia/Tokyo', unlockTime: '07:30' },
  });

  const { doors } = (await creatorClient.getCalendar()).body;

  expect(doors[0].unlockAt).toBe('2026-11-30T22:30:00.000Z');
  expect(doors[23].unlockAt).toBe('2026-12-23T22:30:00.000Z');
});

test('unlocks the earlier doors together after a late start', async () => {
  const settings = { anchorDate: '2026-12-31', lateStartDate: '2026-12-20' };
  const { creatorClient } = await createDraftCalendar({ settings });

  const { doors } = (await creatorClient.getCalendar()).body;

  expect(doors[0].unlockAt).toBe('2026-12-20T00:00:00.000Z');
  expect(doors[12].unlockAt).toBe('2026-12-20T00:00:00.000Z');
  expect(doors[13].unlockAt).toBe('2026-12-21T00:00:00.000Z');
});

test('saves a draft whose dates have passed', async () => {
  const { server, creatorClient } = await createDraftCalendar();
  setCurrentDay(server, 40);

  const response = await creatorClient.upsertCalendar({ ...DEFAULT_SETTINGS, unlockTime: '08:00' });

  expect(response).toMatchObject({ statusCode: 200, body: { unlockTime: '08:00', status: 'draft' } });
});

test('adds empty doors when the length grows, and retains the content', async () => {
  const { creatorClient } = await createDraftCalendar({ doors: { 24: COUPON } });

  const { doors } = (await creatorClient.upsertCalendar({ ...DEFAULT_SETTINGS, length: 30 })).body;

  expect(doors).toHaveLength(30);
  expect(doors[23]).toMatchObject({ content: COUPON, unlockAt: '2026-12-18T00:00:00.000Z' });
  expect(doors[29].content).toBeNull();
});

test('removes only the doors past the end when the length shrinks', async () => {
  const { creatorClient } = await createDraftCalendar({
    settings: { length: 30 },
    doors: { 24: COUPON, 25: COUPON },
  });

  const { doors } = (await creatorClient.upsertCalendar(DEFAULT_SETTINGS)).body;

  expect(doors).toHaveLength(24);
  expect(doors[23].content).toEqual(COUPON);
});

test('moves the deletion date with the schedule of a sent calendar', async () => {
  const { creatorClient } = await createSentCalendar();

  const response = await creatorClient.upsertCalendar({ ...DEFAULT_SETTINGS, anchorDate: '2026-12-31' });

  expect(response.body.purgeAt).toBe('2027-01-30T00:00:00.000Z');
});

test('refuses a past date for a sent calendar', async () => {
  const { creatorClient } = await createSentCalendar();

  const response = await creatorClient.upsertCalendar({
    ...DEFAULT_SETTINGS,
    mode: 'start',
    anchorDate: '2026-11-19',
  });

  expect(response).toMatchObject({ statusCode: 422, body: { code: 'DATE_IN_PAST' } });
});

test.each([
  { length: 30 },
  { anchorDate: '2026-12-31' },
  { unlockTime: '08:00' },
  { timeZone: 'Asia/Tokyo' },
])('refuses %j from the first unlock on', async (change) => {
  const { server, creatorClient } = await createSentCalendar();
  server.clock.setTime('2026-12-01T00:00:00Z');

  const response = await creatorClient.upsertCalendar({ ...DEFAULT_SETTINGS, ...change });

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'SCHEDULE_LOCKED' } });
});

test('stays locked by an opened door when the clock is set back', async () => {
  const { server, creatorClient, recipientClient } = await createSentCalendar({
    currentDay: 24,
    settings: { length: 30 },
    doors: { 30: COUPON },
  });
  await recipientClient.openDoor(30);
  server.clock.setTime('2026-11-20T12:00:00Z');

  const response = await creatorClient.upsertCalendar({ ...DEFAULT_SETTINGS, length: 24 });

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'SCHEDULE_LOCKED' } });
});

test('shows the recipient a new title and scene after the schedule locks', async () => {
  const { creatorClient, recipientClient } = await createSentCalendar({ currentDay: 3 });

  await creatorClient.upsertCalendar({ ...DEFAULT_SETTINGS, title: 'New title', scene: 'summer' });

  expect((await recipientClient.getCalendar()).body).toMatchObject({ title: 'New title', scene: 'summer' });
});

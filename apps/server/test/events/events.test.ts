import { describe, expect, test } from 'vitest';
import type { CreatorClient } from '../../dev/api-clients';
import { COUPON, createSentCalendar, QUESTION } from '../support/test-calendars';

async function listEvents(creatorClient: CreatorClient, afterCursor = 0) {
  return (await creatorClient.requestUrl('GET', `/api/events?afterCursor=${afterCursor}`)).body;
}

/** The first event is an open, and the others are replies. */
async function createBacklog(eventCount: number) {
  const { creatorClient, recipientClient } = await createSentCalendar({
    currentDay: 1,
    doors: { 1: QUESTION },
  });
  await recipientClient.openDoor(1);
  for (let cursor = 2; cursor <= eventCount; cursor += 1)
    await recipientClient.setReply(1, `Reply ${cursor}`);
  return creatorClient;
}

describe('activity', () => {
  test('lists opens, reactions, replies and redemptions, newest first', async () => {
    const calendar = await createSentCalendar({ currentDay: 2, doors: { 1: COUPON, 2: QUESTION } });
    const { server, creatorClient, recipientClient } = calendar;
    await recipientClient.openDoor(2);
    await recipientClient.setReply(2, 'Lisbon');
    server.clock.advanceTime(1000);
    await recipientClient.openDoor(1);
    await recipientClient.redeemCoupon(1);
    server.clock.advanceTime(1000);
    await recipientClient.setReaction(2, '❤️');

    const { body } = await creatorClient.requestPath('GET', '/activity');

    expect(body.entries).toMatchObject([
      { kind: 'react', doorIndex: 2, detail: '❤️', createdAt: '2026-12-02T12:00:02.000Z' },
      { kind: 'redeem', doorIndex: 1, detail: 'Breakfast in bed' },
      { kind: 'open', doorIndex: 1, detail: null },
      { kind: 'reply', doorIndex: 2, detail: 'Lisbon' },
      { kind: 'open', doorIndex: 2, detail: null },
    ]);
  });

  test('a failing notification sender loses neither the action nor its entry', async () => {
    const notificationSender = { sendNotification: () => Promise.reject(new Error('sender is down')) };
    const { creatorClient, recipientClient } = await createSentCalendar({
      currentDay: 1,
      notificationSender,
    });

    const response = await recipientClient.openDoor(1);

    expect(response.statusCode).toBe(200);
    expect((await creatorClient.requestPath('GET', '/activity')).body.entries).toMatchObject([
      { kind: 'open' },
    ]);
  });
});

describe('events', () => {
  test('returns only the events after the cursor', async () => {
    const { creatorClient, recipientClient } = await createSentCalendar({ currentDay: 1 });
    await recipientClient.openDoor(1);
    await recipientClient.setReaction(1, '❤️');

    expect(await listEvents(creatorClient, 1)).toEqual({
      events: [
        {
          cursor: 2,
          calendarId: creatorClient.calendarId,
          recipientName: 'Sam',
          kind: 'react',
          doorIndex: 1,
          detail: '❤️',
          createdAt: '2026-12-01T12:00:00.000Z',
        },
      ],
      nextCursor: 2,
      hasMore: false,
    });
  });

  test('retains the cursor when there is no new event', async () => {
    const { creatorClient } = await createSentCalendar();

    expect(await listEvents(creatorClient, 7)).toEqual({ events: [], nextCursor: 7, hasMore: false });
  });

  test('splits a backlog into pages of 100', async () => {
    const creatorClient = await createBacklog(101);

    expect(await listEvents(creatorClient)).toMatchObject({ nextCursor: 100, hasMore: true });
    expect(await listEvents(creatorClient, 100)).toMatchObject({ nextCursor: 101, hasMore: false });
  });

  test('retains the newest 200 events of a calendar', async () => {
    const creatorClient = await createBacklog(203);

    expect((await listEvents(creatorClient)).events[0].cursor).toBe(4);
  });

  test('omits the events of a calendar that is past its deletion date', async () => {
    const { server, creatorClient, recipientClient } = await createSentCalendar({ currentDay: 1 });
    await recipientClient.openDoor(1);

    server.clock.setTime('2027-01-23T00:00:00Z');

    expect((await listEvents(creatorClient)).events).toEqual([]);
  });
});

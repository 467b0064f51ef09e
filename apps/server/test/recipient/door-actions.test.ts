import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { FakeNotificationSender } from '../support/fake-notification-sender';
import { countStatusCodes } from '../support/status-codes';
import { COUPON, createSentCalendar, QUESTION } from '../support/test-calendars';

const DOORS = { 1: COUPON, 2: QUESTION, 3: { type: 'scratch', text: 'Surprise' } } as const;

async function createOpenedCalendar() {
  const notificationSender = new FakeNotificationSender();
  const { recipientClient } = await createSentCalendar({ currentDay: 4, doors: DOORS, notificationSender });
  for (const doorIndex of [1, 2, 3]) await recipientClient.openDoor(doorIndex);
  notificationSender.notifications.length = 0;
  return { recipientClient, notifications: notificationSender.notifications };
}

test('notifies the creator once for concurrent opens of a door', async () => {
  const { recipientClient, notifications } = await createOpenedCalendar();

  const responses = await Promise.all(Array.from({ length: 20 }, () => recipientClient.openDoor(4)));

  expect(countStatusCodes(responses)).toEqual({ 200: 20 });
  expect(notifications).toMatchObject([{ kind: 'open', doorIndex: 4 }]);
});

test('replaces the reaction of a door', async () => {
  const { recipientClient } = await createOpenedCalendar();
  await recipientClient.setReaction(1, '❤️');

  await recipientClient.setReaction(1, '😂');

  expect((await recipientClient.getCalendar()).body.doors[0].reaction).toBe('😂');
});

test('does not notify again for a retried reaction', async () => {
  const { recipientClient, notifications } = await createOpenedCalendar();

  await recipientClient.setReaction(1, '❤️');
  await recipientClient.setReaction(1, '❤️');

  expect(notifications).toMatchObject([{ kind: 'react', detail: '❤️' }]);
});

test('refuses a reaction to an unopened door', async () => {
  const { recipientClient } = await createOpenedCalendar();

  expect(await recipientClient.setReaction(4, '❤️')).toMatchObject({
    statusCode: 403,
    body: { code: 'DOOR_NOT_OPENED' },
  });
});

test('stores the latest reply to a question', async () => {
  const { recipientClient } = await createOpenedCalendar();
  await recipientClient.setReply(2, 'Rome');

  await recipientClient.setReply(2, 'Lisbon');

  expect((await recipientClient.getCalendar()).body.doors[1].reply).toBe('Lisbon');
});

test('refuses a reply to a coupon', async () => {
  const { recipientClient } = await createOpenedCalendar();

  expect(await recipientClient.setReply(1, 'Rome')).toMatchObject({
    statusCode: 409,
    body: { code: 'DOOR_TYPE_MISMATCH' },
  });
});

test('remembers that a scratch card is revealed', async () => {
  const { recipientClient } = await createOpenedCalendar();

  await recipientClient.requestPath('POST', '/doors/3/reveal');

  expect((await recipientClient.getCalendar()).body.doors[2].revealedAt).toBe('2026-12-04T12:00:00.000Z');
});

test('acceptance 8: the server redeems a coupon once and notifies the creator', async () => {
  const { recipientClient, notifications } = await createOpenedCalendar();

  const firstResponse = await recipientClient.redeemCoupon(1);
  const secondResponse = await recipientClient.redeemCoupon(1);

  expect(firstResponse.body.redeemedAt).toBe('2026-12-04T12:00:00.000Z');
  expect(secondResponse).toMatchObject({ statusCode: 409, body: { code: 'COUPON_ALREADY_REDEEMED' } });
  expect(notifications).toMatchObject([{ kind: 'redeem', doorIndex: 1, detail: 'Breakfast in bed' }]);
});

test('repeats the success for a retried redemption', async () => {
  const { recipientClient, notifications } = await createOpenedCalendar();
  const requestId = randomUUID();
  await recipientClient.redeemCoupon(1, requestId);

  const response = await recipientClient.redeemCoupon(1, requestId);

  expect(response.statusCode).toBe(200);
  expect(notifications).toHaveLength(1);
});

test('gives one success and one event for 50 concurrent redemptions', async () => {
  const { recipientClient, notifications } = await createOpenedCalendar();

  const responses = await Promise.all(Array.from({ length: 50 }, () => recipientClient.redeemCoupon(1)));

  expect(countStatusCodes(responses)).toEqual({ 200: 1, 409: 49 });
  expect(notifications).toHaveLength(1);
});

import { expect, test } from 'vitest';
import { CreatorClient } from '../../dev/api-clients';
import { COUPON, createDraftCalendar, createSentCalendar } from '../support/test-calendars';
import { keepCalendar, listPurchases, recordPurchase } from '../support/test-purchases';
import { deleteCalendar } from '../support/test-retention';

function sendWithCredit(creatorClient: CreatorClient) {
  return creatorClient.requestPath('POST', '/send', { useCredit: true });
}

/** The credit is transaction `test-credit`, bought for the empty draft of `emptyDraftClient`. */
async function createOwnerWithCredit() {
  const { server, creatorClient: emptyDraftClient } = await createDraftCalendar({ doors: {} });
  await emptyDraftClient.sendCalendar('test-credit');
  const { creatorClient } = await createDraftCalendar({ server, ownerKey: emptyDraftClient.ownerKey });
  return { server, creatorClient, emptyDraftClient };
}

test('a payment for an empty calendar is refused and becomes a credit', async () => {
  const { creatorClient } = await createDraftCalendar({ doors: {} });

  const response = await creatorClient.sendCalendar();

  expect(response).toMatchObject({ statusCode: 409, body: { code: 'CALENDAR_EMPTY' } });
  expect((await listPurchases(creatorClient)).creditCounts).toEqual({ send: 1, keep: 0 });
});

test('a payment to keep a draft is refused and becomes a credit', async () => {
  const { creatorClient } = await createDraftCalendar();

  const response = await keepCalendar(creatorClient);

  expect(response.body).toMatchObject({ code: 'CALENDAR_NOT_SENT' });
  expect((await listPurchases(creatorClient)).creditCounts).toEqual({ send: 0, keep: 1 });
});

test('a payment for a deleted calendar becomes a credit', async () => {
  const { creatorClient } = await createDraftCalendar();
  await deleteCalendar(creatorClient);

  const response = await recordPurchase(creatorClient, 'send', 'test-1');

  expect(response.body).toEqual({ outcome: 'credited' });
  expect((await listPurchases(creatorClient)).creditCounts.send).toBe(1);
});

test('a second payment for a sent calendar becomes one credit, however often it is replayed', async () => {
  const { creatorClient } = await createSentCalendar();

  await creatorClient.sendCalendar('test-2');
  const replay = await recordPurchase(creatorClient, 'send', 'test-2');

  expect(replay.body).toEqual({ outcome: 'credited' });
  expect((await listPurchases(creatorClient)).creditCounts.send).toBe(1);
});

test('a credited transaction sends its own calendar once a door is filled', async () => {
  const { emptyDraftClient } = await createOwnerWithCredit();
  await emptyDraftClient.upsertDoor(1, COUPON);

  const response = await emptyDraftClient.sendCalendar('test-credit');

  expect(response.body).toMatchObject({ status: 'sent' });
});

test('a credit sends another calendar', async () => {
  const { creatorClient } = await createOwnerWithCredit();

  const response = await sendWithCredit(creatorClient);

  expect(response.body).toMatchObject({ status: 'sent' });
  expect((await listPurchases(creatorClient)).creditCounts.send).toBe(0);
});

test('a retry does not spend a second credit', async () => {
  const { creatorClient, emptyDraftClient } = await createOwnerWithCredit();
  await emptyDraftClient.sendCalendar('test-second-credit');
  await sendWithCredit(creatorClient);

  const retry = await sendWithCredit(creatorClient);

  expect(retry.statusCode).toBe(200);
  expect((await listPurchases(creatorClient)).creditCounts.send).toBe(1);
});

test('concurrent requests spend one credit on one calendar', async () => {
  const { server, creatorClient } = await createOwnerWithCredit();
  const second = await createDraftCalendar({ server, ownerKey: creatorClient.ownerKey });

  const responses = await Promise.all([creatorClient, second.creatorClient].map(sendWithCredit));

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 402]);
});

test('a transaction spent as a credit no longer pays for its own calendar', async () => {
  const { creatorClient, emptyDraftClient } = await createOwnerWithCredit();
  await sendWithCredit(creatorClient);
  await emptyDraftClient.upsertDoor(1, COUPON);

  const response = await emptyDraftClient.sendCalendar('test-credit');

  expect(response.body).toMatchObject({ code: 'PURCHASE_ALREADY_USED' });
});

test('a send credit does not pay for keeping', async () => {
  const { creatorClient } = await createOwnerWithCredit();
  await creatorClient.sendCalendar();

  const response = await creatorClient.requestPath('POST', '/keep', { useCredit: true });

  expect(response).toMatchObject({ statusCode: 402, body: { code: 'NO_CREDIT' } });
});

test("a credit does not pay for another owner's calendar", async () => {
  const { server } = await createOwnerWithCredit();
  const otherOwner = await createDraftCalendar({ server });

  const response = await sendWithCredit(otherOwner.creatorClient);

  expect(response.body).toMatchObject({ code: 'NO_CREDIT' });
});

test("a transaction that another install recorded first still sends its owner's calendar", async () => {
  const { server, creatorClient } = await createDraftCalendar();
  const otherInstallClient = new CreatorClient(server.app, undefined, creatorClient.calendarId);
  await recordPurchase(otherInstallClient, 'send', 'test-1');

  const response = await creatorClient.sendCalendar('test-1');

  expect(response.body).toMatchObject({ status: 'sent' });
  expect((await listPurchases(otherInstallClient)).creditCounts.send).toBe(0);
});

test('a credit that two owners use concurrently sends one calendar', async () => {
  const { server, creatorClient } = await createDraftCalendar();
  const { creatorClient: otherOwnerClient } = await createDraftCalendar({ server });
  const otherInstallClient = new CreatorClient(
    server.app,
    otherOwnerClient.ownerKey,
    creatorClient.calendarId,
  );
  await recordPurchase(otherInstallClient, 'send', 'test-1');

  const responses = await Promise.all([
    creatorClient.sendCalendar('test-1'),
    sendWithCredit(otherOwnerClient),
  ]);

  expect(responses.filter((response) => response.statusCode === 200)).toHaveLength(1);
});

test("a credit cannot be taken by an owner who does not have the transaction's calendar", async () => {
  const { server, emptyDraftClient } = await createOwnerWithCredit();
  const otherOwnerClient = new CreatorClient(server.app, undefined, emptyDraftClient.calendarId);

  const response = await recordPurchase(otherOwnerClient, 'send', 'test-credit');

  expect(response.body).toMatchObject({ code: 'PURCHASE_ALREADY_USED' });
});

test('deleting a sent calendar does not return its payment as a credit', async () => {
  const { creatorClient } = await createDraftCalendar();
  await creatorClient.sendCalendar('test-1');
  await deleteCalendar(creatorClient);

  const replay = await recordPurchase(creatorClient, 'send', 'test-1');

  expect(replay.body).toEqual({ outcome: 'applied' });
  expect((await listPurchases(creatorClient)).creditCounts.send).toBe(0);
});

import { expect, test, vi } from 'vitest';
import { FakePurchaseVerifier } from '../../dev/fake-purchase-verifier';
import { reconcileRefunds } from '../../src/features/purchases/reconcile-refunds';
import { createDraftCalendar, createSentCalendar, setCurrentDay } from '../support/test-calendars';
import { runJob } from '../support/test-jobs';
import { keepCalendar, listPurchases, recordPurchase } from '../support/test-purchases';
import {
  createCalendarKeptByBoth,
  createKeepableCalendar,
  deleteCalendar,
  keepRecipientCopy,
} from '../support/test-retention';

/** Returns server options whose store reports `transactionId` as refunded. */
function createRefundOptions(transactionId: string) {
  const purchaseVerifier = new FakePurchaseVerifier();
  purchaseVerifier.refundedTransactionIds.add(transactionId);
  return { purchaseVerifier };
}

test.each(['ios', 'android'])('a keep refunded on %s gives 30 days of notice', async (platform) => {
  const { server, creatorClient } = await createSentCalendar(createRefundOptions('test-keep'));
  await recordPurchase(creatorClient, 'keep', 'test-keep', platform);
  server.clock.setTime('2027-03-01T12:00:00Z');

  await runJob(server, reconcileRefunds);

  expect((await creatorClient.getCalendar()).body).toMatchObject({
    keptByCreator: false,
    purgeAt: '2027-03-31T12:00:00.000Z',
  });
});

test('a keep refunded before the last door restores the original deletion date', async () => {
  const { server, creatorClient } = await createKeepableCalendar(createRefundOptions('test-keep'));

  await runJob(server, reconcileRefunds);

  expect((await creatorClient.getCalendar()).body).toMatchObject({ purgeAt: '2027-01-23T00:00:00.000Z' });
});

test("a refunded keep withdraws the recipient's unused permission", async () => {
  const { server, recipientClient } = await createKeepableCalendar(createRefundOptions('test-keep'));

  await runJob(server, reconcileRefunds);

  expect((await keepRecipientCopy(recipientClient)).body).toMatchObject({ code: 'KEEP_NOT_ALLOWED' });
});

test("a refunded keep gives the recipient's copy the same notice", async () => {
  const { server, recipientClient } = await createCalendarKeptByBoth(createRefundOptions('test-keep'));
  setCurrentDay(server, 31);

  await runJob(server, reconcileRefunds);

  expect((await keepRecipientCopy(recipientClient)).body).toMatchObject({
    purgeAt: '2027-01-30T12:00:00.000Z',
  });
});

test('a new keep purchase survives the refund of the previous one', async () => {
  const { server, creatorClient } = await createKeepableCalendar(createRefundOptions('test-keep'));
  await runJob(server, reconcileRefunds);
  await keepCalendar(creatorClient);

  await runJob(server, reconcileRefunds);

  expect((await creatorClient.getCalendar()).body).toMatchObject({ keptByCreator: true, purgeAt: null });
});

test('a refunded transaction cannot be replayed', async () => {
  const { server, creatorClient } = await createKeepableCalendar(createRefundOptions('test-keep'));
  await runJob(server, reconcileRefunds);

  const replay = await keepCalendar(creatorClient, 'test-keep');

  expect(replay.body).toMatchObject({ code: 'PURCHASE_INVALID' });
});

test('a refunded credit is removed without affecting the kept calendar', async () => {
  const { server, creatorClient } = await createKeepableCalendar(createRefundOptions('test-duplicate'));
  await keepCalendar(creatorClient, 'test-duplicate');

  await runJob(server, reconcileRefunds);

  expect((await listPurchases(creatorClient)).creditCounts.keep).toBe(0);
  expect((await creatorClient.getCalendar()).body).toMatchObject({ keptByCreator: true });
});

test('a refunded send leaves the calendar sent', async () => {
  const { server, creatorClient } = await createDraftCalendar(createRefundOptions('test-send'));
  await creatorClient.sendCalendar('test-send');

  await runJob(server, reconcileRefunds);

  expect((await listPurchases(creatorClient)).purchases).toEqual([]);
  expect((await creatorClient.getCalendar()).body).toMatchObject({ status: 'sent' });
});

test('a refund for a deleted calendar is recorded', async () => {
  const { server, creatorClient } = await createKeepableCalendar(createRefundOptions('test-keep'));
  await deleteCalendar(creatorClient);

  await runJob(server, reconcileRefunds);

  expect((await listPurchases(creatorClient)).purchases).toMatchObject([{ product: 'send' }]);
});

test("one store's outage does not stop the other store's refunds", async () => {
  const { server, creatorClient } = await createKeepableCalendar(createRefundOptions('test-keep'));
  await recordPurchase(creatorClient, 'send', 'test-android', 'android');
  vi.spyOn(server.purchaseVerifier, 'findRefundedTransactionIds').mockRejectedValueOnce(
    new Error('injected outage'),
  );

  await runJob(server, reconcileRefunds);

  expect((await creatorClient.getCalendar()).body).toMatchObject({ keptByCreator: false });
});

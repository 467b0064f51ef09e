import { expect, test, vi } from 'vitest';
import { FakePurchaseVerifier } from '../../dev/fake-purchase-verifier';
import { acknowledgePurchases } from '../../src/features/purchases/acknowledge-purchases';
import { createDraftCalendar } from '../support/test-calendars';
import { runJob } from '../support/test-jobs';
import { recordPurchase } from '../support/test-purchases';

/** `test-applied` sends the calendar, and `test-credited` becomes a credit one second later. */
async function recordTwoPurchases() {
  const purchaseVerifier = new FakePurchaseVerifier();
  const { server, creatorClient } = await createDraftCalendar({ purchaseVerifier });
  await recordPurchase(creatorClient, 'send', 'test-applied', 'android');
  server.clock.advanceTime(1000);
  await recordPurchase(creatorClient, 'send', 'test-credited', 'android');
  return { server, purchaseVerifier, acknowledgeSpy: vi.spyOn(purchaseVerifier, 'acknowledgePurchase') };
}

test('acknowledges applied and credited purchases', async () => {
  const { server, purchaseVerifier } = await recordTwoPurchases();

  await runJob(server, acknowledgePurchases);

  expect([...purchaseVerifier.acknowledgedTransactionIds]).toEqual(['test-applied', 'test-credited']);
});

test('does not repeat a successful acknowledgement', async () => {
  const { server, acknowledgeSpy } = await recordTwoPurchases();

  await runJob(server, acknowledgePurchases);
  await runJob(server, acknowledgePurchases);

  expect(acknowledgeSpy).toHaveBeenCalledTimes(2);
});

test('continues past a failure and retries it on the next run', async () => {
  const { server, purchaseVerifier, acknowledgeSpy } = await recordTwoPurchases();
  acknowledgeSpy.mockRejectedValueOnce(new Error('injected outage'));

  await runJob(server, acknowledgePurchases);
  await runJob(server, acknowledgePurchases);

  expect([...purchaseVerifier.acknowledgedTransactionIds]).toEqual(['test-credited', 'test-applied']);
});

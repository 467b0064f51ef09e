import type { StoreTransaction } from '@advent/domain/schemas/purchase';
import { DAY_MS } from '../../clock';
import type { Database } from '../../database/tables';
import { processEachItem, type JobContext } from '../../jobs/job-context';
import { lockCalendar, updateCalendar } from '../calendars/calendar-queries';
import { computePurgeAt } from '../calendars/calendar-state';
import { listUnrefundedTransactionIds, updateUnrefundedPurchase } from './purchase-queries';
import type { Platform } from './purchase-verifier';

const REFUND_WINDOW_DAYS = 180;

// The App Store costs one request a transaction, so a small batch bounds the effect of a failure and
// the wait at shutdown. Google Play costs one listing a batch, whatever its size.
const BATCH_SIZES: Record<Platform, number> = { ios: 20, android: Infinity };

interface Batch {
  platform: Platform;
  transactionIds: string[];
}

/** The purchase paid for both sides' copies, so both get the notice period. */
async function revokeKeep(transaction: Database, calendarId: string, now: number): Promise<void> {
  const calendar = await lockCalendar(transaction, calendarId);
  if (!calendar) return;
  await updateCalendar(transaction, calendarId, {
    keptByCreator: 0,
    recipientKeepAllowed: calendar.keepCodeHash === null ? 0 : 1,
    purgeAt: calendar.purgeAt ?? computePurgeAt(calendar.lastDoorAt, now),
  });
}

/** A refunded `send` changes only the ledger: the recipient already has the link. */
function applyRefund({ database, clock }: JobContext, storeTransaction: StoreTransaction): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const now = clock.getTime();
    const purchase = await updateUnrefundedPurchase(transaction, storeTransaction, { refundedAt: now });
    if (purchase?.product === 'keep' && purchase.calendarId !== null) {
      await revokeKeep(transaction, purchase.calendarId, now);
    }
  });
}

async function listBatches({ database, clock }: JobContext, platform: Platform): Promise<Batch[]> {
  const earliestPurchasedAt = clock.getTime() - REFUND_WINDOW_DAYS * DAY_MS;
  const remainingIds = await listUnrefundedTransactionIds(database, platform, earliestPurchasedAt);
  const batches = [];
  while (remainingIds.length > 0) {
    batches.push({ platform, transactionIds: remainingIds.splice(0, BATCH_SIZES[platform]) });
  }
  return batches;
}

export async function reconcileRefunds(context: JobContext): Promise<void> {
  const batches = [...(await listBatches(context, 'android')), ...(await listBatches(context, 'ios'))];
  await processEachItem(
    context,
    batches,
    async ({ platform, transactionIds }) => {
      const refundedIds = await context.purchaseVerifier.findRefundedTransactionIds(platform, transactionIds);
      for (const transactionId of refundedIds) await applyRefund(context, { platform, transactionId });
    },
    ({ platform }) => `reconciling refunds for platform "${platform}" failed`,
  );
}

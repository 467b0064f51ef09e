import { ApiError } from '../../api-error';
import type { AppContext } from '../../app-context';
import type { Database, PurchaseRow } from '../../database/tables';
import { findCalendar } from '../calendars/calendar-queries';
import { findPurchase, insertPurchase, updateCredit } from './purchase-queries';
import type { PurchaseClaim } from './purchase-verifier';

async function verifyAndInsertPurchase(
  { database, clock, purchaseVerifier }: AppContext,
  ownerId: string,
  claim: PurchaseClaim,
): Promise<PurchaseRow> {
  await purchaseVerifier.verifyPurchase(claim);
  return insertPurchase(database, {
    platform: claim.platform,
    transactionId: claim.transactionId,
    product: claim.product,
    ownerId,
    intendedCalendarId: claim.calendarId,
    purchasedAt: clock.getTime(),
  });
}

/**
 * Another install on the same store account, or this one before an adoption, can record a transaction
 * first. The owner of its calendar then takes over the credit, unless it is spent.
 */
async function reclaimCredit(
  database: Database,
  purchase: PurchaseRow,
  ownerId: string,
): Promise<PurchaseRow> {
  if (purchase.ownerId === ownerId) return purchase;
  const calendar = await findCalendar(database, purchase.intendedCalendarId);
  if (calendar?.ownerId !== ownerId) return purchase;
  const reclaimedCredit = await updateCredit(database, purchase, { ownerId });
  // A concurrent retry may have reclaimed it first.
  return reclaimedCredit ?? (await findPurchase(database, purchase)) ?? purchase;
}

/**
 * Commits a verified transaction to the ledger as a credit, whatever the state of its calendar, so
 * that no later failure can lose the payment. A replay is answered without asking the store again.
 */
export async function recordTransaction(
  context: AppContext,
  ownerId: string,
  claim: PurchaseClaim,
): Promise<void> {
  const recordedPurchase =
    (await findPurchase(context.database, claim)) ?? (await verifyAndInsertPurchase(context, ownerId, claim));
  const purchase = await reclaimCredit(context.database, recordedPurchase, ownerId);
  const isSameClaim = purchase.product === claim.product && purchase.intendedCalendarId === claim.calendarId;
  if (purchase.ownerId !== ownerId || !isSameClaim) {
    throw new ApiError(
      'PURCHASE_ALREADY_USED',
      'transactionId belongs to another owner, calendar or product',
    );
  }
  if (purchase.refundedAt !== null) throw new ApiError('PURCHASE_INVALID', 'transactionId was refunded');
}

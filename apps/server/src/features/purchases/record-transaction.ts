import { ApiError } from '../../api-error';
import type { AppContext } from '../../app-context';
import type { PurchaseRow } from '../../database/tables';
import { findPurchase, insertPurchase } from './purchase-queries';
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
 * Commits a verified transaction to the ledger as a credit, whatever the state of its calendar, so
 * that no later failure can lose the payment. A replay is answered without asking the store again.
 */
export async function recordTransaction(
  context: AppContext,
  ownerId: string,
  claim: PurchaseClaim,
): Promise<void> {
  const purchase =
    (await findPurchase(context.database, claim)) ?? (await verifyAndInsertPurchase(context, ownerId, claim));
  const isSameClaim = purchase.product === claim.product && purchase.intendedCalendarId === claim.calendarId;
  if (purchase.ownerId !== ownerId || !isSameClaim) {
    throw new ApiError(
      'PURCHASE_ALREADY_USED',
      'transactionId belongs to another owner, calendar or product',
    );
  }
  if (purchase.refundedAt !== null) throw new ApiError('PURCHASE_INVALID', 'transactionId was refunded');
}

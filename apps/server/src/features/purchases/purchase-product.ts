import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import type { RecordPurchaseResult } from '@advent/domain/schemas/purchase';
import { ApiError } from '../../api-error';
import type { AppContext } from '../../app-context';
import { loadCreatorCalendar } from '../calendars/creator-calendar';
import { findPurchase } from './purchase-queries';
import type { PurchaseClaim } from './purchase-verifier';
import { recordTransaction } from './record-transaction';
import { spendCredit, type Order } from './spend-credit';

/** A verified transaction remains a credit when the calendar is refused or already has the product. */
export async function purchaseProduct(context: AppContext, order: Order): Promise<CreatorCalendar> {
  const { ownerId, calendarId, product, payment } = order;
  if ('transactionId' in payment)
    await recordTransaction(context, ownerId, { ...payment, product, calendarId });
  const calendar = await spendCredit(context, order);
  return loadCreatorCalendar(context.database, calendar, context.clock.getTime());
}

/** Succeeds for every verified transaction, so the app can always finish it with the store. */
export async function recordPurchase(
  context: AppContext,
  ownerId: string,
  claim: PurchaseClaim,
): Promise<RecordPurchaseResult> {
  const { calendarId, product, ...payment } = claim;
  await recordTransaction(context, ownerId, claim);
  try {
    await spendCredit(context, { ownerId, calendarId, product, payment });
  } catch (error) {
    // A refusal leaves the transaction in the ledger as a credit.
    if (!(error instanceof ApiError)) throw error;
  }
  const purchase = await findPurchase(context.database, claim);
  return { outcome: purchase?.calendarId === calendarId ? 'applied' : 'credited' };
}

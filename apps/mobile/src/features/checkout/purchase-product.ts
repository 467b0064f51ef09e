import { ApiError, getErrorCode } from '../../api/api-error';
import type { Runtime } from '../../runtime';
import type { PurchaseIntent } from '../../services/billing';
import { isSent } from '../../store/local-calendar';
import { getIntentKey, removeIntent, saveIntent } from '../../store/purchase-store';
import { replayTransactions, settleTransaction } from './settle-transactions';
import { PURCHASES_QUERY_KEY } from './use-purchase-list';

/** `credited`: the payment succeeded, but the calendar could not take the product. */
export type CheckoutOutcome =
  'completed' | 'credited' | 'unverified' | 'pending' | 'cancelled' | 'unavailable';

function hasProduct({ store }: Runtime, { product, calendarId }: PurchaseIntent): boolean {
  const calendar = store.getState().calendars[calendarId];
  if (!calendar) return false;
  return product === 'send' ? isSent(calendar) : calendar.server?.keptByCreator === true;
}

async function spendCredit({ api, actions, queryClient }: Runtime, intent: PurchaseIntent): Promise<void> {
  const applyProduct = intent.product === 'send' ? api.sendCalendar : api.keepCalendar;
  actions.applyServerCalendar(await applyProduct(intent.calendarId, { useCredit: true }));
  await queryClient.invalidateQueries({ queryKey: PURCHASES_QUERY_KEY });
}

async function purchaseFromStore(runtime: Runtime, intent: PurchaseIntent): Promise<CheckoutOutcome> {
  const { purchaseStore, services } = runtime;
  await saveIntent(purchaseStore, intent, { status: 'requested' });
  const result = await services.billing.requestPurchase(intent);

  if (result.status === 'purchased') {
    await settleTransaction(runtime, result.transaction);
    return hasProduct(runtime, intent) ? 'completed' : 'credited';
  }
  if (result.status === 'pending') await saveIntent(purchaseStore, intent, { status: 'pending' });
  // After a store error the intent remains, because the store may still have charged.
  if (result.status === 'cancelled') await removeIntent(purchaseStore, intent);
  return result.status;
}

/** Pays with an unfinished transaction, else with a credit, and only otherwise opens the store. */
export async function purchaseProduct(runtime: Runtime, intent: PurchaseIntent): Promise<CheckoutOutcome> {
  const { api, store, sync } = runtime;
  const { isStoreReachable, failures } = await replayTransactions(runtime);
  const hasUnverifiedPayment = failures.some(
    ({ transaction, error }) =>
      getIntentKey(transaction) === getIntentKey(intent) && getErrorCode(error) !== 'PURCHASE_INVALID',
  );
  if (hasUnverifiedPayment) return 'unverified';

  // The pull reveals a purchase or deletion made on another phone, and a purge.
  await sync.refresh();
  if (!(intent.calendarId in store.getState().calendars)) {
    throw new ApiError('CALENDAR_ENDED', `calendar ${intent.calendarId} has been deleted`);
  }
  if (hasProduct(runtime, intent)) return 'completed';
  if (intent.product === 'send') await sync.confirmCalendar(intent.calendarId);

  const { creditCounts } = await api.listPurchases();
  if (creditCounts[intent.product] > 0) {
    await spendCredit(runtime, intent);
    return 'completed';
  }
  return isStoreReachable ? purchaseFromStore(runtime, intent) : 'unavailable';
}

import { recordPurchaseRequestSchema } from '@advent/domain/schemas/purchase';
import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'expo-iap';
import { Platform } from 'react-native';
import type { Billing, PaidTransaction, PurchaseIntent, StoreResult } from '../billing';

const STATUS_BY_ERROR_CODE: Record<string, 'cancelled' | 'pending'> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  // Google Play refuses a second purchase of a product while the first one awaits payment.
  [ErrorCode.AlreadyOwned]: 'pending',
};

function getTransactionId(purchase: Purchase): string | null | undefined {
  return Platform.OS === 'ios' ? purchase.transactionId : purchase.purchaseToken;
}

function getAccountToken(purchase: Purchase): string | null | undefined {
  if ('appAccountToken' in purchase) return purchase.appAccountToken;
  return 'obfuscatedAccountIdAndroid' in purchase ? purchase.obfuscatedAccountIdAndroid : null;
}

/** Returns undefined for a purchase that is unpaid, or is not one of this app's products for a calendar. */
function parsePaidTransaction(purchase: Purchase): PaidTransaction | undefined {
  if (purchase.purchaseState !== 'purchased') return undefined;
  return recordPurchaseRequestSchema.safeParse({
    platform: Platform.OS,
    transactionId: getTransactionId(purchase),
    product: purchase.productId,
    calendarId: getAccountToken(purchase),
  }).data;
}

async function listUnfinishedPurchases(): Promise<Purchase[]> {
  await initConnection();
  return Platform.OS === 'ios' ? getPendingTransactionsIOS() : getAvailablePurchases();
}

/** expo-iap delivers the outcome of `requestPurchase` through listeners. */
function waitForStoreResult({ product, calendarId }: PurchaseIntent): Promise<StoreResult> {
  return new Promise((resolve) => {
    const subscriptions = [purchaseUpdatedListener(handlePurchase), purchaseErrorListener(handleError)];

    function resolveResult(result: StoreResult): void {
      subscriptions.forEach((subscription) => subscription.remove());
      resolve(result);
    }

    function handlePurchase(purchase: Purchase): void {
      if (purchase.productId !== product) return;
      const transaction = parsePaidTransaction(purchase);
      if (!transaction) resolveResult({ status: 'pending' });
      else if (transaction.calendarId === calendarId) resolveResult({ status: 'purchased', transaction });
    }

    function handleError(error: { code?: string }): void {
      resolveResult({ status: STATUS_BY_ERROR_CODE[error.code ?? ''] ?? 'unavailable' });
    }

    // StoreKit can answer with an earlier unfinished transaction, which no listener delivers again.
    function handleResponse(response: Purchase | Purchase[] | null | undefined): void {
      const purchases = [response ?? []].flat();
      purchases.forEach(handlePurchase);
      if (purchases.length > 0) resolveResult({ status: 'unavailable' });
    }

    const request = {
      apple: { sku: product, appAccountToken: calendarId },
      google: { skus: [product], obfuscatedAccountId: calendarId },
    };
    initConnection()
      .then(() => requestPurchase({ type: 'in-app', request }))
      .then(handleResponse, handleError);
  });
}

export const nativeBilling: Billing = {
  async getPrice(product) {
    await initConnection();
    const storeProduct = (await fetchProducts({ skus: [product], type: 'in-app' }))?.[0];
    if (!storeProduct) throw new Error(`The store has no product with id "${product}"`);
    return storeProduct.displayPrice;
  },

  requestPurchase: waitForStoreResult,

  async listUnfinishedTransactions() {
    const purchases = await listUnfinishedPurchases();
    return purchases.flatMap((purchase) => parsePaidTransaction(purchase) ?? []);
  },

  async finishTransaction({ transactionId }) {
    const purchases = await listUnfinishedPurchases();
    const purchase = purchases.find((candidate) => getTransactionId(candidate) === transactionId);
    if (purchase) await finishTransaction({ purchase, isConsumable: true });
  },

  subscribeToPayments(listener) {
    const subscription = purchaseUpdatedListener(listener);
    return () => subscription.remove();
  },
};

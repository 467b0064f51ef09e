import type { Product } from '@advent/domain/options';
import type { RecordPurchaseRequest } from '@advent/domain/schemas/purchase';

/** A transaction that the store has charged and the app has not finished. */
export type PaidTransaction = RecordPurchaseRequest;

export interface PurchaseIntent {
  product: Product;
  calendarId: string;
}

export type StoreResult =
  { status: 'purchased'; transaction: PaidTransaction } | { status: 'pending' | 'cancelled' | 'unavailable' };

export interface Billing {
  /** Returns the localized price. Rejects if the store is unreachable or does not sell `product`. */
  getPrice: (product: Product) => Promise<string>;
  requestPurchase: (intent: PurchaseIntent) => Promise<StoreResult>;
  listUnfinishedTransactions: () => Promise<PaidTransaction[]>;
  finishTransaction: (transaction: PaidTransaction) => Promise<void>;
  /** Reports every payment, including one that is approved later. Returns the unsubscribe function. */
  subscribeToPayments: (listener: () => void) => () => void;
}

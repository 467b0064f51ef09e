import type { RecordPurchaseRequest, StoreTransaction } from '@advent/domain/schemas/purchase';

export type Platform = StoreTransaction['platform'];

/** What the app says that a store transaction paid for. */
export type PurchaseClaim = RecordPurchaseRequest;

export interface PurchaseVerifier {
  /**
   * Resolves when the store confirms every field of `claim`. Otherwise rejects with
   * PURCHASE_INVALID, PURCHASE_PENDING, STORE_UNAVAILABLE or STORE_NOT_CONFIGURED.
   */
  verifyPurchase(claim: PurchaseClaim): Promise<void>;

  /** Tells the store that the product was delivered. Safe to repeat. */
  acknowledgePurchase(purchase: Omit<PurchaseClaim, 'calendarId'>): Promise<void>;

  /** Returns those of `transactionIds` that the store has refunded. */
  findRefundedTransactionIds(platform: Platform, transactionIds: string[]): Promise<string[]>;
}

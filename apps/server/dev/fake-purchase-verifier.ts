import { ApiError } from '../src/api-error';
import type { Platform, PurchaseClaim, PurchaseVerifier } from '../src/features/purchases/purchase-verifier';

/** Accepts every transaction id that starts with `test-`. */
export class FakePurchaseVerifier implements PurchaseVerifier {
  readonly acknowledgedTransactionIds = new Set<string>();
  readonly refundedTransactionIds = new Set<string>();

  verifyPurchase({ transactionId }: PurchaseClaim): Promise<void> {
    if (transactionId.startsWith('test-')) return Promise.resolve();
    return Promise.reject(new ApiError('PURCHASE_INVALID', 'transactionId must start with "test-"'));
  }

  acknowledgePurchase({ transactionId }: Pick<PurchaseClaim, 'transactionId'>): Promise<void> {
    this.acknowledgedTransactionIds.add(transactionId);
    return Promise.resolve();
  }

  findRefundedTransactionIds(_platform: Platform, transactionIds: string[]): Promise<string[]> {
    return Promise.resolve(transactionIds.filter((id) => this.refundedTransactionIds.has(id)));
  }
}

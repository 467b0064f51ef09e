import { randomUUID } from 'node:crypto';
import type { Product } from '@advent/domain/options';
import type { Billing, PaidTransaction, PurchaseIntent, StoreResult } from '../../src/services/billing';

/** A store whose purchase sheet answers with `nextStatus`. Its transactions survive an app restart. */
export class TestBilling implements Billing {
  nextStatus: StoreResult['status'] = 'purchased';
  isAvailable = true;
  transactionIdPrefix = 'test-';
  readonly requests: PurchaseIntent[] = [];
  readonly charges: PaidTransaction[] = [];
  unfinishedTransactions: PaidTransaction[] = [];
  private readonly paymentListeners = new Set<() => void>();

  /** Charges without notifying the app, like a payment that completes while the app is closed. */
  chargeIntent(intent: PurchaseIntent): PaidTransaction {
    const transactionId = `${this.transactionIdPrefix}${randomUUID()}`;
    const transaction: PaidTransaction = { ...intent, platform: 'ios', transactionId };
    this.charges.push(transaction);
    this.unfinishedTransactions.push(transaction);
    return transaction;
  }

  approveIntent(intent: PurchaseIntent): PaidTransaction {
    const transaction = this.chargeIntent(intent);
    this.paymentListeners.forEach((listener) => listener());
    return transaction;
  }

  async getPrice(product: Product): Promise<string> {
    this.assertAvailable();
    return product === 'send' ? '£4.99' : '£2.99';
  }

  async requestPurchase(intent: PurchaseIntent): Promise<StoreResult> {
    this.requests.push(intent);
    if (this.nextStatus !== 'purchased') return { status: this.nextStatus };
    return { status: 'purchased', transaction: this.approveIntent(intent) };
  }

  async listUnfinishedTransactions(): Promise<PaidTransaction[]> {
    this.assertAvailable();
    return [...this.unfinishedTransactions];
  }

  async finishTransaction({ transactionId }: PaidTransaction): Promise<void> {
    this.unfinishedTransactions = this.unfinishedTransactions.filter(
      (transaction) => transaction.transactionId !== transactionId,
    );
  }

  subscribeToPayments(listener: () => void): () => void {
    this.paymentListeners.add(listener);
    return () => this.paymentListeners.delete(listener);
  }

  private assertAvailable(): void {
    if (!this.isAvailable) throw new Error('The test store is unavailable');
  }
}

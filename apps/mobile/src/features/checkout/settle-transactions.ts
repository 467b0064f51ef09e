import { getErrorCode } from '../../api/api-error';
import type { Runtime } from '../../runtime';
import type { PaidTransaction } from '../../services/billing';
import { removeIntent, saveIntent } from '../../store/purchase-store';
import { PURCHASES_QUERY_KEY } from './use-purchase-list';

/** Resolves once the server's ledger has `transaction`. */
async function recordTransaction(runtime: Runtime, transaction: PaidTransaction): Promise<void> {
  try {
    await runtime.api.recordPurchase(transaction);
  } catch (error) {
    const errorCode = getErrorCode(error);
    // The ledger has it under an earlier owner key, so it only remains to be finished.
    if (errorCode === 'PURCHASE_ALREADY_USED') return;
    if (errorCode === 'PURCHASE_INVALID') {
      await saveIntent(runtime.purchaseStore, transaction, { status: 'rejected', transaction });
    }
    throw error;
  }
}

/**
 * Commits `transaction` on the server, then finishes it in the store. Each step is idempotent, and the
 * store reports a transaction until it is finished, so an interrupted call can be repeated.
 */
export async function settleTransaction(runtime: Runtime, transaction: PaidTransaction): Promise<void> {
  const { purchaseStore, queryClient, services, sync } = runtime;
  await saveIntent(purchaseStore, transaction, { status: 'paid', transaction });
  await recordTransaction(runtime, transaction);
  await sync.refresh();
  await services.billing.finishTransaction(transaction);
  await removeIntent(purchaseStore, transaction);
  await queryClient.invalidateQueries({ queryKey: PURCHASES_QUERY_KEY });
}

interface ReplayResult {
  isStoreReachable: boolean;
  /** The transactions that remain unfinished. */
  failures: { transaction: PaidTransaction; error: unknown }[];
}

/** Settles every unfinished transaction. Never rejects. */
export async function replayTransactions(runtime: Runtime): Promise<ReplayResult> {
  const storeTransactions = await runtime.services.billing.listUnfinishedTransactions().catch(() => null);
  // The store's list can be unavailable, or lag behind a payment that it has already reported.
  const savedTransactions = Object.values(runtime.purchaseStore.getState().intents).flatMap((intent) =>
    intent.status === 'paid' ? intent.transaction : [],
  );
  const transactionsById = new Map(
    [...(storeTransactions ?? []), ...savedTransactions].map((item) => [item.transactionId, item]),
  );

  const failures: ReplayResult['failures'] = [];
  for (const transaction of transactionsById.values()) {
    await settleTransaction(runtime, transaction).catch((error: unknown) =>
      failures.push({ transaction, error }),
    );
  }
  return { isStoreReachable: storeTransactions !== null, failures };
}

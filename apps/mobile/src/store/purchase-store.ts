import { recordPurchaseRequestSchema } from '@advent/domain/schemas/purchase';
import { z } from 'zod';
import type { PurchaseIntent } from '../services/billing';
import type { KeyValueStorage } from '../services/storage';
import { omitKeys } from './app-store';
import { createValidatedStore, type ValidatedStore } from './validated-store';

const intentStateSchema = z.union([
  z.object({ status: z.enum(['requested', 'pending']) }),
  /** `rejected`: the server found no valid payment, so the transaction does not block another purchase. */
  z.object({ status: z.enum(['paid', 'rejected']), transaction: recordPurchaseRequestSchema }),
]);
export type IntentState = z.infer<typeof intentStateSchema>;

const purchaseStateSchema = z.object({
  /** The purchases that the server has not committed, by `getIntentKey`. */
  intents: z.record(z.string(), intentStateSchema).default({}),
});
export type PurchaseStore = ValidatedStore<z.infer<typeof purchaseStateSchema>>;

export function createPurchaseStore(storage: KeyValueStorage): PurchaseStore {
  return createValidatedStore(storage, 'purchases', purchaseStateSchema);
}

export function getIntentKey({ product, calendarId }: PurchaseIntent): string {
  return `${product}/${calendarId}`;
}

export async function saveIntent(
  store: PurchaseStore,
  intent: PurchaseIntent,
  state: IntentState,
): Promise<void> {
  await store.setState(({ intents }) => ({ intents: { ...intents, [getIntentKey(intent)]: state } }));
}

export async function removeIntent(store: PurchaseStore, intent: PurchaseIntent): Promise<void> {
  await store.setState(({ intents }) => ({ intents: omitKeys(intents, [getIntentKey(intent)]) }));
}

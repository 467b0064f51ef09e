import { useMutation, useQuery } from '@tanstack/react-query';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useStore } from 'zustand';
import { useRuntime } from '../../runtime-context';
import type { PurchaseIntent } from '../../services/billing';
import { getIntentKey, type IntentState } from '../../store/purchase-store';
import { type CheckoutOutcome, purchaseProduct } from './purchase-product';
import { usePurchaseList } from './use-purchase-list';

export type CheckoutStatus = CheckoutOutcome | 'ready' | 'purchasing' | 'verifying' | 'rejected' | 'failed';

export interface Checkout {
  status: CheckoutStatus;
  /** The store's localized price; undefined while it loads or when the store is unavailable. */
  price: string | undefined;
  hasCredit: boolean;
  /** The cause of the `failed` status. */
  error: Error | null;
  startPurchase: () => void;
  reloadPrice: () => void;
}

// A saved intent survives a restart, so it takes precedence over the outcome of the latest attempt.
const STATUS_BY_INTENT: Partial<Record<IntentState['status'], CheckoutStatus>> = {
  pending: 'pending',
  paid: 'unverified',
  rejected: 'rejected',
};

export function useCheckout(intent: PurchaseIntent): Checkout {
  const runtime = useRuntime();
  const intentStatus = useStore(
    runtime.purchaseStore,
    ({ intents }) => intents[getIntentKey(intent)]?.status,
  );
  const hasCredit = (usePurchaseList().data?.creditCounts[intent.product] ?? 0) > 0;
  const priceQuery = useQuery({
    queryKey: ['price', intent.product],
    queryFn: () => runtime.services.billing.getPrice(intent.product),
    retry: false,
  });
  const purchase = useMutation({
    mutationFn: () => purchaseProduct(runtime, intent),
    onSuccess(outcome) {
      if (outcome === 'completed') void notificationAsync(NotificationFeedbackType.Success);
    },
  });

  function getStatus(): CheckoutStatus {
    if (purchase.isPending) return intentStatus === 'paid' ? 'verifying' : 'purchasing';
    const savedStatus = intentStatus && STATUS_BY_INTENT[intentStatus];
    if (savedStatus) return savedStatus;
    if (purchase.isError) return 'failed';
    if (priceQuery.isError && !hasCredit) return 'unavailable';
    return purchase.data ?? 'ready';
  }

  return {
    status: getStatus(),
    price: priceQuery.data,
    hasCredit,
    error: purchase.error,
    startPurchase: () => purchase.mutate(),
    reloadPrice: () => void priceQuery.refetch(),
  };
}

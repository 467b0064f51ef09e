import { useEffect } from 'react';
import { useRuntime } from '../../runtime-context';
import { replayTransactions } from './settle-transactions';

/** Replays at launch and after each payment; on resume and reconnect, only while an intent is open. */
export function usePurchaseReplay(): void {
  const runtime = useRuntime();

  useEffect(() => {
    const { billing, foreground, online } = runtime.services;

    function startReplay(): void {
      void replayTransactions(runtime);
    }

    function handleSignal(isActive: boolean): void {
      if (isActive && Object.keys(runtime.purchaseStore.getState().intents).length > 0) startReplay();
    }

    const unsubscribeFunctions = [
      billing.subscribeToPayments(startReplay),
      foreground.subscribe(handleSignal),
      online.subscribe(handleSignal),
    ];
    startReplay();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [runtime]);
}

import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAlertingMutation } from '../../api/use-alerting-mutation';
import { ListRow } from '../../components/list';
import type { Runtime } from '../../runtime';
import { useRuntime } from '../../runtime-context';
import { useTheme } from '../../theme/use-theme';
import { replayTransactions } from '../checkout/settle-transactions';
import { PURCHASES_QUERY_KEY, usePurchaseList } from '../checkout/use-purchase-list';
import { describePurchases } from './purchase-text';

const RECOVERY_HINT = 'To bring back calendars from another phone, enter its recovery code.';

async function restorePurchases(runtime: Runtime): Promise<{ title: string; message: string }> {
  const { isStoreReachable, failures } = await replayTransactions(runtime);
  await runtime.sync.refresh();
  const purchaseList = await runtime.api.listPurchases();
  runtime.queryClient.setQueryData(PURCHASES_QUERY_KEY, purchaseList);

  if (failures.length > 0) {
    return { title: 'A payment isn’t confirmed yet', message: 'We’ll try again each time you open the app.' };
  }
  if (!isStoreReachable) {
    return {
      title: 'The store isn’t available',
      message: 'We couldn’t check it for unfinished payments. Please try again later.',
    };
  }
  if (purchaseList.purchases.length === 0) return { title: 'No purchases found', message: RECOVERY_HINT };
  return { title: 'Your purchases are up to date', message: describePurchases(purchaseList) };
}

export function RestorePurchasesRow(): ReactElement {
  const runtime = useRuntime();
  const { colors } = useTheme();
  const purchaseList = usePurchaseList().data;
  const restoration = useAlertingMutation('We couldn’t restore your purchases', async () => {
    void runtime.services.dialogs.showAlert(await restorePurchases(runtime));
  });

  return (
    <ListRow
      icon={RotateCcw}
      label="Restore purchases"
      detail={purchaseList ? describePurchases(purchaseList) : 'Finishes any interrupted payment'}
      isDisabled={restoration.isPending}
      trailing={restoration.isPending ? <ActivityIndicator color={colors.primary} /> : undefined}
      onPress={() => restoration.mutate()}
    />
  );
}

import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAlertingMutation } from '../../api/use-alerting-mutation';
import { ListRow } from '../../components/list';
import type { Runtime } from '../../runtime';
import { useRuntime } from '../../runtime-context';

async function deleteAllData({ actions, eventStore, purchaseStore, services, sync }: Runtime): Promise<void> {
  const isConfirmed = await services.dialogs.confirm({
    title: 'Delete all your data?',
    message:
      'Every calendar, even one you chose to keep, is deleted from this phone and our server, and its link stops working. ' +
      'Only a copy that someone has already kept for themselves stays. ' +
      'This phone starts afresh, without any unused credits. This can’t be undone.',
    confirmLabel: 'Delete everything',
    isDestructive: true,
  });
  if (!isConfirmed) return;

  await sync.deleteAllData();
  await eventStore.setState(eventStore.getInitialState());
  await purchaseStore.setState(purchaseStore.getInitialState());
  actions.setPreferences({ hasViewedRecoveryCode: false });
  router.dismissTo('/');
}

export function DeleteDataRow(): ReactElement {
  const runtime = useRuntime();
  const deletion = useAlertingMutation('We couldn’t delete your data', () => deleteAllData(runtime));
  return (
    <ListRow
      icon={Trash}
      label="Delete all my data"
      isDestructive
      isDisabled={deletion.isPending}
      onPress={() => deletion.mutate()}
    />
  );
}

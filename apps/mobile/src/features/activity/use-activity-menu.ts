import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useAlertingMutation } from '../../api/use-alerting-mutation';
import type { MenuItem } from '../../components/action-menu';
import type { Runtime } from '../../runtime';
import { useRuntime } from '../../runtime-context';
import { useConnection } from '../../store/hooks';
import { confirmDeletion } from './confirm-deletion';

async function replaceLink({ actions, api, services }: Runtime, calendar: CreatorCalendar): Promise<void> {
  const isConfirmed = await services.dialogs.confirm({
    title: 'Replace the link?',
    message: `The old link and its gift card stop working at once, so ${calendar.recipientName} will need the new one. Opened doors and replies stay as they are.`,
    confirmLabel: 'Replace the link',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  actions.applyServerCalendar(await api.replaceShareToken(calendar.id, services.createId()));
  router.navigate(`/calendars/${calendar.id}/send`);
}

async function deleteCalendar({ actions, api, services }: Runtime, calendarId: string): Promise<void> {
  // The confirmation depends on whether the recipient has kept a copy, which raises no event.
  const calendar = await api.getCalendar(calendarId);
  const options = await confirmDeletion(services.dialogs, calendar, services.clock.getTimeZone());
  if (!options) return;
  await api.deleteCalendar(calendarId, options);
  router.dismissTo('/');
  actions.removeCalendar(calendarId);
}

export function useActivityMenu(calendar: CreatorCalendar): MenuItem[] {
  const runtime = useRuntime();
  const offlineReason = useConnection() === 'offline' ? 'Needs a connection' : null;
  const replacement = useAlertingMutation('We couldn’t replace the link', () =>
    replaceLink(runtime, calendar),
  );
  const deletion = useAlertingMutation('We couldn’t delete the calendar', () =>
    deleteCalendar(runtime, calendar.id),
  );

  return [
    {
      label: 'Replace the link',
      icon: RefreshCw,
      disabledReason: calendar.keptByRecipient
        ? `${calendar.recipientName} has kept this link`
        : offlineReason,
      onPress: () => replacement.mutate(),
    },
    {
      label: 'Delete calendar',
      icon: Trash,
      isDestructive: true,
      disabledReason: offlineReason,
      onPress: () => deletion.mutate(),
    },
  ];
}

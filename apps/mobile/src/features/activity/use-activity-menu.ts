import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useAlertingMutation } from '../../api/use-alerting-mutation';
import type { MenuItem } from '../../components/action-menu';
import type { Runtime } from '../../runtime';
import { useRuntime } from '../../runtime-context';
import { useConnection } from '../../store/hooks';
import { isCalendarGoneError } from '../../sync/handle-rejection';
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

/** Resolves with false when the creator cancels. */
async function deleteFromServer({ api, services }: Runtime, calendarId: string): Promise<boolean> {
  // The confirmation depends on whether the recipient has kept a copy, which raises no event.
  const calendar = await api.getCalendar(calendarId);
  const options = await confirmDeletion(services.dialogs, calendar, services.clock.getTimeZone());
  if (options) await api.deleteCalendar(calendarId, options);
  return options !== null;
}

async function deleteCalendar(runtime: Runtime, calendarId: string): Promise<void> {
  const isConfirmed = await deleteFromServer(runtime, calendarId).catch((error: unknown) => {
    if (!isCalendarGoneError(error)) throw error;
    return runtime.services.dialogs.confirm({
      title: 'Remove it from this phone?',
      message: 'This calendar is no longer on our server, so this phone has the only copy.',
      confirmLabel: 'Remove it',
      isDestructive: true,
    });
  });
  if (!isConfirmed) return;
  router.dismissTo('/');
  runtime.actions.removeCalendar(calendarId);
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

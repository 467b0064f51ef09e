import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import type { ReactElement } from 'react';
import { useAlertingMutation } from '../../api/use-alerting-mutation';
import { List } from '../../components/list';
import { SwitchRow } from '../../components/switch-row';
import { useRuntime } from '../../runtime-context';

function getDetail({ recipientName, keptByRecipient, recipientKeepAllowed }: CreatorCalendar): string {
  if (keptByRecipient) return `${recipientName} has kept a copy, so this stays on.`;
  if (recipientKeepAllowed) return 'They’ll see a Keep button. You can turn this off until they use it.';
  return 'They get their own copy, which stays even if you delete yours.';
}

/** Renders nothing before the keep purchase. */
export function RecipientKeepSwitch({ calendar }: { calendar: CreatorCalendar }): ReactElement | null {
  const { actions, api } = useRuntime();
  const change = useAlertingMutation('That didn’t change', async (isAllowed: boolean) => {
    actions.applyServerCalendar(await api.setRecipientKeepAllowed(calendar.id, isAllowed));
  });

  if (!calendar.keptByCreator) return null;
  return (
    <List>
      <SwitchRow
        label={`Let ${calendar.recipientName} keep it`}
        detail={getDetail(calendar)}
        value={change.isPending ? change.variables : calendar.recipientKeepAllowed}
        isDisabled={calendar.keptByRecipient || change.isPending}
        onChange={change.mutate}
      />
    </List>
  );
}

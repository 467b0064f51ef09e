import { RETENTION_DAYS } from '@advent/domain/limits';
import { addDays, getDateInZone } from '@advent/domain/plain-date';
import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import type { Dialogs } from '../../services/dialogs';
import { formatDay } from './date-text';

type DeletionOptions = { leaveRecipientTime: boolean } | null;

function formatKeepDeadline({ serverNow, lastDoorAt }: CreatorCalendar, timeZone: string): string {
  const startDate = getDateInZone(Math.max(Date.parse(serverNow), Date.parse(lastDoorAt)), timeZone);
  return formatDay(addDays(startDate, RETENTION_DAYS));
}

async function chooseDeletionScope(
  dialogs: Dialogs,
  calendar: CreatorCalendar,
  timeZone: string,
): Promise<DeletionOptions> {
  const { title, recipientName } = calendar;
  const scope = await dialogs.chooseAction({
    title: `Delete “${title}”?`,
    message:
      `${recipientName} hasn’t kept a copy yet. Delete it for both of you now, or delete only yours and ` +
      `give them until ${formatKeepDeadline(calendar, timeZone)} to keep it. Either way, you can’t get yours back.`,
    actions: [
      { value: 'creator', label: 'Delete only mine', isDestructive: true },
      { value: 'both', label: 'Delete for both of us', isDestructive: true },
    ],
  });
  return scope && { leaveRecipientTime: scope === 'creator' };
}

/** Resolves with the options for `deleteCalendar`, or null when the creator cancels. */
export async function confirmDeletion(
  dialogs: Dialogs,
  calendar: CreatorCalendar,
  timeZone: string,
): Promise<DeletionOptions> {
  const { title, recipientName, keptByCreator, keptByRecipient, recipientKeepAllowed } = calendar;
  if (recipientKeepAllowed && !keptByRecipient) return chooseDeletionScope(dialogs, calendar, timeZone);

  const consequence = keptByRecipient
    ? `You lose the calendar, its activity and its album. ${recipientName} has kept a copy, so their link still works.`
    : `${recipientName}’s link stops working, and every photo, note and reply is deleted for both of you.`;
  const isConfirmed = await dialogs.confirm({
    title: `Delete “${title}”?`,
    message: `${consequence} This can’t be undone${keptByCreator ? ', even though you chose Keep forever' : ''}.`,
    confirmLabel: keptByRecipient ? 'Delete my copy' : 'Delete for both of us',
    isDestructive: true,
  });
  return isConfirmed ? { leaveRecipientTime: false } : null;
}

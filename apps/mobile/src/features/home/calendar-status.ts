import { countDaysBetween, formatPlainDate, getDateInZone } from '@advent/domain/plain-date';
import { computeDoorDate } from '@advent/domain/schedule';
import type { CalendarSummary } from '../../store/selectors';

export function getStatusLabel({ status, server }: CalendarSummary): string {
  if (status === 'draft') return 'Draft';
  if (server?.keptByCreator) return 'Kept';
  return status === 'sent' ? 'Sent' : 'Finished';
}

/** Counts down to the last door; for a finished calendar, names its deletion date. */
export function formatTimeLeft({ settings, status, server }: CalendarSummary, today: string): string {
  const dayCount = countDaysBetween(today, computeDoorDate(settings, settings.length));
  if (dayCount > 1) return `${dayCount} days left`;
  if (dayCount === 1) return '1 day left';
  if (dayCount === 0) return 'Last day';
  if (status === 'draft') return 'Needs new dates';
  if (!server?.purgeAt || server.keptByCreator) return 'Yours to keep';
  return `Here until ${formatPlainDate(getDateInZone(Date.parse(server.purgeAt), settings.timeZone), 'D MMM')}`;
}

export function countOpenedDoors({ server }: CalendarSummary): number {
  return server?.doors.filter((door) => door.openedAt).length ?? 0;
}

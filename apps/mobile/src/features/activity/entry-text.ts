import { countDaysBetween, formatPlainDate, getDateInZone } from '@advent/domain/plain-date';
import type { LatestEvent } from '../../store/event-store';

/** Returns the predicate of a sentence whose subject is the recipient: "opened door 5". */
export function describeEntry({ kind, doorIndex, detail }: LatestEvent & { detail?: string | null }): string {
  switch (kind) {
    case 'open':
      return `opened door ${doorIndex}`;
    case 'react':
      return `reacted to door ${doorIndex}`;
    case 'reply':
      return `answered door ${doorIndex}`;
    case 'redeem':
      return detail ? `used “${detail}”` : 'used a coupon';
  }
}

/** Returns "today", "yesterday", or undefined for any other `date`. */
export function getRelativeDayName(date: string, today: string): string | undefined {
  return ['today', 'yesterday'][countDaysBetween(date, today)];
}

export function describeLatestEvent(event: LatestEvent, today: string, timeZone: string): string {
  const date = getDateInZone(Date.parse(event.createdAt), timeZone);
  return `${describeEntry(event)} ${getRelativeDayName(date, today) ?? `on ${formatPlainDate(date, 'D MMM')}`}`;
}

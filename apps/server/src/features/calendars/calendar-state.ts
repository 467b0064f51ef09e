import { RETENTION_DAYS } from '@advent/domain/limits';
import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import { DAY_MS } from '../../clock';
import type { CalendarRow } from '../../database/tables';

export function getCalendarStatus(calendar: CalendarRow, now: number): CreatorCalendar['status'] {
  if (calendar.sentAt === null) return 'draft';
  return calendar.lastDoorAt <= now ? 'finished' : 'sent';
}

export function isPastPurgeTime(calendar: CalendarRow, now: number): boolean {
  return calendar.purgeAt !== null && calendar.purgeAt <= now;
}

/** Retention starts at the later of the last door and `earliestStartAt`. */
export function computePurgeAt(lastDoorAt: number, earliestStartAt: number): number {
  return Math.max(lastDoorAt, earliestStartAt) + RETENTION_DAYS * DAY_MS;
}

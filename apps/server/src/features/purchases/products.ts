import type { Product } from '@advent/domain/options';
import { ApiError } from '../../api-error';
import type { CalendarRow, Database } from '../../database/tables';
import { updateCalendar } from '../calendars/calendar-queries';
import { computePurgeAt } from '../calendars/calendar-state';
import { createShareToken } from '../calendars/share-token';
import { listDoors } from '../doors/door-queries';

export function hasProduct(calendar: CalendarRow, product: Product): boolean {
  return product === 'send' ? calendar.sentAt !== null : calendar.keptByCreator === 1;
}

async function sendCalendar(transaction: Database, calendar: CalendarRow, now: number): Promise<CalendarRow> {
  const doors = await listDoors(transaction, calendar.id);
  if (doors.every((door) => door.content === null)) {
    throw new ApiError('CALENDAR_EMPTY', 'sending requires at least one filled door');
  }
  return updateCalendar(transaction, calendar.id, {
    shareToken: createShareToken(),
    sentAt: now,
    purgeAt: computePurgeAt(calendar.lastDoorAt, now),
    updatedAt: now,
  });
}

function keepCalendar(transaction: Database, calendar: CalendarRow, now: number): Promise<CalendarRow> {
  if (calendar.sentAt === null) throw new ApiError('CALENDAR_NOT_SENT', 'a draft cannot be kept');
  return updateCalendar(transaction, calendar.id, { keptByCreator: 1, purgeAt: null, updatedAt: now });
}

/** Throws if the calendar cannot take the product. The caller holds the calendar's lock. */
export const PRODUCT_DELIVERIES = { send: sendCalendar, keep: keepCalendar };

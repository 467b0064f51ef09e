import { RETENTION_DAYS } from '@advent/domain/limits';
import { addDays, formatPlainDate, getDateInZone } from '@advent/domain/plain-date';
import { computeDoorDate } from '@advent/domain/schedule';
import type { CalendarSummary } from '../../../store/selectors';
import type { DoorContext } from '../door-props';

const DEFAULT_EVENT_TIME = '18:00';

/** The evening after the door unlocks, which is later than any unlock time. */
export function getDefaultEventDateTime({ settings, doorIndex }: DoorContext): string {
  return `${addDays(computeDoorDate(settings, doorIndex), 1)}T${DEFAULT_EVENT_TIME}`;
}

export function formatEventDateTime(eventDateTime: string): string {
  return formatPlainDate(eventDateTime, 'dddd D MMMM, HH:mm');
}

/** Returns null for a kept calendar. A draft has no `purgeAt`, so its date is projected. */
export function getDeletionDate({ status, server, settings }: CalendarSummary): string | null {
  if (status === 'draft') return addDays(computeDoorDate(settings, settings.length), RETENTION_DAYS);
  return server?.purgeAt ? getDateInZone(Date.parse(server.purgeAt), settings.timeZone) : null;
}

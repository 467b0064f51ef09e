import type { RecipientCalendar } from '@advent/domain/schemas/recipient';

// An undefined `timeZone` is the browser's own zone.

function formatInstant(instant: string, options: Intl.DateTimeFormatOptions): string {
  return new Date(instant).toLocaleString('en-GB', options);
}

/** "14 December" */
export function formatDayAndMonth(instant: string, timeZone?: string): string {
  return formatInstant(instant, { day: 'numeric', month: 'long', timeZone });
}

/** "14 Dec" */
export function formatShortDate(instant: string, timeZone?: string): string {
  return formatInstant(instant, { day: 'numeric', month: 'short', timeZone });
}

/** "Monday 14 December" */
export function formatLongDate(instant: string, timeZone?: string): string {
  return `${formatInstant(instant, { weekday: 'long', timeZone })} ${formatDayAndMonth(instant, timeZone)}`;
}

/** "18:30" */
function formatTime(instant: string, timeZone?: string): string {
  return formatInstant(instant, { timeStyle: 'short', timeZone });
}

/** "Saturday 12 December, 18:30" */
export function formatDateAndTime(instant: string, timeZone?: string): string {
  return `${formatLongDate(instant, timeZone)}, ${formatTime(instant, timeZone)}`;
}

/** "Monday 14 December at 07:00"; midnight is implied by the date alone. */
export function formatUnlockTime(instant: string, timeZone?: string): string {
  const date = formatLongDate(instant, timeZone);
  const time = formatTime(instant, timeZone);
  return time === '00:00' ? date : `${date} at ${time}`;
}

/** The recipient sees their own zone; the creator sees the dates as scheduled. */
export function getDisplayTimeZone(calendar: RecipientCalendar): string | undefined {
  return calendar.viewer === 'recipient' ? undefined : calendar.timeZone;
}

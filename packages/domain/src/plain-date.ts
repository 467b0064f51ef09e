import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

// A plain date is a `YYYY-MM-DD` string without a zone, so string order is chronological order.

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format('YYYY-MM-DD');
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Formats with a dayjs `template` such as `D MMM`. */
export function formatPlainDate(date: string, template: string): string {
  return dayjs.utc(date).format(template);
}

// Constructing a formatter is slow on Hermes, where it calls into the platform.
const dateFormatters = new Map<string, Intl.DateTimeFormat>();

/** Uses `format`, because Hermes on iOS mislabels the output of `formatToParts`. */
export function getDateInZone(instant: Date | number, timeZone: string): string {
  // Zone names ignore case, so this key bounds the cache by the number of zones.
  const key = timeZone.toLowerCase();
  const formatter =
    dateFormatters.get(key) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  dateFormatters.set(key, formatter);
  return formatter.format(instant).replace(/^(\d+)\/(\d+)\/(\d+)$/, '$3-$1-$2');
}

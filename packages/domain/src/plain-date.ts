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

/** Uses `format`, because Hermes on iOS mislabels the output of `formatToParts`. */
export function getDateInZone(instant: Date | number, timeZone: string): string {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return formatter.format(instant).replace(/^(\d+)\/(\d+)\/(\d+)$/, '$3-$1-$2');
}

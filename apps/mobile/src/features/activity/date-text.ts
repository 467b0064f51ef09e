import { formatPlainDate, getDateInZone } from '@advent/domain/plain-date';
import { getLocalDateTime } from '../schedule/zone-time';

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

/** Formats as "Monday 14 December". */
export function formatDay(date: string): string {
  return formatPlainDate(date, 'dddd D MMMM');
}

export function formatInstantDay(instant: string, timeZone: string): string {
  return formatDay(getDateInZone(Date.parse(instant), timeZone));
}

export function formatInstantTime(instant: string, timeZone: string): string {
  return getLocalDateTime(Date.parse(instant), timeZone).time;
}

/** Formats as "12m", "5h 12m" or, from two days on, "3 days". */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.ceil(durationMs / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const dayCount = Math.floor(hourCount / HOURS_PER_DAY);
  if (dayCount >= 2) return `${dayCount} days`;
  const remainingMinutes = minuteCount % MINUTES_PER_HOUR;
  if (hourCount === 0) return `${remainingMinutes}m`;
  return remainingMinutes === 0 ? `${hourCount}h` : `${hourCount}h ${remainingMinutes}m`;
}

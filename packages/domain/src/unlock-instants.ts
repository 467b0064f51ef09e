// Server only: dayjs's timezone plugin computes wrong offsets on Hermes for iOS.
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { computeDoorDates, type Schedule } from './schedule';

dayjs.extend(utc);
dayjs.extend(timezone);

/**
 * Resolves `YYYY-MM-DDTHH:mm` in `timeZone` to epoch milliseconds.
 * A time in a DST gap moves forward; in an overlap, the first instant counts.
 */
export function resolveLocalDateTime(localDateTime: string, timeZone: string): number {
  // Zone names ignore case, and dayjs caches a formatter for each spelling without a size limit.
  return dayjs.tz(localDateTime, timeZone.toLowerCase()).valueOf();
}

/** Returns each door's unlock instant in epoch milliseconds, door 1 first. */
export function computeUnlockInstants(schedule: Schedule): number[] {
  return computeDoorDates(schedule).map((date) =>
    resolveLocalDateTime(`${date}T${schedule.unlockTime}`, schedule.timeZone),
  );
}

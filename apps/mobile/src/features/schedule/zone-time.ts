import { countDaysBetween } from '@advent/domain/plain-date';
import type { Schedule } from '@advent/domain/schedule';

type ZonedTime = Pick<Schedule, 'anchorDate' | 'unlockTime' | 'timeZone'>;

// On Hermes, each new formatter is a slow call into the platform, and a list formats once per row.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns the local date-time of `instantMs` in `timeZone`, encoded as UTC epoch milliseconds. */
function getLocalTimeMs(instantMs: number, timeZone: string): number {
  // Hermes on iOS mislabels the output of `formatToParts`, so the fields are read from the string.
  const text = getFormatter(timeZone).format(instantMs);
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = text.match(/\d+/g)?.map(Number) ?? [];
  // Some engines format midnight as 24:00.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

/** Returns `instantMs` in `timeZone` as a plain date and an `HH:mm` time. */
export function getLocalDateTime(instantMs: number, timeZone: string): { date: string; time: string } {
  const isoText = new Date(getLocalTimeMs(instantMs, timeZone)).toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };
}

/** For display only: the server computes the authoritative instants. */
export function estimateUnlockInstant({ anchorDate, unlockTime, timeZone }: ZonedTime): number {
  const localTimeMs = Date.parse(`${anchorDate}T${unlockTime}:00Z`);
  const firstEstimateMs = localTimeMs - (getLocalTimeMs(localTimeMs, timeZone) - localTimeMs);
  // The second step corrects an offset that was sampled on the other side of a DST transition.
  return firstEstimateMs - (getLocalTimeMs(firstEstimateMs, timeZone) - localTimeMs);
}

/** Returns the unlock time as seen in `viewerTimeZone`, such as "15:00 the day before". */
export function formatUnlockTimeInZone(zonedTime: ZonedTime, viewerTimeZone: string): string {
  const { date, time } = getLocalDateTime(estimateUnlockInstant(zonedTime), viewerTimeZone);
  const dayOffset = countDaysBetween(zonedTime.anchorDate, date);
  if (dayOffset === 0) return time;
  return `${time} the day ${dayOffset < 0 ? 'before' : 'after'}`;
}

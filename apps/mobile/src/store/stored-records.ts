import { z } from 'zod';
import type { PersistedState } from './app-store';
import { calendarHeaderSchema, type LocalCalendar } from './local-calendar';

// Each door has its own record, so a keystroke serializes one door and a swap changes one record.
export const CALENDAR_KEY_PREFIX = 'calendar/';
export const DOOR_KEY_PREFIX = 'door/';
export const UNREADABLE_KEY_PREFIX = 'unreadable/';
export const PREFERENCES_KEY = 'app/preferences';
export const PENDING_DELETIONS_KEY = 'app/pending-deletions';

const STORE_VERSION = 1;

export const calendarRecordSchema = calendarHeaderSchema.extend({
  doorIds: z.array(z.string()),
  hiddenDoorIds: z.array(z.string()),
});
type CalendarRecord = z.infer<typeof calendarRecordSchema>;

function toCalendarRecord({ doors, hiddenDoors, ...header }: LocalCalendar): CalendarRecord {
  return { ...header, doorIds: doors.map(({ id }) => id), hiddenDoorIds: hiddenDoors.map(({ id }) => id) };
}

/** Returns the values of `state` by storage key. */
export function toRecords(state: PersistedState): Map<string, object> {
  const records = new Map<string, object>([
    [PREFERENCES_KEY, state.preferences],
    [PENDING_DELETIONS_KEY, state.pendingDeletionIds],
  ]);
  for (const calendar of Object.values(state.calendars)) {
    records.set(CALENDAR_KEY_PREFIX + calendar.id, toCalendarRecord(calendar));
    for (const door of [...calendar.doors, ...calendar.hiddenDoors])
      records.set(DOOR_KEY_PREFIX + door.id, door);
  }
  return records;
}

export function serializeRecord(value: object): string {
  return JSON.stringify({ version: STORE_VERSION, value });
}

const envelopeSchema = z.object({ version: z.literal(STORE_VERSION), value: z.unknown() });

/** Returns undefined when `text` is not JSON, has another version or does not match `schema`. */
export function parseRecord<T>(text: string, schema: z.ZodType<T>): T | undefined {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).value);
  } catch {
    return undefined;
  }
}

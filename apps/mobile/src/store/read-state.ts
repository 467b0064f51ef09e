import { z } from 'zod';
import type { KeyValueStorage } from '../services/storage';
import type { PersistedState } from './app-store';
import { createEmptyDoor, type LocalCalendar, type LocalDoor, localDoorSchema } from './local-calendar';
import { DEFAULT_PREFERENCES, preferencesSchema } from './preferences';
import {
  CALENDAR_KEY_PREFIX,
  calendarRecordSchema,
  parseRecord,
  PENDING_DELETIONS_KEY,
  PREFERENCES_KEY,
  UNREADABLE_KEY_PREFIX,
  DOOR_KEY_PREFIX,
} from './stored-records';

/** Validates every record. One that fails is copied to an `unreadable/` key, which nothing overwrites. */
export async function readState(
  storage: KeyValueStorage,
): Promise<{ state: PersistedState; hasUnreadableRecords: boolean }> {
  const keys = await storage.getAllKeys();
  const texts = new Map(await storage.multiGet([...keys]));
  const unreadableEntries: [string, string][] = [];

  function readRecord<T>(key: string, schema: z.ZodType<T>): T | undefined {
    const text = texts.get(key);
    if (!text) return undefined;
    const value = parseRecord(text, schema);
    if (value === undefined) unreadableEntries.push([UNREADABLE_KEY_PREFIX + key, text]);
    return value;
  }

  function readDoor(doorId: string): LocalDoor {
    return readRecord(DOOR_KEY_PREFIX + doorId, localDoorSchema) ?? createEmptyDoor(doorId);
  }

  const calendars: Record<string, LocalCalendar> = {};
  for (const key of keys.filter((candidate) => candidate.startsWith(CALENDAR_KEY_PREFIX))) {
    const record = readRecord(key, calendarRecordSchema);
    if (!record) continue;
    const { doorIds, hiddenDoorIds, ...header } = record;
    calendars[header.id] = {
      ...header,
      doors: doorIds.map(readDoor),
      hiddenDoors: hiddenDoorIds.map(readDoor),
    };
  }
  const preferences = readRecord(PREFERENCES_KEY, preferencesSchema) ?? DEFAULT_PREFERENCES;
  const pendingDeletionIds = readRecord(PENDING_DELETIONS_KEY, z.array(z.string())) ?? [];

  if (unreadableEntries.length > 0) await storage.multiSet(unreadableEntries);
  return {
    state: { calendars, preferences, pendingDeletionIds },
    hasUnreadableRecords:
      unreadableEntries.length > 0 || keys.some((key) => key.startsWith(UNREADABLE_KEY_PREFIX)),
  };
}

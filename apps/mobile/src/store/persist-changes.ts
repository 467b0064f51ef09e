import isEqual from 'fast-deep-equal';
import type { KeyValueStorage } from '../services/storage';
import type { AppStore, PersistedState } from './app-store';
import { serializeRecord, toRecords } from './stored-records';

function isSameState(first: PersistedState, second: PersistedState): boolean {
  return (
    first.calendars === second.calendars &&
    first.preferences === second.preferences &&
    first.pendingDeletionIds === second.pendingDeletionIds
  );
}

function toChangedRecords(state: PersistedState, other: PersistedState): Map<string, object> {
  const changedCalendars = Object.entries(state.calendars).filter(
    ([id, value]) => value !== other.calendars[id],
  );
  return toRecords({ ...state, calendars: Object.fromEntries(changedCalendars) });
}

async function writeDifference(
  storage: KeyValueStorage,
  saved: PersistedState,
  next: PersistedState,
): Promise<void> {
  const savedRecords = toChangedRecords(saved, next);
  const nextRecords = toChangedRecords(next, saved);
  const entries = [...nextRecords]
    .filter(([key, value]) => !isEqual(value, savedRecords.get(key)))
    .map(([key, value]): [string, string] => [key, serializeRecord(value)]);
  const removedKeys = [...savedRecords.keys()].filter((key) => !nextRecords.has(key));
  if (entries.length > 0) await storage.multiSet(entries);
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
}

/** Writes each change at once. Changes made during a write, or after a failed one, join the next write. */
export function persistChanges(store: AppStore, storage: KeyValueStorage): void {
  let savedState: PersistedState = store.getState();
  let isWriting = false;

  async function writeUntilSaved(): Promise<void> {
    isWriting = true;
    try {
      while (!isSameState(savedState, store.getState())) {
        const nextState = store.getState();
        await writeDifference(storage, savedState, nextState);
        savedState = nextState;
        if (nextState.hasStorageError) store.setState({ hasStorageError: false });
      }
    } catch {
      store.setState({ hasStorageError: true });
    } finally {
      isWriting = false;
    }
  }

  store.subscribe(() => {
    if (!isWriting) void writeUntilSaved();
  });
}

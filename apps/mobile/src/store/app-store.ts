import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiErrorCode } from '../api/api-error';
import type { ServerStatus } from '../api/send-request';
import type { LocalCalendar, LocalMedia } from './local-calendar';
import { DEFAULT_PREFERENCES, type Preferences } from './preferences';

export interface PersistedState {
  calendars: Record<string, LocalCalendar>;
  /** Drafts that are deleted on this phone and not yet on the server. */
  pendingDeletionIds: string[];
  preferences: Preferences;
}

export interface AppState extends PersistedState {
  isOnline: boolean;
  serverStatus: ServerStatus;
  /** True while the latest write to the phone's storage has failed. */
  hasStorageError: boolean;
  /** The number of open forms by door id. */
  openFormCounts: Record<string, number>;
  /** The uploaded fraction by media id, for uploads in progress. */
  uploadProgress: Record<string, number>;
  /** Failures that wait for a retry or an edit, by calendar, door or media id. */
  failures: Record<string, ApiErrorCode>;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(): AppStore {
  return createStore<AppState>(() => ({
    calendars: {},
    pendingDeletionIds: [],
    preferences: DEFAULT_PREFERENCES,
    isOnline: true,
    serverStatus: 'reachable',
    hasStorageError: false,
    openFormCounts: {},
    uploadProgress: {},
    failures: {},
  }));
}

export function omitKeys<T>(record: Record<string, T>, keys: string[]): Record<string, T> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => !keys.includes(key)));
}

export function putCalendar(store: AppStore, calendar: LocalCalendar): void {
  store.setState(({ calendars }) => ({ calendars: { ...calendars, [calendar.id]: calendar } }));
}

/** Does nothing when the calendar has been deleted, which can happen during any asynchronous step. */
export function updateCalendar(
  store: AppStore,
  calendarId: string,
  update: (calendar: LocalCalendar) => LocalCalendar,
): void {
  const calendar = store.getState().calendars[calendarId];
  if (calendar) putCalendar(store, update(calendar));
}

export function updateMedia(
  store: AppStore,
  calendarId: string,
  mediaId: string,
  fields: Partial<LocalMedia>,
): void {
  updateCalendar(store, calendarId, (calendar) => {
    const media = calendar.media[mediaId];
    return media
      ? { ...calendar, media: { ...calendar.media, [mediaId]: { ...media, ...fields } } }
      : calendar;
  });
}

export function removeCalendar(store: AppStore, calendarId: string): void {
  store.setState(({ calendars }) => ({ calendars: omitKeys(calendars, [calendarId]) }));
}

export function recordFailure(store: AppStore, id: string, code: ApiErrorCode): void {
  store.setState(({ failures }) => ({ failures: { ...failures, [id]: code } }));
}

export function clearFailures(store: AppStore, ids: string[]): void {
  const { failures } = store.getState();
  if (ids.some((id) => id in failures)) store.setState({ failures: omitKeys(failures, ids) });
}

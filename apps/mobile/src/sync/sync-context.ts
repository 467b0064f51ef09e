import type { ApiClient } from '../api/api-client';
import type { Services } from '../services/services';
import type { AppStore } from '../store/app-store';
import type { LocalCalendar } from '../store/local-calendar';
import type { SerialQueue } from './serial-queue';

export interface SyncTimings {
  /** The pause after an edit before it is pushed. */
  debounceMs: number;
  /** The first retry delay, which doubles with each failure. */
  retryDelayMs: number;
  /** A transfer without progress for this long is aborted. */
  stallTimeoutMs: number;
}

export const DEFAULT_SYNC_TIMINGS: SyncTimings = {
  debounceMs: 600,
  retryDelayMs: 1000,
  stallTimeoutMs: 30_000,
};

export interface SyncContext {
  services: Services;
  store: AppStore;
  api: ApiClient;
  timings: SyncTimings;
  /** Pushes and pulls share one queue, so that the server's answers arrive in order. */
  enqueueRequest: SerialQueue;
  /** Files have their own queue, so that a slow upload does not delay text. */
  enqueueTransfer: SerialQueue;
  /** Media queued again after `MEDIA_UNKNOWN`. A second rejection is a failure rather than a loop. */
  requeuedMediaIds: Set<string>;
}

export function getCalendar({ store }: SyncContext, calendarId: string): LocalCalendar | undefined {
  return store.getState().calendars[calendarId];
}

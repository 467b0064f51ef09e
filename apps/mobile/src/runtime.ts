import { QueryClient } from '@tanstack/react-query';
import { type ApiClient, createApiClient } from './api/api-client';
import { isTransientError } from './api/api-error';
import { getOwnerKey } from './api/owner-key';
import type { Services } from './services/services';
import { type AppStore, createAppStore } from './store/app-store';
import { type CalendarActions, createCalendarActions } from './store/calendar-actions';
import { createDoorActions, type DoorActions } from './store/door-actions';
import { loadStore } from './store/load-store';
import { createMediaActions, type MediaActions } from './store/media-actions';
import { createSync, type Sync } from './sync/sync';

export type Actions = CalendarActions & DoorActions & MediaActions;

/** The app's state and logic. It needs no React tree, so a background task can use it too. */
export interface Runtime {
  services: Services;
  store: AppStore;
  actions: Actions;
  api: ApiClient;
  sync: Sync;
  queryClient: QueryClient;
  /** Reads the owner key and the store once. After a failure, the next call reads again. */
  load: () => Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const store = createAppStore();
  const api = createApiClient(services, (serverStatus) => store.setState({ serverStatus }));
  let loading: Promise<void> | undefined;

  async function loadOwnerAndStore(): Promise<void> {
    try {
      await getOwnerKey(services);
      await loadStore(store, services);
    } catch (error) {
      loading = undefined;
      throw error;
    }
  }

  return {
    services,
    store,
    api,
    actions: {
      ...createCalendarActions(store, services),
      ...createDoorActions(store, services),
      ...createMediaActions(store, services),
    },
    sync: createSync({ services, store, api }),
    queryClient: new QueryClient({
      defaultOptions: {
        queries: { retry: (failureCount, error) => failureCount < 1 && isTransientError(error) },
      },
    }),
    load: () => (loading ??= loadOwnerAndStore()),
  };
}

import { QueryClient } from '@tanstack/react-query';
import { type ApiClient, createApiClient } from './api/api-client';
import { isTransientError } from './api/api-error';
import { getOwnerKey } from './api/owner-key';
import type { Services } from './services/services';
import { type AppStore, createAppStore } from './store/app-store';
import { type CalendarActions, createCalendarActions } from './store/calendar-actions';
import { createDoorActions, type DoorActions } from './store/door-actions';
import { createEventStore, type EventStore } from './store/event-store';
import { loadStore } from './store/load-store';
import { createMediaActions, type MediaActions } from './store/media-actions';
import { createPurchaseStore, type PurchaseStore } from './store/purchase-store';
import { createSync, type Sync } from './sync/sync';
import { DEFAULT_SYNC_TIMINGS } from './sync/sync-context';

export type Actions = CalendarActions & DoorActions & MediaActions;

/** The app's state and logic. It needs no React tree, so a background task can use it too. */
export interface Runtime {
  services: Services;
  store: AppStore;
  purchaseStore: PurchaseStore;
  eventStore: EventStore;
  actions: Actions;
  api: ApiClient;
  sync: Sync;
  queryClient: QueryClient;
  /** Reads the owner key and the store once. After a failure, the next call reads again. */
  load: () => Promise<void>;
}

export function createRuntime(services: Services, timings = DEFAULT_SYNC_TIMINGS): Runtime {
  const store = createAppStore();
  const purchaseStore = createPurchaseStore(services.storage);
  const eventStore = createEventStore(services.storage);
  const api = createApiClient(services, (serverStatus) => store.setState({ serverStatus }));
  // Offline, a request fails with a message instead of pausing.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });
  let loading: Promise<void> | undefined;

  async function loadOwnerAndStore(): Promise<void> {
    try {
      await getOwnerKey(services);
      await purchaseStore.persist.rehydrate();
      await eventStore.persist.rehydrate();
      await loadStore(store, services);
    } catch (error) {
      loading = undefined;
      throw error;
    }
  }

  return {
    services,
    store,
    purchaseStore,
    eventStore,
    api,
    actions: {
      ...createCalendarActions(store, services),
      ...createDoorActions(store, services),
      ...createMediaActions(store, services),
    },
    sync: createSync({ services, store, api, timings }, queryClient),
    queryClient,
    load: () => (loading ??= loadOwnerAndStore()),
  };
}

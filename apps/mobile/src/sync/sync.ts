import type { QueryClient } from '@tanstack/react-query';
import { createOwnerKey, saveOwnerKey } from '../api/owner-key';
import { deleteStoredCalendars } from '../store/delete-stored-calendars';
import { confirmCalendar } from './confirm-calendar';
import { pullCalendars } from './pull';
import { startScheduler } from './scheduler';
import { createSerialQueue } from './serial-queue';
import type { SyncContext } from './sync-context';

export interface Sync {
  /** Starts the background sync, and returns the function that stops it. */
  start: () => () => void;
  /** Resolves once the server has confirmed every edit and upload. Rejects with an `ApiError`. */
  confirmCalendar: (calendarId: string) => Promise<void>;
  /** Pulls all of the owner's calendars. */
  refresh: () => Promise<void>;
  /** Queues every failed edit and transfer again. */
  retry: () => void;
  /** Moves this phone's calendars to the recovered owner, takes over that key and pulls its calendars. */
  recoverOwner: (recoveredOwnerKey: string) => Promise<void>;
  /** Deletes the owner's data on the server and on this phone, and continues with a new key. */
  deleteAllData: () => Promise<void>;
}

export function createSync(
  dependencies: Pick<SyncContext, 'services' | 'store' | 'api' | 'timings'>,
  queryClient: QueryClient,
): Sync {
  const context: SyncContext = {
    ...dependencies,
    enqueueRequest: createSerialQueue(),
    enqueueTransfer: createSerialQueue(),
    requeuedMediaIds: new Set(),
  };
  const { services, store, api, enqueueRequest } = context;

  function retryFailures(): void {
    context.requeuedMediaIds.clear();
    store.setState({ failures: {} });
  }

  return {
    start: () => startScheduler(context),
    confirmCalendar: (calendarId) => confirmCalendar(context, calendarId),
    refresh: () => enqueueRequest(() => pullCalendars(context)),
    retry: retryFailures,
    recoverOwner: (recoveredOwnerKey) =>
      enqueueRequest(async () => {
        await api.adoptOwner(recoveredOwnerKey);
        await saveOwnerKey(services, recoveredOwnerKey);
        retryFailures();
        void queryClient.invalidateQueries();
        await pullCalendars(context);
      }),
    deleteAllData: () =>
      enqueueRequest(async () => {
        await api.deleteOwner();
        store.setState({ calendars: {}, pendingDeletionIds: [], failures: {} });
        queryClient.clear();
        await createOwnerKey(services);
        await deleteStoredCalendars(services);
      }),
  };
}

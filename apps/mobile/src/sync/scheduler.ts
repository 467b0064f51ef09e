import type { AppState } from '../store/app-store';
import { downloadNext } from './download';
import { pullCalendars } from './pull';
import { pushCalendar, pushDeletion } from './push';
import type { SyncContext } from './sync-context';
import { uploadNext } from './upload';

const MAX_BACKOFF_EXPONENT = 5;

function hasNewWork(state: AppState, previousState: AppState): boolean {
  return (
    state.calendars !== previousState.calendars ||
    state.openFormCounts !== previousState.openFormCounts ||
    state.failures !== previousState.failures
  );
}

/** Syncs after every edit, at launch, on resume and on reconnect, until the returned function is called. */
export function startScheduler(context: SyncContext): () => void {
  const { services, store, timings, enqueueRequest, enqueueTransfer } = context;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let isPassRunning = false;
  let hasChangedDuringPass = false;
  let isTransferring = false;
  let needsPull = true;
  let failureCount = 0;

  function schedulePass(delayMs: number): void {
    clearTimeout(timer);
    if (isPassRunning) hasChangedDuringPass = true;
    else if (!isStopped) timer = setTimeout(() => void runPass(), delayMs);
  }

  async function transferFiles(): Promise<void> {
    if (isTransferring) return;
    isTransferring = true;
    let hasMore = true;
    while (hasMore && !isStopped) {
      hasMore = await enqueueTransfer(async () => (await uploadNext(context)) || downloadNext(context));
      // Without the debounce, because a series of quick uploads would postpone every door.
      if (hasMore) schedulePass(0);
    }
    isTransferring = false;
  }

  async function pullIfNeeded(): Promise<void> {
    if (!needsPull) return;
    // Cleared before the request, so that a resume during it causes another pull.
    needsPull = false;
    try {
      await pullCalendars(context);
    } catch (error) {
      needsPull = true;
      throw error;
    }
  }

  /** Returns false after a transient failure. One calendar's failure does not block the others. */
  async function sendRequests(): Promise<boolean> {
    const { calendars, pendingDeletionIds } = store.getState();
    const tasks = [
      ...pendingDeletionIds.map((id) => () => pushDeletion(context, id)),
      ...Object.keys(calendars).map((id) => () => pushCalendar(context, id)),
      pullIfNeeded,
    ];
    let hasSucceeded = true;
    for (const task of tasks) {
      try {
        await enqueueRequest(task);
      } catch {
        hasSucceeded = false;
        if (store.getState().serverStatus === 'unreachable') break;
      }
    }
    return hasSucceeded;
  }

  async function runPass(): Promise<void> {
    if (!store.getState().isOnline) return;
    isPassRunning = true;
    void transferFiles();
    const hasSucceeded = await sendRequests();
    isPassRunning = false;
    failureCount = hasSucceeded ? 0 : failureCount + 1;
    if (!hasSucceeded)
      schedulePass(timings.retryDelayMs * 2 ** Math.min(failureCount - 1, MAX_BACKOFF_EXPONENT));
    else if (hasChangedDuringPass) schedulePass(timings.debounceMs);
    hasChangedDuringPass = false;
  }

  function resumeSync(): void {
    needsPull = true;
    store.setState({ failures: {} });
    schedulePass(0);
  }

  const unsubscribers = [
    store.subscribe((state, previousState) => {
      if (state.serverStatus !== previousState.serverStatus && state.serverStatus === 'unreachable') {
        // The pull probes the server, so that the banner clears without another edit.
        needsPull = true;
        schedulePass(timings.retryDelayMs);
      } else if (hasNewWork(state, previousState)) schedulePass(timings.debounceMs);
    }),
    services.online.subscribe((isOnline) => {
      const wasOnline = store.getState().isOnline;
      store.setState({ isOnline });
      if (isOnline && !wasOnline) resumeSync();
    }),
    // Leaving the foreground skips the debounce, because the system is about to suspend the app.
    services.foreground.subscribe((isForeground) => (isForeground ? resumeSync() : schedulePass(0))),
  ];

  return () => {
    isStopped = true;
    clearTimeout(timer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}

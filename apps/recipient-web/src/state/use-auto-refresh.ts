import type { PageState } from '@advent/domain/schemas/recipient';
import { useEffect } from 'preact/hooks';
import { findNextLockedDoor } from '../calendar/door-status';
import type { PageStore } from './page-context';
import { getRemainingMs } from './server-clock';

const RETRY_DELAY_MS = 5000;
// setTimeout overflows above 24.8 days, and a start date can be months away.
const MAX_DELAY_MS = 6 * 60 * 60 * 1000;

function getNextChangeInstant(pageState: PageState): string | null {
  if (pageState.access === 'gated') return pageState.pausedUntil;
  if (pageState.access !== 'granted') return null;
  return findNextLockedDoor(pageState)?.unlockAt ?? pageState.purgeAt;
}

/** A preview's state lives only in memory, so a refetch would discard it. */
function isRefreshable(pageState: PageState): boolean {
  return pageState.access === 'gated' || (pageState.access === 'granted' && pageState.viewer === 'recipient');
}

/** Refetches when a countdown reaches zero, on return to the tab and on reconnect. */
export function useAutoRefresh({ pageState, refreshPage }: PageStore): void {
  useEffect(() => {
    if (!isRefreshable(pageState)) return;
    let timer: number | undefined;

    function refreshIfVisible(): void {
      if (!document.hidden) void refreshPage();
    }

    // A successful refresh replaces pageState, and the cleanup then cancels the retry.
    function refreshUntilChanged(): void {
      refreshIfVisible();
      timer = window.setTimeout(refreshUntilChanged, RETRY_DELAY_MS);
    }

    const nextChangeAt = getNextChangeInstant(pageState);
    if (nextChangeAt) {
      timer = window.setTimeout(refreshUntilChanged, Math.min(getRemainingMs(nextChangeAt), MAX_DELAY_MS));
    }
    document.addEventListener('visibilitychange', refreshIfVisible);
    addEventListener('online', refreshIfVisible);
    return () => {
      clearTimeout(timer);
      document.removeEventListener('visibilitychange', refreshIfVisible);
      removeEventListener('online', refreshIfVisible);
    };
  }, [pageState, refreshPage]);
}

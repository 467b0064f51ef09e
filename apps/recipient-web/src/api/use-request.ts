import { REQUEST_TIMEOUT_MS } from '@advent/domain/limits';
import { useContext, useRef, useState } from 'preact/hooks';
import { PageContext } from '../state/page-context';
import { getErrorCode, type RequestErrorCode } from './http-client';

/** Each of these means that the page state on the server differs from the one on screen. */
const STALE_STATE_CODES: RequestErrorCode[] = [
  'ALREADY_KEPT_BY_RECIPIENT',
  'CALENDAR_ENDED',
  'CALENDAR_NOT_FOUND',
  'COUPON_ALREADY_REDEEMED',
  'DOOR_LOCKED',
  'GATE_PAUSED',
  'GATE_REQUIRED',
  'KEEP_NOT_ALLOWED',
  'LINK_EXPIRED',
];

interface RequestProgress {
  isPending: boolean;
  isSlow: boolean;
  errorCode: RequestErrorCode | null;
}

export interface TrackedRequest extends RequestProgress {
  run: (operation: () => Promise<void>) => void;
  /** Runs the most recent operation again. */
  retry: () => void;
}

const IDLE_PROGRESS: RequestProgress = { isPending: false, isSlow: false, errorCode: null };

/** Tracks the progress of the most recent operation passed to `run`. */
export function useRequest(): TrackedRequest {
  const { refreshPage } = useContext(PageContext);
  const [progress, setProgress] = useState(IDLE_PROGRESS);
  const latestOperation = useRef<() => Promise<void>>(undefined);

  async function trackOperation(operation: () => Promise<void>): Promise<void> {
    function reportProgress(changes: Partial<RequestProgress>): void {
      if (latestOperation.current === operation) setProgress({ ...IDLE_PROGRESS, ...changes });
    }

    latestOperation.current = operation;
    reportProgress({ isPending: true });
    const slowTimer = setTimeout(reportProgress, REQUEST_TIMEOUT_MS, { isPending: true, isSlow: true });
    try {
      await operation();
      reportProgress({});
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (STALE_STATE_CODES.includes(errorCode)) await refreshPage();
      reportProgress({ errorCode });
    } finally {
      clearTimeout(slowTimer);
    }
  }

  return {
    ...progress,
    run: (operation) => void trackOperation(operation),
    retry: () => {
      if (latestOperation.current) void trackOperation(latestOperation.current);
    },
  };
}

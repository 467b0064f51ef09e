import type { VNode } from 'preact';
import { getErrorMessage, isRetryable } from '../api/error-messages';
import type { TrackedRequest } from '../api/use-request';
import { Button } from './button';
import styles from './request-status.module.css';
import { Spinner } from './spinner';

interface RequestStatusProps {
  request: TrackedRequest;
  /** Replaces `request.retry`, for a form whose values may have changed since the failure. */
  onRetry?: () => void;
}

/** The slow and failed states of a request; renders nothing otherwise. */
export function RequestStatus({ request, onRetry = request.retry }: RequestStatusProps): VNode | null {
  if (request.isSlow) {
    return (
      <p class={styles.status} role="status">
        <Spinner />
        <span>This is taking longer than usual. Still trying…</span>
      </p>
    );
  }
  if (!request.errorCode) return null;
  return (
    <div class={`${styles.status} ${styles.failure}`} role="alert">
      <span>{getErrorMessage(request.errorCode)}</span>
      {isRetryable(request.errorCode) && (
        <Button variant="text" onClick={onRetry}>
          Try again
        </Button>
      )}
    </div>
  );
}

import { ApiError } from '../api/api-error';
import { getAuthorizationHeaders } from '../api/owner-key';
import type { FileTransfer } from '../services/media';
import type { SyncContext } from './sync-context';

export const MAX_TRANSFER_RETRY_COUNT = 3;

export function waitBeforeRetry({ timings }: SyncContext, retryCount: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, timings.retryDelayMs * 2 ** retryCount));
}

/** Runs a transfer for as long as it makes progress; the request timeout does not apply to files. */
export async function runTransfer<T>(
  { services, timings }: SyncContext,
  path: string,
  start: (transfer: FileTransfer) => Promise<T>,
  onProgress?: (fraction: number) => void,
): Promise<T> {
  const headers = await getAuthorizationHeaders(services);
  const controller = new AbortController();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function reportProgress(fraction: number): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => controller.abort(), timings.stallTimeoutMs);
    onProgress?.(fraction);
  }

  reportProgress(0);
  try {
    const url = `${services.apiUrl}${path}`;
    return await start({ url, headers, signal: controller.signal, onProgress: reportProgress });
  } catch (error) {
    const code = controller.signal.aborted ? 'TIMEOUT' : 'UNREACHABLE';
    throw new ApiError(code, `transfer of ${path} failed: ${String(error)}`);
  } finally {
    clearTimeout(stallTimer);
  }
}

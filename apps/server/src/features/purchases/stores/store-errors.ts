import { ApiError } from '../../../api-error';

/** Shorter than the app's request timeout, so that the app receives STORE_UNAVAILABLE. */
export const STORE_TIMEOUT_MS = 6000;

export function createInvalidPurchaseError(reason: string): ApiError {
  return new ApiError('PURCHASE_INVALID', reason);
}

/** Copies only the cause's message: a client's error object holds the request's credentials. */
export function createStoreUnavailableError(storeName: string, cause: unknown): ApiError {
  const detail = cause instanceof Error ? cause.message : String(cause);
  return new ApiError('STORE_UNAVAILABLE', `${storeName} request failed: ${detail}`);
}

export async function enforceTimeout<Result>(operation: Promise<Result>, timeoutMs: number): Promise<Result> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`no response within ${timeoutMs} ms`));
    }, timeoutMs);
  });
  try {
    return await Promise.race([operation, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

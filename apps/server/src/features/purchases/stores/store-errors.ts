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

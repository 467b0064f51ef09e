import type { ErrorBody, ErrorCode } from '@advent/domain/error-codes';
import { REQUEST_TIMEOUT_MS } from '@advent/domain/limits';

const EXTENDED_TIMEOUT_MS = 60_000;

export type RequestErrorCode = ErrorCode | 'NETWORK_ERROR' | 'TIMEOUT';

class RequestError extends Error {
  constructor(readonly code: RequestErrorCode) {
    super(`request failed with code ${code}`);
  }
}

export function getErrorCode(error: unknown): RequestErrorCode {
  if (error instanceof RequestError) return error.code;
  if (error instanceof DOMException && error.name === 'TimeoutError') return 'TIMEOUT';
  // fetch rejects with a TypeError when the connection fails.
  return error instanceof TypeError ? 'NETWORK_ERROR' : 'INTERNAL_ERROR';
}

type HttpMethod = 'GET' | 'POST' | 'PUT';

/** Sends one attempt, for a request that has a cost when repeated. */
export async function sendRequest<T>(
  method: HttpMethod,
  path: string,
  body?: object,
  timeoutMs = EXTENDED_TIMEOUT_MS,
): Promise<T> {
  const response = await fetch(path, {
    method,
    headers: body ? { 'content-type': 'application/json' } : {},
    body: JSON.stringify(body),
    signal: AbortSignal.timeout(timeoutMs),
  });
  const responseBody: unknown = response.status === 204 ? undefined : await response.json();
  if (!response.ok) throw new RequestError((responseBody as ErrorBody).code);
  return responseBody as T;
}

/** Repeats the request once, with a longer timeout, when the first attempt exceeds `REQUEST_TIMEOUT_MS`. */
export async function sendIdempotentRequest<T>(method: HttpMethod, path: string, body?: object): Promise<T> {
  try {
    return await sendRequest<T>(method, path, body, REQUEST_TIMEOUT_MS);
  } catch (error) {
    if (getErrorCode(error) !== 'TIMEOUT') throw error;
    return sendRequest<T>(method, path, body);
  }
}

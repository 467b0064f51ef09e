import { REQUEST_TIMEOUT_MS } from '@advent/domain/limits';
import type { z } from 'zod';
import type { Services } from '../services/services';
import { ApiError, getErrorCode, parseResponse } from './api-error';
import { getAuthorizationHeaders } from './owner-key';

/** `slow` lasts while a request that timed out is repeated. */
export type ServerStatus = 'reachable' | 'slow' | 'unreachable';

export type ApiServices = Pick<Services, 'apiUrl' | 'fetch' | 'secureStorage' | 'getRandomBytes'>;

export interface ApiRequest<T> {
  method: 'GET' | 'PUT' | 'POST' | 'DELETE';
  path: string;
  body?: object;
  schema: z.ZodType<T>;
}

async function fetchWithTimeout<T>(services: ApiServices, request: ApiRequest<T>): Promise<T> {
  const { method, path, body, schema } = request;
  const headers = await getAuthorizationHeaders(services);
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await services.fetch(`${services.apiUrl}${path}`, {
      method,
      headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
      body: body && JSON.stringify(body),
      signal: controller.signal,
    });
    return parseResponse({ status: response.status, body: await response.text() }, schema);
  } catch (error) {
    if (error instanceof ApiError) throw error;
    const code = controller.signal.aborted ? 'TIMEOUT' : 'UNREACHABLE';
    throw new ApiError(code, `${method} ${path} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

function isConnectionError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'TIMEOUT' || code === 'UNREACHABLE' || code === 'INVALID_RESPONSE';
}

/** Repeats the request once after a timeout; every route is idempotent. */
export async function sendRequest<T>(
  services: ApiServices,
  request: ApiRequest<T>,
  onServerStatus?: (status: ServerStatus) => void,
): Promise<T> {
  try {
    const result = await fetchWithTimeout(services, request).catch((error: unknown) => {
      if (getErrorCode(error) !== 'TIMEOUT') throw error;
      onServerStatus?.('slow');
      return fetchWithTimeout(services, request);
    });
    onServerStatus?.('reachable');
    return result;
  } catch (error) {
    onServerStatus?.(isConnectionError(error) ? 'unreachable' : 'reachable');
    throw error;
  }
}

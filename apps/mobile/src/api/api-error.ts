import { ERROR_STATUS_CODES, type ErrorCode } from '@advent/domain/error-codes';
import { z } from 'zod';

/** The server's codes, and the failures that the app detects itself. */
export type ApiErrorCode =
  | ErrorCode
  | 'OFFLINE'
  | 'UNREACHABLE'
  | 'TIMEOUT'
  | 'INVALID_RESPONSE'
  | 'SWAP_REFUSED'
  | 'MEDIA_FILE_MISSING'
  | 'MEDIA_NOT_DOWNLOADED';

export class ApiError extends Error {
  readonly code: ApiErrorCode;

  constructor(code: ApiErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}

const errorBodySchema = z.object({
  code: z.custom<ErrorCode>((code) => typeof code === 'string' && code in ERROR_STATUS_CODES),
  message: z.string(),
});

const TRANSIENT_CODES: ApiErrorCode[] = [
  'OFFLINE',
  'UNREACHABLE',
  'TIMEOUT',
  'INVALID_RESPONSE',
  'RATE_LIMITED',
  'INTERNAL_ERROR',
  'DATABASE_UNAVAILABLE',
  'SERVER_BUSY',
  'STORAGE_FULL',
  'STORE_UNAVAILABLE',
];

/** Returns null for an error that is not an `ApiError`. */
export function getErrorCode(error: unknown): ApiErrorCode | null {
  return error instanceof ApiError ? error.code : null;
}

/** Returns true when repeating the same request later can succeed. */
export function isTransientCode(code: ApiErrorCode): boolean {
  return TRANSIENT_CODES.includes(code);
}

export function isTransientError(error: unknown): boolean {
  return !(error instanceof ApiError) || isTransientCode(error.code);
}

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/** Returns the validated body, or throws. A proxy's or captive portal's page is `INVALID_RESPONSE`. */
export function parseResponse<T>(response: { status: number; body: string }, schema: z.ZodType<T>): T {
  const json = response.body === '' ? null : parseJson(response.body);
  if (response.status < 300) {
    const result = schema.safeParse(json);
    if (result.success) return result.data;
  }
  const errorBody = errorBodySchema.safeParse(json);
  if (errorBody.success) throw new ApiError(errorBody.data.code, errorBody.data.message);
  throw new ApiError('INVALID_RESPONSE', `response with status ${response.status} does not match its schema`);
}

import { ERROR_STATUS_CODES, type ErrorCode } from '@advent/domain/error-codes';

/** A refusal that reaches the client as `{ code, message }`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
    this.statusCode = ERROR_STATUS_CODES[code];
  }
}

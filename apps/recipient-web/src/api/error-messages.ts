import type { RequestErrorCode } from './http-client';

/** Refusals that repeating the same request cannot change. */
const REFUSAL_MESSAGES: Partial<Record<RequestErrorCode, string>> = {
  ALBUM_EMPTY: 'The album begins when the first door is opened.',
  ALREADY_KEPT_BY_RECIPIENT: 'This calendar has already been kept with a different code.',
  CALENDAR_ENDED: 'This calendar has ended.',
  COUPON_ALREADY_REDEEMED: 'This coupon is already used.',
  DOOR_LOCKED: 'This door isn’t ready yet.',
  GATE_ANSWER_WRONG: 'That’s not quite it. Have another think.',
  GATE_PAUSED: 'Too many wrong answers. Take a short break.',
  INVALID_REQUEST: 'We couldn’t save that. Check what you wrote and send it again.',
  KEEP_CODE_WRONG: 'That code doesn’t match. Check it and try again.',
  KEEP_NOT_ALLOWED: 'This calendar can no longer be kept.',
};

const FAILURE_MESSAGES: Partial<Record<RequestErrorCode, string>> = {
  NETWORK_ERROR: 'We couldn’t connect. Check your connection.',
  PDF_UNAVAILABLE: 'We couldn’t make your PDF just now.',
  RATE_LIMITED: 'That was a lot at once. Wait a moment.',
  SERVER_BUSY: 'We’re very busy right now. Wait a moment.',
  TIMEOUT: 'That took too long. Check your connection.',
};

export function getErrorMessage(code: RequestErrorCode): string {
  return REFUSAL_MESSAGES[code] ?? FAILURE_MESSAGES[code] ?? 'Something went wrong on our side.';
}

export function isRetryable(code: RequestErrorCode): boolean {
  return !(code in REFUSAL_MESSAGES);
}

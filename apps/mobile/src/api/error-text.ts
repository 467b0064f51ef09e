import { type ApiErrorCode, getErrorCode } from './api-error';

const DEFAULT_TEXT = 'Something went wrong. Nothing is lost, so please try again.';
const SERVER_TROUBLE_TEXT = 'We’re having trouble on our side. Your work is saved on this phone.';
const CONNECTION_TEXT = 'We can’t reach the server. Your work is saved on this phone.';

const ERROR_TEXTS: Partial<Record<ApiErrorCode, string>> = {
  OFFLINE: 'You’re offline. Connect to the internet and try again.',
  UNREACHABLE: CONNECTION_TEXT,
  INVALID_RESPONSE: CONNECTION_TEXT,
  TIMEOUT: 'The connection is very slow. Please try again in a moment.',
  INVALID_REQUEST: 'Some of these details couldn’t be saved. Please check them and try again.',
  OWNER_KEY_INVALID: 'We don’t recognise this phone. Enter your recovery code in Settings.',
  RECOVERY_CODE_UNKNOWN: 'We don’t know that recovery code. Check it and try again.',
  CALENDAR_NOT_FOUND: 'We can’t find this calendar. If you have a recovery code, enter it in Settings.',
  CALENDAR_ENDED: 'This calendar has ended or was deleted.',
  CALENDAR_EMPTY: 'Fill at least one door first.',
  CALENDAR_NOT_SENT: 'Send this calendar first.',
  CALENDAR_LIMIT_REACHED: 'You have too many calendars. Delete one to make room.',
  DOOR_ALREADY_OPENED: 'That door has already been opened, so it can’t change any more.',
  SWAP_REFUSED: 'This calendar has changed on another phone, so those doors couldn’t move.',
  SCHEDULE_LOCKED: 'The first door has unlocked, so the dates can’t change any more.',
  DATE_IN_PAST: 'That date has passed. Choose today or a later day.',
  MEDIA_LIMIT_REACHED: 'This calendar has no room for more photos or recordings.',
  MEDIA_FILE_MISSING: 'This photo or recording is no longer on your phone. Please add it again.',
  MEDIA_NOT_DOWNLOADED: 'Some photos or recordings are still on their way to this phone. Try again soon.',
  MEDIA_TYPE_UNSUPPORTED: 'We can’t use this kind of file. Please choose another.',
  MEDIA_UNDECODABLE: 'We couldn’t read this file. Please choose another.',
  BODY_TOO_LARGE: 'This file is too large. Please choose a smaller one.',
  IMAGE_TOO_LARGE: 'This photo is too large. Please choose a smaller one.',
  AUDIO_TOO_LONG: 'A voice note can be up to 60 seconds. Please record it again.',
  PURCHASE_INVALID: 'The store couldn’t confirm this purchase.',
  PURCHASE_PENDING: 'Your payment is waiting for approval.',
  PURCHASE_ALREADY_USED: 'This purchase has already been used for another calendar.',
  NO_CREDIT: 'That earlier purchase has already been used.',
  KEEP_PURCHASE_REQUIRED: 'Choose Keep forever first.',
  ALREADY_KEPT_BY_RECIPIENT: 'They have already kept their copy, so this can’t change.',
  STORE_NOT_CONFIGURED: 'Purchases aren’t available right now. Please try again later.',
  STORE_UNAVAILABLE: 'We can’t reach the store right now. Please try again in a moment.',
  ALBUM_EMPTY: 'The album begins when the first door is opened.',
  LINK_EXPIRED: 'This page has expired. Please open it again.',
  RATE_LIMITED: 'That was a lot at once. Please wait a moment and try again.',
  INTERNAL_ERROR: SERVER_TROUBLE_TEXT,
  DATABASE_UNAVAILABLE: SERVER_TROUBLE_TEXT,
  SERVER_BUSY: SERVER_TROUBLE_TEXT,
  STORAGE_FULL: SERVER_TROUBLE_TEXT,
};

export function getErrorCodeText(code: ApiErrorCode | null): string {
  return (code && ERROR_TEXTS[code]) ?? DEFAULT_TEXT;
}

/** Returns the user's text for any thrown value. */
export function getErrorText(error: unknown): string {
  return getErrorCodeText(getErrorCode(error));
}

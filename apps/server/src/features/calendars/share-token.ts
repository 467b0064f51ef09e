import { randomInt } from 'node:crypto';
import { ApiError } from '../../api-error';
import type { CalendarRow, Database } from '../../database/tables';
import { RESET_GATE_COLUMNS } from '../gate/gate-pause';
import { recordRequestId, updateCalendar } from './calendar-queries';

// No `-` or `_`, because chat apps drop them from the end of a link.
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const TOKEN_LENGTH = 22;
const TOKEN_PATTERN = new RegExp(`^[${ALPHABET}]{${TOKEN_LENGTH}}$`);

export function createShareToken(): string {
  return Array.from({ length: TOKEN_LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
}

export function isShareToken(token: string): boolean {
  return TOKEN_PATTERN.test(token);
}

export async function replaceShareToken(
  transaction: Database,
  calendar: CalendarRow,
  requestId: string,
): Promise<CalendarRow> {
  if (!(await recordRequestId(transaction, calendar.id, requestId))) return calendar;
  if (calendar.sentAt === null) {
    throw new ApiError('CALENDAR_NOT_SENT', 'a draft has no shareToken to replace');
  }
  if (calendar.keepCodeHash !== null) {
    throw new ApiError('ALREADY_KEPT_BY_RECIPIENT', 'shareToken is fixed while the recipient keeps a copy');
  }
  // Wrong answers sent through the old link must not pause the new one.
  return updateCalendar(transaction, calendar.id, { shareToken: createShareToken(), ...RESET_GATE_COLUMNS });
}

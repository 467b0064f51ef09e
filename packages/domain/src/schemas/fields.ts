import { z } from 'zod';
import { MAX_DOOR_COUNT } from '../limits';
import { countCodePoints } from '../text';

// PostgreSQL rejects NUL, and a lone surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

/** Trimmed text of at most `maxLength` code points; may be empty. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => countCodePoints(text) <= maxLength, `must be at most ${maxLength} characters`)
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), 'must not contain NUL or a lone surrogate');
}

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, 'must not be empty');
}

function isKnownTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return /^[A-Za-z]/.test(timeZone);
  } catch {
    return false;
  }
}

const SUPPORTED_YEAR_PATTERN = /^2[01]\d\d-/;
const SUPPORTED_YEAR_MESSAGE = 'must be between the years 2000 and 2199';

export const idSchema = z.uuid('must be a UUID').toLowerCase();
export const instantSchema = z.iso.datetime();
export const plainDateSchema = z.iso
  .date('must be an existing date in the format YYYY-MM-DD')
  .regex(SUPPORTED_YEAR_PATTERN, SUPPORTED_YEAR_MESSAGE);
export const plainTimeSchema = z.iso.time({ precision: -1, error: 'must be a time in the format HH:mm' });
export const localDateTimeSchema = z.iso
  .datetime({ local: true, precision: -1, error: 'must be an existing date-time' })
  .length(16, 'must have the format YYYY-MM-DDTHH:mm')
  .regex(SUPPORTED_YEAR_PATTERN, SUPPORTED_YEAR_MESSAGE);
export const timeZoneSchema = z.string().max(64).refine(isKnownTimeZone, 'must be an IANA time zone');
export const ownerKeySchema = z
  .string()
  .regex(/^[0-9a-fA-F]{32}$/, 'must be 32 hexadecimal characters')
  .toLowerCase();
/** Chosen by the client, and repeated in each retry of one request. */
export const requestIdSchema = createRequiredTextSchema(100);

const DOOR_INDEX_MESSAGE = `must be between 1 and ${MAX_DOOR_COUNT}`;
export const doorIndexSchema = z.int().min(1, DOOR_INDEX_MESSAGE).max(MAX_DOOR_COUNT, DOOR_INDEX_MESSAGE);

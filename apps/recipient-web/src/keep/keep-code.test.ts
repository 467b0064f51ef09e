import { keepCodeRequestSchema } from '@advent/domain/schemas/retention';
import { expect, test } from 'vitest';
import { formatKeepCode, generateKeepCode, isKeepCode, normalizeKeepCode } from './keep-code';

test('generates a code that the server’s schema accepts', () => {
  expect(keepCodeRequestSchema.safeParse({ keepCode: generateKeepCode() }).success).toBe(true);
});

test('formats a code in groups of four', () => {
  expect(formatKeepCode('0123456789ABCDEFGHJK')).toBe('0123-4567-89AB-CDEF-GHJK');
});

test('normalizes case, separators and look-alike letters', () => {
  expect(normalizeKeepCode(' oi23 4567-89ab-cdef-ghjl ')).toBe('0123456789ABCDEFGHJ1');
});

test('rejects a code of 19 characters', () => {
  expect(isKeepCode('0123456789ABCDEFGHJ')).toBe(false);
});

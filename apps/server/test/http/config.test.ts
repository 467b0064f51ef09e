import { expect, test } from 'vitest';
import { readConfig } from '../../src/config';

test('defaults to SQLite on loopback, and treats an empty variable as unset', () => {
  expect(readConfig({ PORT: '', DATABASE_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    databaseUrl: undefined,
  });
});

test.each([
  ['PORT', 'http'],
  ['DATABASE_URL', 'mysql://localhost/advent'],
  ['PUBLIC_ORIGIN', 'advent.example'],
  ['RATE_LIMIT_PER_CLIENT', '0'],
])('refuses %s=%s and names the variable', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(name);
});

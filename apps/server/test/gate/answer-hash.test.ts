import { scrypt } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { hashAnswer } from '../../src/features/gate/answer-hash';

vi.mock('node:crypto', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, scrypt: vi.fn(original.scrypt) };
});

test('salts each hash', async () => {
  expect(await hashAnswer('Paris')).not.toBe(await hashAnswer('Paris'));
});

test('starts 2 of 6 concurrent hashes at once', async () => {
  vi.mocked(scrypt).mockClear();

  const hashPromises = Array.from({ length: 6 }, () => hashAnswer('Paris'));

  expect(scrypt).toHaveBeenCalledTimes(2);
  await Promise.all(hashPromises);
});

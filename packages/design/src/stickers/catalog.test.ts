import { expect, test } from 'vitest';
import { STICKERS } from './catalog';

test('offers at least 20 stickers with distinct labels', () => {
  const labels = new Set(STICKERS.map((sticker) => sticker.label));

  expect(labels.size).toBe(STICKERS.length);
  expect(labels.size).toBeGreaterThanOrEqual(20);
});

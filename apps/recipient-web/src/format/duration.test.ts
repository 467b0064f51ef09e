import { expect, test } from 'vitest';
import { formatCompactDuration, formatPlaybackTime } from './duration';

test.each([
  [0, '0m 0s'],
  [1, '0m 1s'],
  [59_001, '1m 0s'],
  [18_720_000, '5h 12m'],
  [86_400_000, '1d 0h'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatCompactDuration(durationMs)).toBe(expected);
});

test.each([
  [7.9, '0:07'],
  [60, '1:00'],
])('formats a playback position of %d s as %s', (seconds, expected) => {
  expect(formatPlaybackTime(seconds)).toBe(expected);
});

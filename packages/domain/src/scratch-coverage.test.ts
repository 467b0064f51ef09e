import { expect, test } from 'vitest';
import { createSamplePoints, isRevealThresholdPassed, removeScratchedPoints } from './scratch-coverage';

// The brush is 48 pixels wide, so one full row clears a sixth of this card.
const CARD_SIZE = { width: 288, height: 288 };

function scratchRows(rowCentersInPixels: number[]) {
  const rows = rowCentersInPixels.map((y) => ({ start: { x: 0, y: y / 288 }, end: { x: 1, y: y / 288 } }));
  return rows.reduce((points, row) => removeScratchedPoints(points, row, CARD_SIZE), createSamplePoints());
}

test('a card stays covered at 58%', () => {
  expect(isRevealThresholdPassed(scratchRows([24, 72, 120, 144]))).toBe(false);
});

test('a card is revealed at 62.5%', () => {
  expect(isRevealThresholdPassed(scratchRows([24, 72, 120, 156]))).toBe(true);
});

test('an area counts once, however often it is scratched', () => {
  expect(isRevealThresholdPassed(scratchRows([24, 24, 24, 24, 24, 24]))).toBe(false);
});

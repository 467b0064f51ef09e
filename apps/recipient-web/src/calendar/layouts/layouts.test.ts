import { CALENDAR_LENGTHS } from '@advent/domain/options';
import { describe, expect, test } from 'vitest';
import { computeGridOrder } from './grid-order';
import { computeTreeSlots } from './tree-slots';

describe.each(CALENDAR_LENGTHS)('%i doors', (length) => {
  const expectedIndexes = Array.from({ length }, (_, index) => index + 1);

  test('the grid has each door once', () => {
    expect(computeGridOrder(length, 42).toSorted((first, second) => first - second)).toEqual(expectedIndexes);
  });

  test('the grid order is the same for the same seed', () => {
    expect(computeGridOrder(length, 42)).toEqual(computeGridOrder(length, 42));
  });

  test('the grid order differs between seeds', () => {
    expect(computeGridOrder(length, 42)).not.toEqual(computeGridOrder(length, 43));
  });

  test('the tree has one slot for each door, in door order', () => {
    expect(computeTreeSlots(length, 42).map((slot) => slot.doorIndex)).toEqual(expectedIndexes);
  });

  test('the last door is at the top of the tree', () => {
    expect(computeTreeSlots(length, 42).at(-1)).toMatchObject({ x: 195, y: 112 });
  });
});

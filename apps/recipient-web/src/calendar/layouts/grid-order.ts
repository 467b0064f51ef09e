import type { CalendarLength } from '@advent/domain/options';
import { listDoorIndexes, shuffleItems } from './shuffle';

/**
 * The doors that span several cells, as [doorIndex, position] in ascending position. The last door
 * takes 4 cells and a week's last door takes 2, which fills 28 or 36 cells without a gap.
 */
const SPANNING_DOORS: Record<CalendarLength, [number, number][]> = {
  24: [
    [7, 5],
    [24, 9],
  ],
  30: [
    [7, 5],
    [30, 9],
    [14, 15],
    [21, 21],
  ],
};

export type GridDoorSize = 'single' | 'wide' | 'large';

export function getGridDoorSize(length: CalendarLength, doorIndex: number): GridDoorSize {
  if (doorIndex === length) return 'large';
  return SPANNING_DOORS[length].some(([index]) => index === doorIndex) ? 'wide' : 'single';
}

/** Door indexes in visual order. */
export function computeGridOrder(length: CalendarLength, seed: number): number[] {
  const singleDoors = listDoorIndexes(length).filter((index) => getGridDoorSize(length, index) === 'single');
  const order = shuffleItems(singleDoors, seed);
  for (const [doorIndex, position] of SPANNING_DOORS[length]) order.splice(position, 0, doorIndex);
  return order;
}

import { getCyclicItem } from '@advent/design/cyclic-item';
import type { CalendarLength, DoorShape } from '@advent/domain/options';
import { listDoorIndexes, shuffleItems } from './shuffle';

/** A door's center and scale in the tree artwork's coordinates, which are 390 wide. */
export interface TreeSlot {
  doorIndex: number;
  x: number;
  y: number;
  scale: number;
  defaultShape: DoorShape;
}

const CENTER_X = 195;
const HANGING_SHAPES: DoorShape[] = ['bauble', 'pouch', 'bauble', 'bauble', 'pouch'];

/** Doors in each row, from the top. */
const ROW_SIZES: Record<CalendarLength, { hanging: number[]; ground: number[] }> = {
  24: { hanging: [1, 2, 3, 4, 5, 5], ground: [4] },
  30: { hanging: [1, 2, 3, 4, 5, 6], ground: [5, 4] },
};

function createRow(
  size: number,
  y: number,
  spacing: number,
  scale: number,
): Pick<TreeSlot, 'x' | 'y' | 'scale'>[] {
  return Array.from({ length: size }, (_, column) => ({
    x: CENTER_X + (column - (size - 1) / 2) * spacing,
    y,
    scale,
  }));
}

/** The last door is the large one at the top; the others are shuffled by `seed`. */
export function computeTreeSlots(length: CalendarLength, seed: number): TreeSlot[] {
  const { hanging, ground } = ROW_SIZES[length];
  const hangingSlots = hanging
    .flatMap((size, row) =>
      createRow(size, 112 + row * 73, size === 6 ? 58 : 57 + row * 1.4, row === 0 ? 1.2 : 1),
    )
    .map((slot, position) => ({ ...slot, defaultShape: getCyclicItem(HANGING_SHAPES, position) }));
  const groundSlots = ground
    .flatMap((size, row) => createRow(size, 569 + row * 76, size === 5 ? 73 : 84, size === 5 ? 1.12 : 1.22))
    .map((slot) => ({ ...slot, defaultShape: 'gift' as const }));
  const order = [length, ...shuffleItems(listDoorIndexes(length - 1), seed)];
  return [...hangingSlots, ...groundSlots]
    .map((slot, position) => ({ ...slot, doorIndex: getCyclicItem(order, position) }))
    .sort((first, second) => first.doorIndex - second.doorIndex);
}

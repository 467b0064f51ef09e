import { createRandom } from '@advent/design/random';

/** Returns `items` in a random order that is the same for the same `seed`. */
export function shuffleItems<T>(items: readonly T[], seed: number): T[] {
  const random = createRandom(seed);
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

export function listDoorIndexes(doorCount: number): number[] {
  return Array.from({ length: doorCount }, (_, index) => index + 1);
}

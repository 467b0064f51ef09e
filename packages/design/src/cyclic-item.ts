/** Returns `items[index]`, wrapping around at the end of the list. */
export function getCyclicItem<T>(items: readonly T[], index: number): T {
  const item = items[index % items.length];
  if (item === undefined) throw new RangeError(`no item at index ${index} of ${items.length} items`);
  return item;
}

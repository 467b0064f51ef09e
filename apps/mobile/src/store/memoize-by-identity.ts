/** Selectors run on every store update, and the store's objects are immutable. */
export function memoizeByIdentity<Input extends object, Result>(
  compute: (input: Input) => Result,
): (input: Input) => Result {
  const cache = new WeakMap<Input, { result: Result }>();
  return (input) => {
    const entry = cache.get(input) ?? { result: compute(input) };
    cache.set(input, entry);
    return entry.result;
  };
}

const MODULUS = 2147483647;
const MULTIPLIER = 16807;

/** Returns a Park–Miller generator of numbers in (0, 1), so that artwork is identical on every render. */
export function createRandom(seed: number): () => number {
  // Small seeds yield first values near 0 unless they are scaled.
  let state = (((Math.abs(seed) % MODULUS) * 7919) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

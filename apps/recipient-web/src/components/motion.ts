export function prefersReducedMotion(): boolean {
  return matchMedia('(prefers-reduced-motion: reduce)').matches;
}

/** Calls `onFinish` once a CSS animation of `durationMs` has ended, or at once under reduced motion. */
export function waitForAnimation(durationMs: number, onFinish: () => void): void {
  setTimeout(onFinish, prefersReducedMotion() ? 0 : durationMs);
}

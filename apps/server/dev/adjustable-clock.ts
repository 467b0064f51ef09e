import type { Clock } from '../src/clock';

export interface AdjustableClock extends Clock {
  /** Takes an ISO 8601 instant. */
  setTime(instant: string): void;
  advanceTime(durationMs: number): void;
}

/** Runs at the speed of `baseClock`, with an adjustable offset. */
export function createAdjustableClock(baseClock: Clock): AdjustableClock {
  let offsetMs = 0;
  return {
    getTime: () => baseClock.getTime() + offsetMs,
    setTime(instant) {
      offsetMs = Date.parse(instant) - baseClock.getTime();
    },
    advanceTime(durationMs) {
      offsetMs += durationMs;
    },
  };
}

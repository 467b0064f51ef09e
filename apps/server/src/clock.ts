export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface Clock {
  /** Returns epoch milliseconds. */
  getTime(): number;
}

export const systemClock: Clock = { getTime: () => Date.now() };

export function formatInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function formatOptionalInstant(epochMs: number | null): string | null {
  return epochMs === null ? null : formatInstant(epochMs);
}

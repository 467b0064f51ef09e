import type { CalendarRow } from '../../database/tables';

export const RESET_GATE_COLUMNS = { gateAttemptCount: 0, gatePausedUntil: null };

export function getActivePauseEnd({ gatePausedUntil }: CalendarRow, now: number): number | null {
  return gatePausedUntil !== null && gatePausedUntil > now ? gatePausedUntil : null;
}

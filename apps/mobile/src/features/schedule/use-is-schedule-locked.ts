import { useServices } from '../../services/use-services';
import type { CalendarSummary } from '../../store/selectors';

/** A sent calendar's dates and length lock when its first door unlocks. A draft never locks. */
export function useIsScheduleLocked({ status, server }: CalendarSummary): boolean {
  const { clock } = useServices();
  const firstUnlockAt = server?.doors[0]?.unlockAt;
  return status !== 'draft' && firstUnlockAt !== undefined && Date.parse(firstUnlockAt) <= clock.now();
}

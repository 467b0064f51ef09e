import { useStore } from 'zustand';
import { useRuntime } from '../../runtime-context';
import { useToday } from '../../store/hooks';
import { describeLatestEvent } from './entry-text';

export function useUnreadCount(calendarId: string): number {
  return useStore(useRuntime().eventStore, ({ unreadCounts }) => unreadCounts[calendarId] ?? 0);
}

/** Returns text such as "opened door 7 today", or null before the first event. */
export function useLastActivity(calendarId: string): string | null {
  const { eventStore, services } = useRuntime();
  const today = useToday();
  const latestEvent = useStore(eventStore, ({ latestEvents }) => latestEvents[calendarId]);
  return latestEvent ? describeLatestEvent(latestEvent, today, services.clock.getTimeZone()) : null;
}

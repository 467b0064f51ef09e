import type { Activity } from '@advent/domain/schemas/activity';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useRuntime } from '../../runtime-context';
import { omitKeys } from '../../store/app-store';
import { useUnreadCount } from './use-activity-summary';

// New events invalidate the query; the interval advances `serverNow` for the countdown.
const REFETCH_INTERVAL_MS = 60_000;

/** Loads the timeline, and marks the calendar's events as read while the screen is focused. */
export function useActivity(calendarId: string): UseQueryResult<Activity> {
  const { api, eventStore, queryClient, sync } = useRuntime();
  const isFocused = useIsFocused();
  const hasUnreadEvents = useUnreadCount(calendarId) > 0;
  const query = useQuery({
    queryKey: ['activity', calendarId],
    queryFn: async () => {
      // The door progress and the keep state come from the calendar.
      const [activity] = await Promise.all([api.getActivity(calendarId), sync.refresh()]);
      return activity;
    },
    refetchInterval: isFocused && REFETCH_INTERVAL_MS,
  });

  // An event that is polled after the screen closes would count as unread although it was shown.
  useEffect(() => {
    if (isFocused) void queryClient.invalidateQueries({ queryKey: ['events'] });
  }, [isFocused, queryClient]);

  const shouldMarkRead = isFocused && hasUnreadEvents && query.isSuccess;
  useEffect(() => {
    if (!shouldMarkRead) return;
    eventStore.setState(({ unreadCounts }) => ({ unreadCounts: omitKeys(unreadCounts, [calendarId]) }));
  }, [shouldMarkRead, eventStore, calendarId]);

  return query;
}

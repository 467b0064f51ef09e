import { focusManager, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useRuntime } from '../../runtime-context';
import { useAppState, usePreferences } from '../../store/hooks';
import { pollEvents } from './poll-events';
import { getSentCalendars, scheduleReminders } from './schedule-reminders';
import { useNotificationPermission } from './use-notification-permission';

const POLL_INTERVAL_MS = 20_000;

/** The query also runs on reconnect, and its interval pauses in the background. */
function useEventPolling(hasSentCalendar: boolean): void {
  const runtime = useRuntime();
  useQuery({
    queryKey: ['events', hasSentCalendar],
    queryFn: () => pollEvents(runtime).then(() => null),
    refetchInterval: hasSentCalendar && POLL_INTERVAL_MS,
    refetchOnWindowFocus: false,
  });
  // A refetch would join a poll from before the suspension, and miss the events since then.
  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        // The next interval repeats a failed poll.
        if (isFocused) pollEvents(runtime).catch(() => undefined);
      }),
    [runtime],
  );
}

function useReminders(isEnabled: boolean): void {
  const runtime = useRuntime();
  const reminderInputs = useAppState((state) =>
    getSentCalendars(state).map(({ title, recipientName, purgeAt, doors }) => ({
      title,
      recipientName,
      purgeAt,
      emptyDoors: doors.filter((door) => door.content === null),
    })),
  );
  useEffect(() => {
    void scheduleReminders(runtime);
  }, [runtime, isEnabled, reminderInputs]);
}

function useNotificationTaps(): void {
  const { notifications } = useRuntime().services;
  useEffect(
    () =>
      notifications.subscribeToTaps((calendarId) => {
        if (calendarId) router.navigate(`/calendars/${calendarId}/activity`);
        else router.dismissTo('/');
      }),
    [notifications],
  );
}

/** Call once, in the component that renders the root navigator. */
export function useNotifications(): void {
  const { backgroundTask } = useRuntime().services;
  const { notificationsEnabled, hasRequestedNotifications } = usePreferences();
  const { permission, requestPermission } = useNotificationPermission();
  const hasSentCalendar = useAppState((state) => getSentCalendars(state).length > 0);
  const needsAlerts = notificationsEnabled && hasSentCalendar;
  const canAlert = needsAlerts && permission === 'granted';
  const shouldRequestPermission = needsAlerts && permission === 'undetermined' && !hasRequestedNotifications;

  useEventPolling(hasSentCalendar);
  useReminders(canAlert);
  useNotificationTaps();

  useEffect(() => {
    if (shouldRequestPermission) void requestPermission();
  }, [shouldRequestPermission, requestPermission]);

  useEffect(() => {
    if (permission) void backgroundTask.setEnabled(canAlert);
  }, [backgroundTask, permission, canAlert]);
}

import { router } from 'expo-router';

/** Replaces the current door, so that Back always returns to the Calendar Editor. */
export function navigateToDoor(calendarId: string, doorIndex: number): void {
  router.replace(`/calendars/${calendarId}/doors/${doorIndex}`);
}

import { getDateInZone } from '@advent/domain/plain-date';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import type { ServerStatus } from '../api/send-request';
import type { Actions } from '../runtime';
import { useRuntime } from '../runtime-context';
import type { AppState } from './app-store';
import type { LocalDoor, LocalMedia } from './local-calendar';
import type { Preferences } from './preferences';
import {
  type CalendarSummary,
  type DoorSummary,
  getCalendarSyncState,
  getDoorSyncState,
  summarizeCalendar,
  summarizeDoors,
  type SyncState,
} from './selectors';

/** Re-renders only when the selected value changes deeply. Unchanged parts keep their identity. */
export function useAppState<T>(select: (state: AppState) => T): T {
  const previousValue = useRef<T>(undefined);
  return useStore(useRuntime().store, (state) => {
    previousValue.current = replaceEqualDeep(previousValue.current, select(state));
    return previousValue.current;
  });
}

export function useActions(): Actions {
  return useRuntime().actions;
}

/** Newest first. */
export function useCalendars(): CalendarSummary[] {
  return useAppState(({ calendars }) =>
    Object.values(calendars)
      .map(summarizeCalendar)
      .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
  );
}

export function useCalendar(calendarId: string): CalendarSummary | undefined {
  return useAppState(({ calendars }) => calendars[calendarId] && summarizeCalendar(calendars[calendarId]));
}

export function useDoorSummaries(calendarId: string): DoorSummary[] {
  return useAppState(({ calendars }) => (calendars[calendarId] ? summarizeDoors(calendars[calendarId]) : []));
}

/** Changes on every keystroke, so only the door's form should use it. */
export function useDoor(calendarId: string, doorIndex: number): LocalDoor | undefined {
  return useStore(useRuntime().store, ({ calendars }) => calendars[calendarId]?.doors[doorIndex - 1]);
}

/** Defers the sync of a sent calendar's door until the creator leaves the calling component. */
export function useDoorEditing(calendarId: string, doorIndex: number): void {
  const { actions, services } = useRuntime();
  useEffect(() => {
    const endDoorEditing = actions.beginDoorEditing(calendarId, doorIndex);
    // Android unmounts every screen when it destroys the activity of an app in the background.
    let isInterrupted = false;
    const unsubscribe = services.foreground.subscribe((isForeground) => {
      isInterrupted = !isForeground;
    });
    return () => {
      unsubscribe();
      endDoorEditing({ isInterrupted });
    };
  }, [actions, services, calendarId, doorIndex]);
}

export function useDoorSyncState(calendarId: string, doorIndex: number): SyncState {
  return useAppState((state) => getDoorSyncState(state, calendarId, doorIndex));
}

export function useCalendarSyncState(calendarId: string): SyncState {
  return useAppState((state) => getCalendarSyncState(state, calendarId));
}

/** Both URIs are local. They are null until media from another phone has been downloaded. */
export function useMedia(
  calendarId: string,
  mediaId: string | null | undefined,
): (LocalMedia & { uri: string | null; thumbnailUri: string | null }) | undefined {
  const { mediaFiles } = useRuntime().services;
  return useAppState(({ calendars }) => {
    const media = mediaId ? calendars[calendarId]?.media[mediaId] : undefined;
    if (!media) return undefined;
    return {
      ...media,
      uri: media.fileName && mediaFiles.getUri(media.fileName),
      thumbnailUri: media.thumbnailFileName && mediaFiles.getUri(media.thumbnailFileName),
    };
  });
}

export function useConnection(): ServerStatus | 'offline' {
  return useAppState(({ isOnline, serverStatus }) => (isOnline ? serverStatus : 'offline'));
}

export function usePreferences(): Preferences {
  return useAppState(({ preferences }) => preferences);
}

/** Returns the plain date in `timeZone`, by default the phone's. */
export function useToday(timeZone?: string): string {
  const { clock } = useRuntime().services;
  return getDateInZone(clock.now(), timeZone ?? clock.getTimeZone());
}

import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { useCalendar } from '../store/hooks';
import type { CalendarSummary } from '../store/selectors';
import { MissingCalendar } from './missing-calendar';

export interface CalendarProps {
  calendar: CalendarSummary;
}

/** Returns a route component that resolves the `calendarId` parameter before rendering `Content`. */
export function createCalendarRoute(Content: ComponentType<CalendarProps>): ComponentType {
  return function CalendarRoute(): ReactElement {
    const { calendarId } = useLocalSearchParams<{ calendarId: string }>();
    const calendar = useCalendar(calendarId);
    return calendar ? <Content key={calendarId} calendar={calendar} /> : <MissingCalendar />;
  };
}

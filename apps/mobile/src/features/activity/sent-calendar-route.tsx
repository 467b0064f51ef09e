import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import { Redirect } from 'expo-router';
import type { ComponentType } from 'react';
import { createCalendarRoute } from '../../components/calendar-route';

/** Returns a route that passes the server's copy of a sent calendar to `Content`. A draft opens the Editor. */
export function createSentCalendarRoute(
  Content: ComponentType<{ calendar: CreatorCalendar }>,
): ComponentType {
  return createCalendarRoute(({ calendar: { id, server } }) =>
    server?.sentAt ? <Content calendar={server} /> : <Redirect href={`/calendars/${id}`} />,
  );
}

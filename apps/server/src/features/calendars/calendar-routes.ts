import {
  calendarListSchema,
  calendarSettingsSchema,
  coverRequestSchema,
  creatorCalendarSchema,
  expiringLinkSchema,
  viewLinkRequestSchema,
} from '@advent/domain/schemas/calendar';
import { requestIdSchema } from '@advent/domain/schemas/fields';
import { z } from 'zod';
import type { App, AppContext } from '../../app-context';
import { formatInstant } from '../../clock';
import { calendarParamsSchema } from '../../http/params';
import { createViewLink } from '../recipient/view-link';
import { listOwnerCalendars } from './calendar-queries';
import { loadCreatorCalendar } from './creator-calendar';
import { editCalendar } from './edit-calendar';
import { getOwnedCalendar, getOwnerId, isAvailableToCreator, OWNER_SECURITY } from './owner-access';
import { setCover } from './set-cover';
import { replaceShareToken } from './share-token';
import { upsertCalendar } from './upsert-calendar';

/** The schema parts of a creator route that answers with the calendar. */
export const CALENDAR_ROUTE_SCHEMA = {
  security: OWNER_SECURITY,
  params: calendarParamsSchema,
  response: { 200: creatorCalendarSchema },
};

export function registerCalendarRoutes(app: App, context: AppContext): void {
  const { database, clock } = context;

  app.get(
    '/api/calendars',
    {
      schema: {
        operationId: 'listCalendars',
        security: OWNER_SECURITY,
        response: { 200: calendarListSchema },
      },
    },
    async (request) => {
      const now = clock.getTime();
      const rows = await listOwnerCalendars(database, getOwnerId(request));
      const calendars = [];
      for (const row of rows) {
        if (isAvailableToCreator(row, now)) calendars.push(await loadCreatorCalendar(database, row, now));
      }
      return { serverNow: formatInstant(now), calendars };
    },
  );

  app.get(
    '/api/calendars/:calendarId',
    { schema: { ...CALENDAR_ROUTE_SCHEMA, operationId: 'getCalendar' } },
    async (request) =>
      loadCreatorCalendar(database, await getOwnedCalendar(context, request), clock.getTime()),
  );

  app.put(
    '/api/calendars/:calendarId',
    { schema: { ...CALENDAR_ROUTE_SCHEMA, operationId: 'upsertCalendar', body: calendarSettingsSchema } },
    (request) =>
      upsertCalendar(context, {
        calendarId: request.params.calendarId,
        ownerId: getOwnerId(request),
        settings: request.body,
      }),
  );

  app.put(
    '/api/calendars/:calendarId/cover',
    { schema: { ...CALENDAR_ROUTE_SCHEMA, operationId: 'setCover', body: coverRequestSchema } },
    (request) =>
      editCalendar(context, request, (transaction, calendar, now) =>
        setCover(transaction, calendar.id, request.body.mediaId, now),
      ),
  );

  app.post(
    '/api/calendars/:calendarId/share-token',
    {
      schema: {
        ...CALENDAR_ROUTE_SCHEMA,
        operationId: 'replaceShareToken',
        body: z.object({ requestId: requestIdSchema }),
      },
    },
    (request) =>
      editCalendar(context, request, (transaction, calendar) =>
        replaceShareToken(transaction, calendar, request.body.requestId),
      ),
  );

  app.post(
    '/api/calendars/:calendarId/view-links',
    {
      schema: {
        ...CALENDAR_ROUTE_SCHEMA,
        operationId: 'createViewLink',
        body: viewLinkRequestSchema,
        response: { 200: expiringLinkSchema },
      },
    },
    async (request) => {
      const calendar = await getOwnedCalendar(context, request);
      return createViewLink(context, calendar.id, request.body.view);
    },
  );
}

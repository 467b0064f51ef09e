import { activitySchema, eventPageSchema } from '@advent/domain/schemas/activity';
import { z } from 'zod';
import type { App, AppContext } from '../../app-context';
import { formatInstant } from '../../clock';
import { calendarParamsSchema } from '../../http/params';
import { getOwnedCalendar, getOwnerId, OWNER_SECURITY } from '../calendars/owner-access';
import { listDoors } from '../doors/door-queries';
import { listActivityEntries } from './activity-entries';
import { listEvents } from './event-queries';

const EVENT_PAGE_SIZE = 100;

const eventQuerySchema = z.object({ afterCursor: z.coerce.number().pipe(z.int32().min(0)).default(0) });

export function registerEventRoutes(app: App, context: AppContext): void {
  const { database, clock } = context;

  app.get(
    '/api/calendars/:calendarId/activity',
    {
      schema: {
        operationId: 'getActivity',
        security: OWNER_SECURITY,
        params: calendarParamsSchema,
        response: { 200: activitySchema },
      },
    },
    async (request) => {
      const calendar = await getOwnedCalendar(context, request);
      const doors = await listDoors(database, calendar.id);
      return { serverNow: formatInstant(clock.getTime()), entries: listActivityEntries(doors) };
    },
  );

  app.get(
    '/api/events',
    {
      schema: {
        operationId: 'listEvents',
        security: OWNER_SECURITY,
        querystring: eventQuerySchema,
        response: { 200: eventPageSchema },
      },
    },
    async (request) => {
      const { afterCursor } = request.query;
      const candidates = await listEvents(database, {
        ownerId: getOwnerId(request),
        afterCursor,
        limit: EVENT_PAGE_SIZE + 1,
        now: clock.getTime(),
      });
      const events = candidates.slice(0, EVENT_PAGE_SIZE);
      return {
        events,
        nextCursor: events.at(-1)?.cursor ?? afterCursor,
        hasMore: candidates.length > events.length,
      };
    },
  );
}

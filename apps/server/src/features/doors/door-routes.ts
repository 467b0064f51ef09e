import { doorContentSchema, swapDoorsRequestSchema } from '@advent/domain/schemas/door';
import type { App, AppContext } from '../../app-context';
import { calendarDoorParamsSchema } from '../../http/params';
import { CALENDAR_ROUTE_SCHEMA } from '../calendars/calendar-routes';
import { editCalendar } from '../calendars/edit-calendar';
import { setDoorContent, swapDoors } from './edit-doors';

const DOOR_ROUTE_SCHEMA = { ...CALENDAR_ROUTE_SCHEMA, params: calendarDoorParamsSchema };

export function registerDoorRoutes(app: App, context: AppContext): void {
  app.put(
    '/api/calendars/:calendarId/doors/:doorIndex',
    { schema: { ...DOOR_ROUTE_SCHEMA, operationId: 'upsertDoor', body: doorContentSchema } },
    (request) =>
      editCalendar(context, request, (transaction, calendar, now) =>
        setDoorContent(transaction, calendar, {
          doorIndex: request.params.doorIndex,
          content: request.body,
          now,
        }),
      ),
  );

  app.delete(
    '/api/calendars/:calendarId/doors/:doorIndex',
    { schema: { ...DOOR_ROUTE_SCHEMA, operationId: 'clearDoor' } },
    (request) =>
      editCalendar(context, request, (transaction, calendar, now) =>
        setDoorContent(transaction, calendar, { doorIndex: request.params.doorIndex, content: null, now }),
      ),
  );

  app.post(
    '/api/calendars/:calendarId/door-swaps',
    { schema: { ...CALENDAR_ROUTE_SCHEMA, operationId: 'swapDoors', body: swapDoorsRequestSchema } },
    (request) =>
      editCalendar(context, request, (transaction, calendar) =>
        swapDoors(transaction, calendar, request.body),
      ),
  );
}

import { recipientResponseSchema } from '@advent/domain/schemas/recipient';
import {
  keepCodeRequestSchema,
  keptCopyLinkSchema,
  recipientKeepRequestSchema,
} from '@advent/domain/schemas/retention';
import { z } from 'zod';
import type { App, AppContext } from '../../app-context';
import { calendarParamsSchema, sharedParamsSchema } from '../../http/params';
import { CALENDAR_ROUTE_SCHEMA } from '../calendars/calendar-routes';
import { editCalendar } from '../calendars/edit-calendar';
import { getOwnerId, OWNER_SECURITY } from '../calendars/owner-access';
import { setGateCookie } from '../gate/gate-cookie';
import { getRecipientAccess } from '../recipient/recipient-access';
import { loadRecipientCalendar } from '../recipient/recipient-calendar';
import { deleteCalendar } from './creator-deletion';
import {
  deleteRecipientCopy,
  getKeptCalendar,
  keepRecipientCopy,
  setRecipientKeepAllowed,
} from './recipient-keep';

const KEEP_CODE_ROUTE_SCHEMA = { params: sharedParamsSchema, body: keepCodeRequestSchema };

function registerCreatorRoutes(app: App, context: AppContext): void {
  app.put(
    '/api/calendars/:calendarId/recipient-keep',
    {
      schema: {
        ...CALENDAR_ROUTE_SCHEMA,
        operationId: 'setRecipientKeepAllowed',
        body: recipientKeepRequestSchema,
      },
    },
    (request) =>
      editCalendar(context, request, (transaction, calendar) =>
        setRecipientKeepAllowed(transaction, calendar, request.body.allowed),
      ),
  );

  app.delete(
    '/api/calendars/:calendarId',
    {
      schema: {
        operationId: 'deleteCalendar',
        security: OWNER_SECURITY,
        params: calendarParamsSchema,
        querystring: z.object({ leaveRecipientTime: z.enum(['true', 'false']).optional() }),
      },
    },
    async (request, reply) => {
      await deleteCalendar(context, {
        calendarId: request.params.calendarId,
        ownerId: getOwnerId(request),
        leaveRecipientTime: request.query.leaveRecipientTime === 'true',
      });
      return reply.code(204).send();
    },
  );
}

function registerKeptCopyRoutes(app: App, context: AppContext): void {
  app.post(
    '/api/shared/:shareToken/keep',
    {
      schema: {
        ...KEEP_CODE_ROUTE_SCHEMA,
        operationId: 'keepRecipientCopy',
        response: { 200: recipientResponseSchema },
      },
    },
    async (request) => {
      const access = await getRecipientAccess(context, request);
      const calendar = await keepRecipientCopy(context, access, request.body.keepCode);
      return loadRecipientCalendar(context.database, { ...access, calendar });
    },
  );

  // The keep code replaces the gate on the next two routes.
  app.post(
    '/api/shared/:shareToken/keep-deletion',
    { schema: { ...KEEP_CODE_ROUTE_SCHEMA, operationId: 'deleteRecipientCopy' } },
    async ({ params, body }, reply) => {
      await deleteRecipientCopy(context, params.shareToken, body.keepCode);
      return reply.code(204).send();
    },
  );

  app.post(
    '/api/kept-copies/access',
    {
      schema: {
        operationId: 'accessKeptCopy',
        body: keepCodeRequestSchema,
        response: { 200: keptCopyLinkSchema },
      },
    },
    async (request, reply) => {
      const calendar = await getKeptCalendar(context, request.body.keepCode);
      if (calendar.secretAnswerHash !== null) setGateCookie(context, reply, calendar);
      return { url: `/c/${calendar.shareToken ?? ''}` };
    },
  );
}

export function registerRetentionRoutes(app: App, context: AppContext): void {
  registerCreatorRoutes(app, context);
  registerKeptCopyRoutes(app, context);
}

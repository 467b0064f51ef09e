import { secretQuestionRequestSchema } from '@advent/domain/schemas/calendar';
import { gateRequestSchema, recipientResponseSchema } from '@advent/domain/schemas/recipient';
import type { App, AppContext } from '../../app-context';
import { sharedParamsSchema } from '../../http/params';
import { CALENDAR_ROUTE_SCHEMA } from '../calendars/calendar-routes';
import { isGateClosed, resolveLink } from '../recipient/recipient-access';
import { loadRecipientCalendar } from '../recipient/recipient-calendar';
import { setGateCookie } from './gate-cookie';
import { removeSecretQuestion, setSecretQuestion } from './set-secret-question';
import { verifyGateAnswer } from './verify-gate-answer';

export function registerGateRoutes(app: App, context: AppContext): void {
  app.put(
    '/api/calendars/:calendarId/secret-question',
    {
      schema: {
        ...CALENDAR_ROUTE_SCHEMA,
        operationId: 'setSecretQuestion',
        body: secretQuestionRequestSchema,
      },
    },
    (request) => setSecretQuestion(context, request, request.body),
  );

  app.delete(
    '/api/calendars/:calendarId/secret-question',
    { schema: { ...CALENDAR_ROUTE_SCHEMA, operationId: 'removeSecretQuestion' } },
    (request) => removeSecretQuestion(context, request),
  );

  app.post(
    '/api/shared/:shareToken/gate',
    {
      schema: {
        operationId: 'verifyGateAnswer',
        params: sharedParamsSchema,
        body: gateRequestSchema,
        response: { 200: recipientResponseSchema },
      },
    },
    async (request, reply) => {
      const access = await resolveLink(context, request.params.shareToken);
      if (isGateClosed(context, request, access)) {
        setGateCookie(context, reply, await verifyGateAnswer(context, access, request.body.answer));
      }
      return loadRecipientCalendar(context.database, access);
    },
  );
}

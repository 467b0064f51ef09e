import { reportRequestSchema } from '@advent/domain/schemas/recipient';
import type { App, AppContext } from '../../app-context';
import { sharedParamsSchema } from '../../http/params';
import { resolveLink } from '../recipient/recipient-access';
import { reportCalendar } from './report-calendar';

export function registerReportRoutes(app: App, context: AppContext): void {
  app.post(
    '/api/shared/:shareToken/reports',
    { schema: { operationId: 'reportCalendar', params: sharedParamsSchema, body: reportRequestSchema } },
    async (request, reply) => {
      // The gate is not checked, because the secret question itself can be abusive.
      const access = await resolveLink(context, request.params.shareToken);
      await reportCalendar(context, access, request.body.reason);
      return reply.code(204).send();
    },
  );
}

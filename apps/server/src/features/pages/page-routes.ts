import type { App, AppContext } from '../../app-context';
import { sharedParamsSchema } from '../../http/params';
import { loadRecipientResponse } from '../recipient/recipient-calendar';
import { registerAssetRoute } from './asset-routes';
import { createPageSender } from './page-sender';

export function registerPageRoutes(app: App, context: AppContext): void {
  const { config } = context;
  const { sendPage, sendErrorPage } = createPageSender(config, { access: 'link-expired' });

  app.get(
    '/c/:shareToken',
    {
      schema: { operationId: 'getCalendarPage', params: sharedParamsSchema },
      errorHandler: sendErrorPage,
    },
    async (request, reply) => sendPage(reply, await loadRecipientResponse(context, request)),
  );

  app.get('/keep', { schema: { operationId: 'getKeepPage' } }, (_request, reply) =>
    sendPage(reply, { access: 'keep-entry' }),
  );

  registerAssetRoute(app, context);
}

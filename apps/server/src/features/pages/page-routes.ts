import path from 'node:path';
import staticFiles from '@fastify/static';
import type { App, AppContext } from '../../app-context';
import { sharedParamsSchema } from '../../http/params';
import { loadRecipientResponse } from '../recipient/recipient-calendar';
import { createPageSender } from './page-sender';

export async function registerPageRoutes(app: App, context: AppContext): Promise<void> {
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

  await app.register(staticFiles, {
    root: path.join(config.pageDirectory, 'assets'),
    prefix: '/assets/',
    decorateReply: false,
    index: false,
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
    suppressWarning: true,
  });
}

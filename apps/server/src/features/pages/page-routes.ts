import path from 'node:path';
import type { ErrorCode } from '@advent/domain/error-codes';
import type { PageState } from '@advent/domain/schemas/recipient';
import staticFiles from '@fastify/static';
import type { FastifyReply } from 'fastify';
import type { App, AppContext } from '../../app-context';
import { handleError, reportError } from '../../http/error-handler';
import { sharedParamsSchema } from '../../http/params';
import { getPublicOrigin } from '../../http/public-origin';
import { loadRecipientResponse } from '../recipient/recipient-calendar';
import { createTemplateReader, renderPage } from './page-template';

const ERROR_STATES: Partial<Record<ErrorCode, PageState>> = {
  CALENDAR_NOT_FOUND: { access: 'not-found' },
  CALENDAR_ENDED: { access: 'ended' },
  LINK_EXPIRED: { access: 'link-expired' },
};

export async function registerPageRoutes(app: App, context: AppContext): Promise<void> {
  const { config } = context;
  const readTemplate = createTemplateReader(config.pageDirectory);

  async function sendPage(reply: FastifyReply, state: PageState): Promise<FastifyReply> {
    const page = renderPage(await readTemplate(), state, getPublicOrigin(config, reply.request));
    return reply.type('text/html; charset=utf-8').send(page);
  }

  app.get(
    '/c/:shareToken',
    {
      schema: { operationId: 'getCalendarPage', params: sharedParamsSchema },
      // A person reads this response, so a failure is a page instead of JSON.
      errorHandler: (error, request, reply) => {
        const { code, statusCode } = reportError(error, request);
        sendPage(reply.code(statusCode), ERROR_STATES[code] ?? { access: 'unavailable' }).catch(() => {
          handleError(error, request, reply);
        });
      },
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

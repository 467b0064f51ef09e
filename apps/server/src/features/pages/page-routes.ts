import path from 'node:path';
import type { ErrorCode } from '@advent/domain/error-codes';
import type { PageState } from '@advent/domain/schemas/recipient';
import staticFiles from '@fastify/static';
import type { FastifyReply } from 'fastify';
import { ApiError } from '../../api-error';
import type { App, AppContext } from '../../app-context';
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
    { schema: { operationId: 'getCalendarPage', params: sharedParamsSchema } },
    async (request, reply) => {
      try {
        return await sendPage(reply, await loadRecipientResponse(context, request));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        const state = ERROR_STATES[error.code];
        if (!state) throw error;
        return sendPage(reply.code(error.statusCode), state);
      }
    },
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

import type { ErrorCode } from '@advent/domain/error-codes';
import type { PageState } from '@advent/domain/schemas/recipient';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { Config } from '../../config';
import { handleError, reportError } from '../../http/error-handler';
import { getPublicOrigin } from '../../http/public-origin';
import { createTemplateReader, renderPage } from './page-template';

interface PageSender {
  sendPage: (reply: FastifyReply, state: PageState) => Promise<FastifyReply>;
  /** The error handler of a route whose response a person reads: it sends a page instead of JSON. */
  sendErrorPage: (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void;
}

/** `expiredState` is the page for `LINK_EXPIRED`, whose advice depends on the kind of link. */
export function createPageSender(config: Config, expiredState: PageState): PageSender {
  const readTemplate = createTemplateReader(config.pageDirectory);
  const errorStates: Partial<Record<ErrorCode, PageState>> = {
    CALENDAR_NOT_FOUND: { access: 'not-found' },
    CALENDAR_ENDED: { access: 'ended' },
    LINK_EXPIRED: expiredState,
  };

  async function sendPage(reply: FastifyReply, state: PageState): Promise<FastifyReply> {
    const page = renderPage(await readTemplate(), state, getPublicOrigin(config, reply.request));
    return reply.type('text/html; charset=utf-8').send(page);
  }

  function sendErrorPage(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
    const { code, statusCode } = reportError(error, request);
    sendPage(reply.code(statusCode), errorStates[code] ?? { access: 'unavailable' }).catch(() => {
      handleError(error, request, reply);
    });
  }

  return { sendPage, sendErrorPage };
}

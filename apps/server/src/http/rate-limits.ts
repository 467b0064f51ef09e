import rateLimit from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../api-error';
import type { App } from '../app-context';
import { MINUTE_MS } from '../clock';
import type { Config } from '../config';

const MAX_TRACKED_KEY_COUNT = 20_000;
const MAX_CREDENTIAL_LENGTH = 64;

function getClientKey(request: FastifyRequest): string {
  const { shareToken } = request.params as { shareToken?: string };
  const credential = shareToken ?? request.headers.authorization ?? '';
  return `${request.ip} ${credential.slice(-MAX_CREDENTIAL_LENGTH)}`;
}

/**
 * A client is one link or owner key at one address, so users behind a carrier's address do not
 * share a limit. The much higher limit per address bounds a sender that varies the credential.
 */
export async function registerRateLimits(app: App, limits: Config['limits']): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: MINUTE_MS, cache: MAX_TRACKED_KEY_COUNT });
  const countAddressRequest = app.createRateLimit({ max: limits.requestsPerAddress });
  const countClientRequest = app.createRateLimit({
    max: limits.requestsPerClient,
    keyGenerator: getClientKey,
  });

  app.addHook('onRequest', async (request, reply) => {
    if (request.url.startsWith('/assets/')) return;
    // The client limit comes first, so that one client's refused requests do not use up its address.
    for (const countRequest of [countClientRequest, countAddressRequest]) {
      const result = await countRequest(request);
      if (result.isAllowed || !result.isExceeded) continue;
      void reply.header('retry-after', result.ttlInSeconds);
      throw new ApiError('RATE_LIMITED', `more than ${result.max} requests in one minute`);
    }
  });
}

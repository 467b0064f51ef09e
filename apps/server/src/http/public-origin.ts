import type { FastifyRequest } from 'fastify';
import { ApiError } from '../api-error';
import type { Config } from '../config';

// The origin is written into HTML and iCalendar files, so it must contain no markup.
const ORIGIN_PATTERN = /^https?:\/\/[\w.:[\]-]+$/;

/** Returns `PUBLIC_ORIGIN`, or else the origin that the client requested. */
export function getPublicOrigin(config: Config, request: Pick<FastifyRequest, 'protocol' | 'host'>): string {
  const origin = config.publicOrigin ?? `${request.protocol}://${request.host}`;
  if (!ORIGIN_PATTERN.test(origin))
    throw new ApiError('INVALID_REQUEST', 'Host must be a host name or address');
  return origin;
}

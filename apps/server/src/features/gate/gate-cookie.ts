import type { FastifyReply, FastifyRequest } from 'fastify';
import type { AppContext } from '../../app-context';
import type { CalendarRow } from '../../database/tables';
import { isSignatureValid, signMessage } from '../../security/signed-token';

// The longest lifetime that browsers accept.
const COOKIE_LIFETIME_SECONDS = 400 * 24 * 60 * 60;

function getCookieName(calendar: CalendarRow): string {
  return `gate-${calendar.id}`;
}

/** Includes the answer's hash, so a new answer invalidates every cookie. */
function getSignedMessage(calendar: CalendarRow): string {
  return `gate:${calendar.id}:${calendar.secretAnswerHash ?? ''}`;
}

export function setGateCookie(
  { signingSecret }: AppContext,
  reply: FastifyReply,
  calendar: CalendarRow,
): void {
  void reply.setCookie(getCookieName(calendar), signMessage(signingSecret, getSignedMessage(calendar)), {
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure: reply.request.protocol === 'https',
    maxAge: COOKIE_LIFETIME_SECONDS,
  });
}

export function hasGateCookie(
  { signingSecret }: AppContext,
  cookies: FastifyRequest['cookies'],
  calendar: CalendarRow,
): boolean {
  return isSignatureValid(signingSecret, getSignedMessage(calendar), cookies[getCookieName(calendar)] ?? '');
}

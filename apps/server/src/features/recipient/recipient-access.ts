import type { RecipientCalendar } from '@advent/domain/schemas/recipient';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../api-error';
import type { AppContext } from '../../app-context';
import type { CalendarRow, Database } from '../../database/tables';
import { verifyToken } from '../../security/signed-token';
import { findCalendar, lockCalendar } from '../calendars/calendar-queries';
import { isPastPurgeTime } from '../calendars/calendar-state';
import { isAvailableToCreator } from '../calendars/owner-access';
import { isShareToken } from '../calendars/share-token';
import { hasGateCookie } from '../gate/gate-cookie';
import { findCalendarByShareToken, hasShareTokenTombstone } from './recipient-queries';
import { VIEW_TOKEN_TYPE } from './view-link';

export type SharedRequest = Pick<FastifyRequest, 'cookies'> & { params: { shareToken: string } };

export interface RecipientAccess {
  calendar: CalendarRow;
  viewer: RecipientCalendar['viewer'];
  /** The share token or view token of the request. */
  token: string;
  now: number;
}

function createEndedError(): ApiError {
  return new ApiError('CALENDAR_ENDED', 'the calendar of this shareToken was deleted or has expired');
}

function createNotFoundError(): ApiError {
  return new ApiError('CALENDAR_NOT_FOUND', 'no calendar has this shareToken');
}

async function resolveViewToken(context: AppContext, token: string, now: number): Promise<RecipientAccess> {
  const payload = verifyToken(context, VIEW_TOKEN_TYPE, token);
  if (!payload) throw createNotFoundError();
  const calendar = await findCalendar(context.database, payload.calendarId);
  if (!calendar || !isAvailableToCreator(calendar, now)) throw createEndedError();
  return { calendar, viewer: payload.view, token, now };
}

/** Resolves a share token or view token without checking the gate. */
export async function resolveLink(context: AppContext, token: string): Promise<RecipientAccess> {
  const now = context.clock.getTime();
  if (!isShareToken(token)) return resolveViewToken(context, token, now);

  const calendar = await findCalendarByShareToken(context.database, token);
  if (calendar && !isPastPurgeTime(calendar, now)) return { calendar, viewer: 'recipient', token, now };
  const hasEnded = calendar !== undefined || (await hasShareTokenTombstone(context.database, token));
  throw hasEnded ? createEndedError() : createNotFoundError();
}

export function isGateClosed(context: AppContext, request: SharedRequest, access: RecipientAccess): boolean {
  const { calendar, viewer } = access;
  return (
    viewer === 'recipient' &&
    calendar.secretAnswerHash !== null &&
    !hasGateCookie(context, request.cookies, calendar)
  );
}

/** Resolves the request's link, and throws `GATE_REQUIRED` unless the browser has passed the gate. */
export async function getRecipientAccess(
  context: AppContext,
  request: SharedRequest,
): Promise<RecipientAccess> {
  const access = await resolveLink(context, request.params.shareToken);
  if (isGateClosed(context, request, access)) {
    throw new ApiError('GATE_REQUIRED', 'the gate cookie is missing or outdated; answer the secret question');
  }
  return access;
}

/** Runs `write` in a transaction that holds the calendar's row lock, with the access as of that lock. */
export function writeSharedCalendar<Result>(
  { database, clock }: AppContext,
  access: RecipientAccess,
  write: (transaction: Database, lockedAccess: RecipientAccess) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    const calendar = await lockCalendar(transaction, access.calendar.id);
    const now = clock.getTime();
    if (!calendar || isPastPurgeTime(calendar, now)) throw createEndedError();
    if (calendar.shareToken !== access.calendar.shareToken) throw createNotFoundError();
    return write(transaction, { ...access, calendar, now });
  });
}

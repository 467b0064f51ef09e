import { ownerKeySchema } from '@advent/domain/schemas/fields';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../api-error';
import type { AppContext } from '../../app-context';
import type { CalendarRow, Database } from '../../database/tables';
import { hashSecret } from '../../security/hash';
import { findCalendar, hasCalendarTombstone, lockCalendar, updateCalendar } from './calendar-queries';
import { isPastPurgeTime } from './calendar-state';

export type CalendarRequest = Pick<FastifyRequest, 'headers'> & { params: { calendarId: string } };

/** OpenAPI `security` of a creator route. */
export const OWNER_SECURITY = [{ ownerKey: [] }];

export function getOwnerId(request: Pick<FastifyRequest, 'headers'>): string {
  const ownerKey = /^Bearer (.*)$/i.exec(request.headers.authorization ?? '')?.[1];
  const result = ownerKeySchema.safeParse(ownerKey);
  if (!result.success) {
    throw new ApiError(
      'OWNER_KEY_INVALID',
      'Authorization must be "Bearer <ownerKey>", where ownerKey is 32 hexadecimal characters',
    );
  }
  return hashSecret(result.data);
}

export function isAvailableToCreator(calendar: CalendarRow, now: number): boolean {
  return calendar.creatorDeletedAt === null && !isPastPurgeTime(calendar, now);
}

/** Returns `calendar` if `ownerId` may use it; throws `CALENDAR_NOT_FOUND` or `CALENDAR_ENDED` otherwise. */
export async function authorizeOwner(
  database: Database,
  calendar: CalendarRow | undefined,
  { calendarId, ownerId, now }: { calendarId: string; ownerId: string; now: number },
): Promise<CalendarRow> {
  const isOwner = calendar?.ownerId === ownerId;
  if (isOwner && isAvailableToCreator(calendar, now)) return calendar;
  if (isOwner || (await hasCalendarTombstone(database, calendarId))) {
    throw new ApiError('CALENDAR_ENDED', `calendarId ${calendarId} was deleted or has expired`);
  }
  throw new ApiError('CALENDAR_NOT_FOUND', `calendarId ${calendarId} does not exist for this ownerKey`);
}

export async function getOwnedCalendar(
  { database, clock }: AppContext,
  request: CalendarRequest,
): Promise<CalendarRow> {
  const ownerId = getOwnerId(request);
  const { calendarId } = request.params;
  const calendar = await findCalendar(database, calendarId);
  return authorizeOwner(database, calendar, { calendarId, ownerId, now: clock.getTime() });
}

/** Runs `write` in a transaction that holds the calendar's row lock, and sets `updatedAt`. */
export async function writeOwnedCalendar<Result>(
  { database, clock }: AppContext,
  request: CalendarRequest,
  write: (transaction: Database, calendar: CalendarRow, now: number) => Promise<Result>,
): Promise<Result> {
  const ownerId = getOwnerId(request);
  const { calendarId } = request.params;
  return database.transaction().execute(async (transaction) => {
    const lockedCalendar = await lockCalendar(transaction, calendarId);
    const now = clock.getTime();
    await authorizeOwner(transaction, lockedCalendar, { calendarId, ownerId, now });
    return write(transaction, await updateCalendar(transaction, calendarId, { updatedAt: now }), now);
  });
}

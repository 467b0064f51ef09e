import { hash } from 'node:crypto';
import type { ExpiringLink } from '@advent/domain/schemas/calendar';
import { z } from 'zod';
import { ApiError } from '../../api-error';
import type { AppContext } from '../../app-context';
import { formatInstant, MINUTE_MS } from '../../clock';
import type { CalendarRow } from '../../database/tables';
import { signToken, verifyToken } from '../../security/signed-token';
import { findCalendar } from '../calendars/calendar-queries';
import { isPastPurgeTime } from '../calendars/calendar-state';
import { isAvailableToCreator } from '../calendars/owner-access';
import { loadAlbumSnapshot, type AlbumSnapshot } from './album-snapshot';

export const DOWNLOAD_PATH = '/api/album-downloads';
const DOWNLOAD_LINK_LIFETIME_MS = 10 * MINUTE_MS;

const DOWNLOAD_TOKEN_TYPE = {
  purpose: 'album-download',
  payloadSchema: z.object({
    calendarId: z.string(),
    viewer: z.enum(['recipient', 'preview', 'album']),
    format: z.enum(['pdf', 'zip']),
    version: z.string(),
  }),
};

export type ExportFormat = z.infer<typeof DOWNLOAD_TOKEN_TYPE.payloadSchema>['format'];

/** Changes with the album's content, the share link and the secret answer, each of which revokes a URL. */
function computeVersion(calendar: CalendarRow, snapshot: AlbumSnapshot): string {
  return hash(
    'sha256',
    JSON.stringify([snapshot.contentHash, calendar.shareToken, calendar.secretAnswerHash]),
  );
}

export function createDownloadLink(
  context: AppContext,
  calendar: CalendarRow,
  snapshot: AlbumSnapshot,
  format: ExportFormat,
): ExpiringLink {
  const expiresAt = context.clock.getTime() + DOWNLOAD_LINK_LIFETIME_MS;
  const { calendarId, viewer } = snapshot;
  const payload = { calendarId, viewer, format, version: computeVersion(calendar, snapshot) };
  const token = signToken(context, DOWNLOAD_TOKEN_TYPE, payload, expiresAt);
  return { url: `${DOWNLOAD_PATH}/${token}`, expiresAt: formatInstant(expiresAt) };
}

export async function resolveDownloadLink(
  context: AppContext,
  downloadToken: string,
): Promise<{ snapshot: AlbumSnapshot; format: ExportFormat }> {
  const payload = verifyToken(context, DOWNLOAD_TOKEN_TYPE, downloadToken);
  if (!payload) throw new ApiError('CALENDAR_NOT_FOUND', 'no album has this downloadToken');

  const { calendarId, viewer, format, version } = payload;
  const now = context.clock.getTime();
  const calendar = await findCalendar(context.database, calendarId);
  const isAvailable =
    calendar &&
    (viewer === 'recipient' ? !isPastPurgeTime(calendar, now) : isAvailableToCreator(calendar, now));
  if (!isAvailable) {
    throw new ApiError('CALENDAR_ENDED', 'the calendar of this downloadToken was deleted or has expired');
  }

  const snapshot = await loadAlbumSnapshot(context, { calendar, viewer, now });
  if (computeVersion(calendar, snapshot) !== version) {
    throw new ApiError('LINK_EXPIRED', 'the album or its link changed after this downloadToken was issued');
  }
  return { snapshot, format };
}

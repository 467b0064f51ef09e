import { ApiError } from '../../api-error';
import { formatInstant } from '../../clock';
import type { Database, DoorRow, MediaRow } from '../../database/tables';
import { getCalendarStatus } from '../calendars/calendar-state';
import { listDoorsUsingMedia } from '../doors/door-queries';
import { findMedia } from '../media/media-queries';
import type { RecipientAccess } from './recipient-access';

type Viewpoint = Pick<RecipientAccess, 'calendar' | 'viewer' | 'now'>;

/** Decides whether a viewer may see a door's content, for the page, media, invites, album and exports. */
export function isDoorVisible(
  { calendar, viewer, now }: Viewpoint,
  door: Pick<DoorRow, 'openedAt'>,
): boolean {
  if (door.openedAt !== null || viewer === 'preview') return true;
  return viewer === 'album' && getCalendarStatus(calendar, now) === 'finished';
}

export function assertDoorUnlocked(door: DoorRow, now: number): void {
  if (door.unlockAt > now) {
    throw new ApiError(
      'DOOR_LOCKED',
      `doorIndex ${door.doorIndex} unlocks at ${formatInstant(door.unlockAt)}`,
    );
  }
}

export function assertDoorVisible(viewpoint: Viewpoint, door: DoorRow): void {
  if (isDoorVisible(viewpoint, door)) return;
  assertDoorUnlocked(door, viewpoint.now);
  throw new ApiError('DOOR_NOT_OPENED', `doorIndex ${door.doorIndex} has not been opened`);
}

/** Returns the media only if it is the cover or belongs to a visible door. */
export async function findVisibleMedia(
  database: Database,
  viewpoint: Viewpoint,
  mediaId: string,
): Promise<MediaRow | undefined> {
  const { calendar } = viewpoint;
  const doors = await listDoorsUsingMedia(database, calendar.id, mediaId);
  const isVisible = calendar.coverMediaId === mediaId || doors.some((door) => isDoorVisible(viewpoint, door));
  return isVisible ? findMedia(database, calendar.id, mediaId) : undefined;
}

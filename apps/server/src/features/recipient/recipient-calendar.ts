import type { DoorStyle } from '@advent/domain/schemas/door';
import type { Media } from '@advent/domain/schemas/media';
import type {
  OpenedDoor,
  RecipientCalendar,
  RecipientDoor,
  RecipientResponse,
} from '@advent/domain/schemas/recipient';
import type { AppContext } from '../../app-context';
import { formatInstant, formatOptionalInstant } from '../../clock';
import type { CalendarRow, Database } from '../../database/tables';
import { parseDoorContent, parseDoorMedia } from '../doors/door-content';
import { listDoors } from '../doors/door-queries';
import { getActivePauseEnd } from '../gate/gate-pause';
import { describeMedia, type DescribedMediaRow } from '../media/describe-media';
import { findMedia } from '../media/media-queries';
import { isDoorVisible } from './door-visibility';
import { isGateClosed, resolveLink, type RecipientAccess, type SharedRequest } from './recipient-access';
import { listOpenedOrStyledDoors, type SharedDoor } from './recipient-queries';

function describeSharedMedia(access: RecipientAccess, media: DescribedMediaRow): Media {
  return describeMedia(media, `/api/shared/${access.token}/media`);
}

export function describeOpenedDoor(access: RecipientAccess, door: SharedDoor, unlockAt: string): OpenedDoor {
  const content = parseDoorContent(door);
  const media = parseDoorMedia(door);
  return {
    index: door.doorIndex,
    unlockAt,
    doorStyle: content?.doorStyle,
    openedAt: formatOptionalInstant(door.openedAt),
    content,
    media: media ? [describeSharedMedia(access, media)] : [],
    eventAt: formatOptionalInstant(door.eventAt),
    reaction: door.reaction,
    reply: door.reply,
    revealedAt: formatOptionalInstant(door.revealedAt),
    redeemedAt: formatOptionalInstant(door.redeemedAt),
  };
}

/** A door without a row in `doors` is closed and has the default style. */
function describeDoors(access: RecipientAccess, doors: SharedDoor[]): RecipientDoor[] {
  const unlockInstants = JSON.parse(access.calendar.unlockInstants) as string[];
  return unlockInstants.map((unlockAt, offset) => {
    const index = offset + 1;
    const door = doors.find(({ doorIndex }) => doorIndex === index);
    if (door && isDoorVisible(access, door)) return describeOpenedDoor(access, door, unlockAt);
    if (!door?.doorStyle) return { index, unlockAt };
    return { index, unlockAt, doorStyle: JSON.parse(door.doorStyle) as DoorStyle };
  });
}

function getKeepStatus(calendar: CalendarRow): RecipientCalendar['keepStatus'] {
  if (calendar.keepCodeHash !== null) return 'kept';
  return calendar.recipientKeepAllowed === 1 ? 'allowed' : 'unavailable';
}

export async function loadRecipientCalendar(
  database: Database,
  access: RecipientAccess,
): Promise<RecipientCalendar> {
  const { calendar } = access;
  const listViewerDoors = access.viewer === 'recipient' ? listOpenedOrStyledDoors : listDoors;
  const doors = await listViewerDoors(database, calendar.id);
  const cover = calendar.coverMediaId
    ? await findMedia(database, calendar.id, calendar.coverMediaId)
    : undefined;
  return {
    access: 'granted',
    viewer: access.viewer,
    serverNow: formatInstant(access.now),
    title: calendar.title,
    recipientName: calendar.recipientName,
    length: calendar.length,
    style: calendar.style,
    cardColor: calendar.cardColor,
    scene: calendar.scene,
    timeZone: calendar.timeZone,
    layoutSeed: calendar.layoutSeed,
    cover: cover ? describeSharedMedia(access, cover) : null,
    purgeAt: formatOptionalInstant(calendar.purgeAt),
    keepStatus: access.viewer === 'recipient' ? getKeepStatus(calendar) : 'unavailable',
    doors: describeDoors(access, doors),
  };
}

/** Returns only the question until the browser has passed the gate. */
export async function loadRecipientResponse(
  context: AppContext,
  request: SharedRequest,
): Promise<RecipientResponse> {
  const access = await resolveLink(context, request.params.shareToken);
  if (!isGateClosed(context, request, access)) return loadRecipientCalendar(context.database, access);
  const { calendar, now } = access;
  return {
    access: 'gated',
    serverNow: formatInstant(now),
    question: calendar.secretQuestion ?? '',
    pausedUntil: formatOptionalInstant(getActivePauseEnd(calendar, now)),
  };
}

import type { CreatorCalendar, CreatorDoor } from '@advent/domain/schemas/calendar';
import { formatInstant, formatOptionalInstant } from '../../clock';
import type { CalendarRow, Database, DoorRow } from '../../database/tables';
import { parseDoorContent } from '../doors/door-content';
import { listDoors } from '../doors/door-queries';
import { describeMedia, getCreatorMediaBasePath } from '../media/describe-media';
import { listMedia } from '../media/media-queries';
import { getCalendarStatus } from './calendar-state';

function describeDoor(door: DoorRow): CreatorDoor {
  return {
    index: door.doorIndex,
    unlockAt: formatInstant(door.unlockAt),
    content: parseDoorContent(door),
    openedAt: formatOptionalInstant(door.openedAt),
  };
}

export async function loadCreatorCalendar(
  database: Database,
  calendar: CalendarRow,
  now: number,
): Promise<CreatorCalendar> {
  const doors = await listDoors(database, calendar.id);
  const media = await listMedia(database, calendar.id);
  return {
    id: calendar.id,
    serverNow: formatInstant(now),
    status: getCalendarStatus(calendar, now),
    title: calendar.title,
    recipientName: calendar.recipientName,
    length: calendar.length,
    template: calendar.template,
    style: calendar.style,
    cardColor: calendar.cardColor,
    scene: calendar.scene,
    mode: calendar.mode,
    anchorDate: calendar.anchorDate,
    unlockTime: calendar.unlockTime,
    timeZone: calendar.timeZone,
    lateStartDate: calendar.lateStartDate,
    shareToken: calendar.shareToken,
    secretQuestion: calendar.secretQuestion,
    coverMediaId: calendar.coverMediaId,
    createdAt: formatInstant(calendar.createdAt),
    sentAt: formatOptionalInstant(calendar.sentAt),
    lastDoorAt: formatInstant(calendar.lastDoorAt),
    purgeAt: formatOptionalInstant(calendar.purgeAt),
    keptByCreator: calendar.keptByCreator === 1,
    recipientKeepAllowed: calendar.recipientKeepAllowed === 1,
    keptByRecipient: calendar.keepCodeHash !== null,
    doors: doors.map(describeDoor),
    media: media.map((row) => describeMedia(row, getCreatorMediaBasePath(calendar.id))),
  };
}

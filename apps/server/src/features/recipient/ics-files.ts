import type { DoorContentOf } from '@advent/domain/schemas/door';
import { resolveLocalDateTime } from '@advent/domain/unlock-instants';
import ical, { ICalAlarmType, type ICalCalendar } from 'ical-generator';
import { HOUR_MS, MINUTE_MS } from '../../clock';
import type { DoorRow } from '../../database/tables';
import { hashSecret } from '../../security/hash';
import type { RecipientAccess } from './recipient-access';

const REMINDER_DURATION_MS = 15 * MINUTE_MS;
const INVITE_DURATION_MS = 2 * HOUR_MS;

function createIcsCalendar(): ICalCalendar {
  return ical({ prodId: { company: 'advent-calendar', product: 'recipient-page' } });
}

/** Stable, so that a second import updates the events instead of duplicating them. */
function createEventId(kind: string, door: DoorRow): string {
  return `${kind}-${door.doorIndex}-${hashSecret(door.calendarId).slice(0, 32)}`;
}

/** Has one alarm for each locked door, and nothing of any door's content. */
export function createRemindersIcs(
  { calendar, now }: RecipientAccess,
  doors: DoorRow[],
  pageUrl: string,
): string {
  const icsCalendar = createIcsCalendar();
  for (const door of doors.filter(({ unlockAt }) => unlockAt > now)) {
    icsCalendar.createEvent({
      id: createEventId('reminder', door),
      stamp: new Date(now),
      start: new Date(door.unlockAt),
      end: new Date(door.unlockAt + REMINDER_DURATION_MS),
      summary: `Door ${door.doorIndex} is ready to open`,
      description: `${calendar.title}\n${pageUrl}`,
      url: pageUrl,
      alarms: [{ type: ICalAlarmType.display, trigger: 0 }],
    });
  }
  return icsCalendar.toString();
}

export function createInviteIcs(door: DoorRow, invite: DoorContentOf<'invite'>, now: number): string {
  const { placeName, lat, lng } = invite;
  const eventAt = resolveLocalDateTime(invite.eventDateTime, invite.eventTimeZone);
  const icsCalendar = createIcsCalendar();
  icsCalendar.createEvent({
    id: createEventId('invite', door),
    stamp: new Date(now),
    start: new Date(eventAt),
    end: new Date(eventAt + INVITE_DURATION_MS),
    summary: placeName,
    description: invite.text || null,
    location: {
      title: placeName,
      geo: lat === undefined || lng === undefined ? undefined : { lat, lon: lng },
    },
  });
  return icsCalendar.toString();
}

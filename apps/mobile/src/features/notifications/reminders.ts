import { addDays, getDateInZone } from '@advent/domain/plain-date';
import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import type { Reminder } from '../../services/notifications';
import { formatDay } from '../activity/date-text';
import { describeEmptyDoors } from '../checkout/door-list-text';

// iOS silently drops all but 64 scheduled notifications; the remainder is room for event alerts.
const MAX_REMINDER_COUNT = 60;
const EMPTY_DOOR_REMINDER_TIME = '19:00';
const DELETION_REMINDER_TIME = '10:00';
const DELETION_NOTICES = [
  { dayCount: 7, text: 'in a week' },
  { dayCount: 1, text: 'tomorrow' },
];

function createDeletionReminders(calendar: CreatorCalendar, timeZone: string): Reminder[] {
  if (!calendar.purgeAt) return [];
  const purgeDate = getDateInZone(Date.parse(calendar.purgeAt), timeZone);
  return DELETION_NOTICES.map(({ dayCount, text }) => ({
    calendarId: calendar.id,
    title: `“${calendar.title}” is deleted ${text}`,
    body: `Save the album or keep it forever before ${formatDay(purgeDate)}.`,
    localDateTime: `${addDays(purgeDate, -dayCount)}T${DELETION_REMINDER_TIME}`,
  }));
}

/** Returns one reminder per day, since several doors unlock together after a late start. */
function createEmptyDoorReminders(calendar: CreatorCalendar, timeZone: string): Reminder[] {
  const indexesByDate = new Map<string, number[]>();
  for (const door of calendar.doors.filter(({ content }) => content === null)) {
    const unlockDate = getDateInZone(Date.parse(door.unlockAt), timeZone);
    indexesByDate.set(unlockDate, [...(indexesByDate.get(unlockDate) ?? []), door.index]);
  }
  return [...indexesByDate].map(([unlockDate, doorIndexes]) => ({
    calendarId: calendar.id,
    title: describeEmptyDoors(doorIndexes),
    body: `There’s still time to add something for ${calendar.recipientName} before tomorrow.`,
    localDateTime: `${addDays(unlockDate, -1)}T${EMPTY_DOOR_REMINDER_TIME}`,
  }));
}

/** Deletion reminders are retained first under the limit, because missing one loses the calendar. */
export function createReminders(sentCalendars: CreatorCalendar[], now: number, timeZone: string): Reminder[] {
  function listUpcoming(createForCalendar: typeof createDeletionReminders): Reminder[] {
    return sentCalendars
      .flatMap((calendar) => createForCalendar(calendar, timeZone))
      .filter((reminder) => Date.parse(reminder.localDateTime) > now)
      .sort((first, second) => Date.parse(first.localDateTime) - Date.parse(second.localDateTime));
  }

  const reminders = [...listUpcoming(createDeletionReminders), ...listUpcoming(createEmptyDoorReminders)];
  return reminders.slice(0, MAX_REMINDER_COUNT);
}

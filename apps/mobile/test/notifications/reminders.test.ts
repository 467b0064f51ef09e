import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import { createReminders } from '../../src/features/notifications/reminders';

const NOW = new Date(2026, 10, 20, 10).getTime();

function createCalendar({ emptyDoorDates = [] as string[], purgeAt = null as string | null }) {
  const doors = emptyDoorDates.map((date, offset) => ({
    index: offset + 1,
    unlockAt: `${date}T00:00:00Z`,
    content: null,
  }));
  return { id: 'calendar-1', title: 'Our December', recipientName: 'Sam', purgeAt, doors } as CreatorCalendar;
}

test('reminds on the evening before an empty door unlocks', () => {
  const calendar = createCalendar({ emptyDoorDates: ['2026-12-01'] });

  expect(createReminders([calendar], NOW, 'Europe/London')).toMatchObject([
    { title: 'Door 1 is still empty', localDateTime: '2026-11-30T19:00' },
  ]);
});

test("uses the unlock date in the phone's time zone", () => {
  const calendar = createCalendar({ emptyDoorDates: ['2026-12-01'] });

  expect(createReminders([calendar], NOW, 'America/New_York')).toMatchObject([
    { localDateTime: '2026-11-29T19:00' },
  ]);
});

test('combines the empty doors that unlock on the same day', () => {
  const calendar = createCalendar({ emptyDoorDates: ['2026-12-20', '2026-12-20', '2026-12-20'] });

  expect(createReminders([calendar], NOW, 'Europe/London')).toMatchObject([
    { title: 'Doors 1–3 are still empty' },
  ]);
});

test('omits a reminder whose time has passed', () => {
  const calendar = createCalendar({ emptyDoorDates: ['2026-11-20'] });

  expect(createReminders([calendar], NOW, 'Europe/London')).toEqual([]);
});

test('reminds 7 days and 1 day before deletion', () => {
  const calendar = createCalendar({ purgeAt: '2027-01-23T00:00:00Z' });

  expect(createReminders([calendar], NOW, 'Europe/London')).toMatchObject([
    { title: '“Our December” is deleted in a week', localDateTime: '2027-01-16T10:00' },
    { title: '“Our December” is deleted tomorrow', localDateTime: '2027-01-22T10:00' },
  ]);
});

test('drops the latest door reminders, not the deletion reminders, to stay under the iOS limit', () => {
  const emptyDoorDates = Array.from({ length: 21 }, (_, offset) => `2026-12-${offset + 10}`);
  const calendar = createCalendar({ emptyDoorDates, purgeAt: '2027-01-29T00:00:00Z' });

  const reminders = createReminders([calendar, calendar, calendar], NOW, 'Europe/London');

  expect(reminders).toHaveLength(60);
  expect(reminders.filter(({ title }) => title.includes('is deleted'))).toHaveLength(6);
  expect(reminders.at(-1)?.title).toBe('Door 18 is still empty');
});

import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import type { Runtime } from '../../runtime';
import type { AppState } from '../../store/app-store';
import { createSerialQueue } from '../../sync/serial-queue';
import { canNotify } from './poll-events';
import { createReminders } from './reminders';

// Two interleaved replacements would schedule duplicates.
const enqueueReplacement = createSerialQueue();

export function getSentCalendars({ calendars }: AppState): CreatorCalendar[] {
  return Object.values(calendars).flatMap(({ server }) => (server?.sentAt ? server : []));
}

export function scheduleReminders(runtime: Runtime): Promise<void> {
  const { clock, notifications } = runtime.services;
  return enqueueReplacement(async () => {
    const calendars = (await canNotify(runtime)) ? getSentCalendars(runtime.store.getState()) : [];
    await notifications.replaceReminders(createReminders(calendars, clock.now(), clock.getTimeZone()));
  });
}

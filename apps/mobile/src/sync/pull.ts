import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import { putCalendar } from '../store/app-store';
import type { LocalCalendar } from '../store/local-calendar';
import { handleCalendarRejection } from './handle-rejection';
import { createCalendarFromServer, mergeCalendar } from './merge-calendar';
import { getCalendar, type SyncContext } from './sync-context';

function applyPull(
  context: SyncContext,
  server: CreatorCalendar,
  beforeRequest: LocalCalendar | undefined,
): void {
  const { store, services } = context;
  const { pendingDeletionIds, openFormCounts } = store.getState();
  const calendar = getCalendar(context, server.id);
  // A deletion or a purchase during the request makes its answer stale.
  if (calendar?.server !== beforeRequest?.server || pendingDeletionIds.includes(server.id)) return;

  const { createId } = services;
  putCalendar(
    store,
    calendar
      ? mergeCalendar(calendar, server, { createId, openFormCounts })
      : createCalendarFromServer(server, createId),
  );
}

export async function pullCalendar(context: SyncContext, calendarId: string): Promise<void> {
  const calendar = getCalendar(context, calendarId);
  if (!calendar?.server) return;
  try {
    applyPull(context, await context.api.getCalendar(calendarId), calendar);
  } catch (error) {
    handleCalendarRejection(context, calendarId, error);
  }
}

export async function pullCalendars(context: SyncContext): Promise<void> {
  const calendarsBeforeRequest = context.store.getState().calendars;
  const { calendars } = await context.api.listCalendars();
  for (const server of calendars) applyPull(context, server, calendarsBeforeRequest[server.id]);

  // Only a request for the calendar itself tells a deleted calendar (410) from a dropped draft (404).
  const unlistedIds = Object.keys(calendarsBeforeRequest).filter(
    (id) => !calendars.some((item) => item.id === id),
  );
  for (const calendarId of unlistedIds) await pullCalendar(context, calendarId);
}

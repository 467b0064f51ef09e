import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import type { AppContext } from '../../app-context';
import type { CalendarRow, Database } from '../../database/tables';
import { loadCreatorCalendar } from './creator-calendar';
import { writeOwnedCalendar, type CalendarRequest } from './owner-access';

/** Runs `edit` under the calendar's lock and returns the edited calendar. `edit` returns the current row. */
export function editCalendar(
  context: AppContext,
  request: CalendarRequest,
  edit: (transaction: Database, calendar: CalendarRow, now: number) => Promise<CalendarRow>,
): Promise<CreatorCalendar> {
  return writeOwnedCalendar(context, request, async (transaction, calendar, now) =>
    loadCreatorCalendar(transaction, await edit(transaction, calendar, now), now),
  );
}

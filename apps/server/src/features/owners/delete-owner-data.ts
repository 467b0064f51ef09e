import type { AppContext } from '../../app-context';
import { listOwnerCalendars, lockCalendar } from '../calendars/calendar-queries';
import { deleteCreatorCopy } from '../retention/creator-deletion';
import { erasePurgedFiles } from '../retention/purge-calendar';
import { deleteOwner, lockOwner } from './owner-queries';

/** Leaves only the purchase ledger, tombstones, and the copies that recipients have already kept. */
export async function deleteOwnerData(context: AppContext, ownerId: string): Promise<void> {
  const purgedCalendarIds = await context.database.transaction().execute(async (transaction) => {
    const now = context.clock.getTime();
    await lockOwner(transaction, ownerId, now);
    const calendarIds = [];
    for (const { id } of await listOwnerCalendars(transaction, ownerId)) {
      const calendar = await lockCalendar(transaction, id);
      if (!calendar) continue;
      const wasPurged = await deleteCreatorCopy(transaction, calendar, { leaveRecipientTime: false, now });
      if (wasPurged) calendarIds.push(id);
    }
    await deleteOwner(transaction, ownerId);
    return calendarIds;
  });
  await erasePurgedFiles(context, purgedCalendarIds);
}

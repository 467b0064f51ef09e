import type { AppContext } from '../../app-context';
import { writeSharedCalendar, type RecipientAccess } from '../recipient/recipient-access';
import { insertReport, listReportReasons } from './report-queries';

const MAX_OPEN_REPORT_COUNT = 20;

/** Stores nothing for a preview, a retry, or a calendar that already has the maximum of open reports. */
export async function reportCalendar(
  context: AppContext,
  access: RecipientAccess,
  reason: string,
): Promise<void> {
  if (access.viewer !== 'recipient') return;
  await writeSharedCalendar(context, access, async (transaction, { calendar, now }) => {
    const reasons = await listReportReasons(transaction, calendar.id);
    if (reasons.includes(reason) || reasons.length >= MAX_OPEN_REPORT_COUNT) return;
    await insertReport(transaction, { calendarId: calendar.id, reason, createdAt: now });
  });
}

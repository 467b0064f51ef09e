import { inspect } from 'node:util';
import { formatInstant } from '../clock';
import { findCalendar } from '../features/calendars/calendar-queries';
import { parseDoorContent } from '../features/doors/door-content';
import { listDoors } from '../features/doors/door-queries';
import { getCalendarDirectory } from '../features/media/media-paths';
import { deleteReports, listReports } from '../features/reports/report-queries';
import { takeDownCalendar } from '../features/reports/take-down-calendar';
import { withStorage, type Command, type CommandContext } from './command';

/** Prints one line with control characters escaped, so users' text cannot control the terminal. */
function formatUserValue(value: unknown): string {
  return inspect(value, { breakLength: Infinity, compact: true, depth: null });
}

function executeListReports(context: CommandContext): Promise<void> {
  return withStorage(context, async ({ database }) => {
    const reports = await listReports(database);
    if (reports.length === 0) context.printLine('No open reports');
    for (const { createdAt, calendarId, reason } of reports) {
      context.printLine(`${formatInstant(createdAt)} ${calendarId} ${formatUserValue(reason)}`);
    }
  });
}

function executeShowCalendar(context: CommandContext, calendarId: string): Promise<void> {
  return withStorage(context, async ({ config, database }) => {
    const calendar = await findCalendar(database, calendarId);
    if (!calendar) throw new Error(`calendarId ${calendarId} does not exist`);
    const { title, recipientName, secretQuestion, coverMediaId } = calendar;
    context.printLine(formatUserValue({ title, recipientName, secretQuestion, coverMediaId }));
    for (const door of await listDoors(database, calendarId)) {
      const content = parseDoorContent(door);
      if (content) context.printLine(`Door ${door.doorIndex}: ${formatUserValue(content)}`);
    }
    context.printLine(`Media: ${getCalendarDirectory(config, calendarId)}`);
  });
}

function executeDismissReports(context: CommandContext, calendarId: string): Promise<void> {
  return withStorage(context, async ({ database }) => {
    const reportCount = await deleteReports(database, calendarId);
    if (reportCount === 0) throw new Error(`calendarId ${calendarId} has no open reports`);
    context.printLine(`Dismissed the reports of ${calendarId}`);
  });
}

function executeTakeDown(context: CommandContext, calendarId: string): Promise<void> {
  return withStorage(context, async (storage) => {
    await takeDownCalendar(storage, calendarId);
    context.printLine(`Took down ${calendarId}`);
  });
}

export const REPORT_COMMANDS: Record<string, Command> = {
  'list-reports': { description: 'List the open reports, oldest first', execute: executeListReports },
  'show-calendar': {
    argumentName: 'CALENDAR_ID',
    description: "Print a calendar's text and its media directory",
    execute: executeShowCalendar,
  },
  'dismiss-reports': {
    argumentName: 'CALENDAR_ID',
    description: "Delete a calendar's reports and leave the calendar",
    execute: executeDismissReports,
  },
  'take-down': {
    argumentName: 'CALENDAR_ID',
    description: 'Delete a calendar permanently for both sides, kept or not',
    execute: executeTakeDown,
  },
};

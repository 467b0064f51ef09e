import type { Runtime } from '../../runtime';
import { pollEvents } from './poll-events';
import { scheduleReminders } from './schedule-reminders';

/** The entry point calls this at module scope, so that the task exists when no React tree does. */
export function defineEventPollTask(runtime: Runtime): void {
  runtime.services.backgroundTask.defineHandler(async () => {
    await runtime.load();
    await pollEvents(runtime);
    // The calendar may have been filled, kept or deleted on another phone.
    await runtime.sync.refresh();
    await scheduleReminders(runtime);
  });
}

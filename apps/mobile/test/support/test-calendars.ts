import type { CalendarSettings } from '@advent/domain/schemas/calendar';
import { SAMPLE_SETTINGS } from '../../../mobile-dev/src/sample-settings';
import type { Runtime } from '../../src/runtime';
import { createDoorDraft } from '../../src/store/door-draft';

type DoorFields = Record<number, Parameters<typeof createDoorDraft>[0]>;

/** Creates a blank draft for 1 to 24 December 2026, with `doors` by door index. Returns its id. */
export function createDraft(
  { actions }: Runtime,
  { doors = {}, ...settings }: Partial<CalendarSettings> & { doors?: DoorFields } = {},
) {
  const calendarId = actions.createCalendar({ ...SAMPLE_SETTINGS, ...settings });
  for (const [doorIndex, fields] of Object.entries(doors)) {
    actions.editDoor(calendarId, Number(doorIndex), createDoorDraft(fields));
  }
  return calendarId;
}

/** Creates, syncs and pays for a calendar. `sharedPath` is the prefix of the recipient's routes. */
export async function createSentCalendar(runtime: Runtime, options: Parameters<typeof createDraft>[1] = {}) {
  const calendarId = createDraft(runtime, {
    doors: { 1: { type: 'question', text: 'Tea or coffee?' } },
    ...options,
  });
  await runtime.sync.confirmCalendar(calendarId);
  const server = await runtime.api.sendCalendar(calendarId, {
    platform: 'ios',
    transactionId: `test-${calendarId}`,
  });
  runtime.actions.applyServerCalendar(server);
  return { calendarId, sharedPath: `/api/shared/${server.shareToken}` };
}

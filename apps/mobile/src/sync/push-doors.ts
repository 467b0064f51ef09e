import { type ApiErrorCode, getErrorCode, isTransientError } from '../api/api-error';
import { recordFailure, updateCalendar } from '../store/app-store';
import { exchangeDoors, mapDoor } from '../store/calendar-edits';
import { getDoorContent, getMediaIds } from '../store/door-draft';
import { isDoorOpened, type LocalCalendar, type LocalDoor } from '../store/local-calendar';
import { isCalendarGoneError } from './handle-rejection';
import { areMediaUploaded, requeueUnknownMedia } from './media-readiness';
import { addServerMedia, adoptServerContent, storeServerAnswer } from './merge-calendar';
import { getCalendar, type SyncContext } from './sync-context';

/** A deferred edit of an opened door is due: the server refuses it, and it becomes the retained draft. */
export function isDoorDue(calendar: LocalCalendar, doorIndex: number): boolean {
  const door = calendar.doors[doorIndex - 1];
  return door !== undefined && door.isDirty && (!door.isSyncDeferred || isDoorOpened(calendar, doorIndex));
}

/** Undoes every pending swap, because the later ones were chosen with the refused one in effect. */
async function revertSwaps(
  { api, store }: SyncContext,
  calendarId: string,
  revertReason: LocalCalendar['revertReason'],
): Promise<void> {
  const server = await api.getCalendar(calendarId);
  updateCalendar(store, calendarId, (calendar) => ({
    ...calendar,
    server,
    doors: calendar.pendingSwaps.reduceRight((doors, item) => exchangeDoors(doors, item), calendar.doors),
    pendingSwaps: [],
    revertReason,
  }));
}

/** Returns the code of a refusal that concerns only its own request, and rethrows any other error. */
function getRefusalCode(error: unknown): ApiErrorCode {
  const code = getErrorCode(error);
  if (code === null || isTransientError(error) || isCalendarGoneError(error)) throw error;
  return code;
}

export async function pushSwaps(context: SyncContext, calendarId: string): Promise<void> {
  const { api, store } = context;
  for (;;) {
    const { pendingSwaps, dirty } = getCalendar(context, calendarId) ?? {};
    const swap = pendingSwaps?.[0];
    if (!swap || dirty?.settings) return;
    try {
      const server = await api.swapDoors(calendarId, swap);
      updateCalendar(store, calendarId, (calendar) =>
        storeServerAnswer(
          { ...calendar, pendingSwaps: calendar.pendingSwaps.filter((item) => item !== swap) },
          server,
        ),
      );
    } catch (error) {
      // A swap that stayed pending would block every later push and merge.
      const isOpened = getRefusalCode(error) === 'DOOR_ALREADY_OPENED';
      await revertSwaps(context, calendarId, isOpened ? 'DOOR_ALREADY_OPENED' : 'SWAP_REFUSED');
    }
  }
}

async function restoreOpenedDoor(
  { api, store }: SyncContext,
  calendarId: string,
  doorIndex: number,
  doorId: string,
): Promise<void> {
  const server = await api.getCalendar(calendarId);
  const content = server.doors[doorIndex - 1]?.content ?? null;
  updateCalendar(store, calendarId, (calendar) =>
    mapDoor(addServerMedia({ ...calendar, server }, server), doorId, (door) =>
      adoptServerContent(door, content),
    ),
  );
}

async function pushDoor(
  context: SyncContext,
  calendarId: string,
  doorIndex: number,
  snapshot: LocalDoor,
): Promise<void> {
  const { api, store } = context;
  const content = getDoorContent(snapshot.draft);
  try {
    const server = await (content
      ? api.upsertDoor(calendarId, doorIndex, content)
      : api.clearDoor(calendarId, doorIndex));
    updateCalendar(store, calendarId, (calendar) => {
      // A length change during the request needs the door written again, and leaves the settings dirty.
      const confirmed = mapDoor(calendar, snapshot.id, (door) =>
        door.draft === snapshot.draft && !calendar.dirty.settings ? { ...door, isDirty: false } : door,
      );
      return storeServerAnswer(confirmed, server);
    });
  } catch (error) {
    const code = getRefusalCode(error);
    if (code === 'DOOR_ALREADY_OPENED') return restoreOpenedDoor(context, calendarId, doorIndex, snapshot.id);
    if (requeueUnknownMedia(context, calendarId, getMediaIds(content), error)) return;
    const isEditedSince = !getCalendar(context, calendarId)?.doors.includes(snapshot);
    if (!isEditedSince) recordFailure(store, snapshot.id, code);
  }
}

/** Pushes each changed door whose media is uploaded, in unlock order. */
export async function pushDoors(context: SyncContext, calendarId: string): Promise<void> {
  for (let doorIndex = 1; ; doorIndex += 1) {
    const state = context.store.getState();
    const calendar = state.calendars[calendarId];
    const door = calendar?.doors[doorIndex - 1];
    // Door indexes are valid on the server only once it has the length and the swaps.
    if (!door || calendar.dirty.settings || calendar.pendingSwaps.length > 0) return;

    const hasMedia = areMediaUploaded(calendar, getMediaIds(getDoorContent(door.draft)));
    if (isDoorDue(calendar, doorIndex) && hasMedia && !state.failures[door.id]) {
      await pushDoor(context, calendarId, doorIndex, door);
    }
  }
}

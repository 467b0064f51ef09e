import type { Services } from '../services/services';
import { type AppStore, clearFailures, updateCalendar } from './app-store';
import { exchangeDoors, mapDoor, updateDoor } from './calendar-edits';
import type { DoorDraft } from './door-draft';
import { isSent, type LocalDoor } from './local-calendar';

export interface DoorActions {
  /** Replaces the door's draft, complete or not. Call it on every change. */
  editDoor: (calendarId: string, doorIndex: number, draft: DoorDraft) => void;
  /** Removes the draft and the prompt. */
  clearDoor: (calendarId: string, doorIndex: number) => void;
  setDoorPrompt: (calendarId: string, doorIndex: number, prompt: LocalDoor['prompt']) => void;
  swapDoors: (calendarId: string, firstIndex: number, secondIndex: number) => void;
  /** Replaces the draft of door `toIndex` with the draft that door `fromIndex` has retained. */
  moveRetainedDraft: (calendarId: string, fromIndex: number, toIndex: number) => void;
  discardRetainedDraft: (calendarId: string, doorIndex: number) => void;
  /** Marks the door's form as open until the returned function is called. An interrupted edit stays deferred. */
  beginDoorEditing: (calendarId: string, doorIndex: number) => (options?: { isInterrupted: boolean }) => void;
}

export function createDoorActions(store: AppStore, { createId }: Services): DoorActions {
  function getDoor(calendarId: string, doorIndex: number): LocalDoor | undefined {
    return store.getState().calendars[calendarId]?.doors[doorIndex - 1];
  }

  function setDoorFields(calendarId: string, doorIndex: number, fields: Partial<LocalDoor>): void {
    const door = getDoor(calendarId, doorIndex);
    if (!door) return;
    updateCalendar(store, calendarId, (calendar) => updateDoor(calendar, doorIndex, fields));
    clearFailures(store, [door.id]);
  }

  function writeDraft(calendarId: string, doorIndex: number, fields: Partial<LocalDoor>): void {
    const { calendars, openFormCounts } = store.getState();
    const calendar = calendars[calendarId];
    const door = calendar?.doors[doorIndex - 1];
    if (!door) return;
    const isSyncDeferred = isSent(calendar) && Boolean(openFormCounts[door.id]);
    setDoorFields(calendarId, doorIndex, { ...fields, isDirty: true, isSyncDeferred });
  }

  function resumeDoorSync(calendarId: string, doorId: string): void {
    updateCalendar(store, calendarId, (calendar) =>
      mapDoor(calendar, doorId, (door) => (door.isSyncDeferred ? { ...door, isSyncDeferred: false } : door)),
    );
  }

  function changeOpenFormCount(doorId: string, change: number): void {
    store.setState(({ openFormCounts }) => ({
      openFormCounts: { ...openFormCounts, [doorId]: (openFormCounts[doorId] ?? 0) + change },
    }));
  }

  return {
    editDoor: (calendarId, doorIndex, draft) => writeDraft(calendarId, doorIndex, { draft }),
    clearDoor: (calendarId, doorIndex) => writeDraft(calendarId, doorIndex, { draft: null, prompt: null }),
    setDoorPrompt: (calendarId, doorIndex, prompt) => setDoorFields(calendarId, doorIndex, { prompt }),
    swapDoors(calendarId, firstIndex, secondIndex) {
      if (firstIndex === secondIndex) return;
      const swap = { requestId: createId(), firstIndex, secondIndex };
      updateCalendar(store, calendarId, (calendar) => ({
        ...calendar,
        doors: exchangeDoors(calendar.doors, swap),
        pendingSwaps: [...calendar.pendingSwaps, swap],
      }));
    },
    moveRetainedDraft(calendarId, fromIndex, toIndex) {
      const draft = getDoor(calendarId, fromIndex)?.retainedDraft;
      if (!draft || !getDoor(calendarId, toIndex)) return;
      writeDraft(calendarId, toIndex, { draft });
      setDoorFields(calendarId, fromIndex, { retainedDraft: null });
    },
    discardRetainedDraft: (calendarId, doorIndex) =>
      setDoorFields(calendarId, doorIndex, { retainedDraft: null }),
    beginDoorEditing(calendarId, doorIndex) {
      const door = getDoor(calendarId, doorIndex);
      if (!door) return () => undefined;
      changeOpenFormCount(door.id, 1);
      return (options) => {
        const isLastForm = store.getState().openFormCounts[door.id] === 1;
        if (isLastForm && !options?.isInterrupted) resumeDoorSync(calendarId, door.id);
        changeOpenFormCount(door.id, -1);
      };
    },
  };
}

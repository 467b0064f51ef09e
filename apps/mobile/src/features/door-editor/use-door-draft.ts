import type { DoorType } from '@advent/domain/schemas/door';
import { useRuntime } from '../../runtime-context';
import type { AppState } from '../../store/app-store';
import type { DoorDraft } from '../../store/door-draft';
import type { LocalDoor } from '../../store/local-calendar';
import type { DoorContext, FormProps } from './door-props';
import { createInitialDraft } from './type-change';

type DraftFields = { [T in DoorType]: Parameters<FormProps<T>['onChange']>[0] }[DoorType];

export function selectDoor(state: AppState, { calendarId, doorIndex }: DoorContext): LocalDoor | undefined {
  return state.calendars[calendarId]?.doors[doorIndex - 1];
}

/** A door with only a prompt has a blank draft of the prompt's type, which the first edit stores. */
export function selectDraft(state: AppState, door: DoorContext): DoorDraft | null {
  const localDoor = selectDoor(state, door);
  if (localDoor?.draft) return localDoor.draft;
  return localDoor?.prompt ? createInitialDraft(door, localDoor.prompt.type) : null;
}

/** The returned function ignores fields that arrive after the door was cleared or changed from `type`. */
export function useDraftUpdate(door: DoorContext, type: DoorType | undefined): (fields: DraftFields) => void {
  const { store, actions } = useRuntime();
  return (fields) => {
    const draft = selectDraft(store.getState(), door);
    if (!draft || draft.type !== type) return;
    actions.editDoor(door.calendarId, door.doorIndex, { ...draft, ...fields });
  };
}

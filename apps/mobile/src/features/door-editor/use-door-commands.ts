import type { DoorType } from '@advent/domain/schemas/door';
import { DOOR_TYPE_DETAILS } from '../../components/door-types';
import { useRuntime } from '../../runtime-context';
import { hasDraftInput } from '../../store/door-draft';
import type { DoorContext } from './door-props';
import { convertDraft, createInitialDraft } from './type-change';
import { selectDraft } from './use-door-draft';

interface DoorCommands {
  /** Resolves to false when the creator declines to lose content. */
  changeType: (type: DoorType) => Promise<boolean>;
  clearDoor: () => Promise<void>;
}

// Hermes has no Intl.ListFormat.
function joinWithAnd(items: string[]): string {
  return items.join(', ').replace(/, ([^,]*)$/, ' and $1');
}

export function useDoorCommands(door: DoorContext): DoorCommands {
  const { store, actions, services } = useRuntime();
  const { calendarId, doorIndex } = door;

  async function changeType(type: DoorType): Promise<boolean> {
    const previous = selectDraft(store.getState(), door);
    if (previous?.type === type) return true;
    const { draft, lostContent } = convertDraft(door, previous ?? createInitialDraft(door, type), type);
    const isConfirmed =
      lostContent.length === 0 ||
      (await services.dialogs.confirm({
        title: `Change to “${DOOR_TYPE_DETAILS[type].label}”?`,
        message: `That kind of door has no room for ${joinWithAnd(lostContent)}.`,
        confirmLabel: 'Remove and change',
        isDestructive: true,
      }));
    if (isConfirmed) actions.editDoor(calendarId, doorIndex, draft);
    return isConfirmed;
  }

  async function clearDoor(): Promise<void> {
    const isConfirmed =
      !hasDraftInput(selectDraft(store.getState(), door)) ||
      (await services.dialogs.confirm({
        title: `Clear door ${doorIndex}?`,
        message: 'Everything behind it will be removed.',
        confirmLabel: 'Clear door',
        isDestructive: true,
      }));
    if (isConfirmed) actions.clearDoor(calendarId, doorIndex);
  }

  return { changeType, clearDoor };
}

import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { DOOR_TYPE_DETAILS } from '../../components/door-types';
import { Text } from '../../components/text';
import { useRuntime } from '../../runtime-context';
import { useAppState } from '../../store/hooks';
import { summarizeDoors, type DoorSummary } from '../../store/selectors';
import { navigateToDoor } from './door-navigation';
import type { DoorContext } from './door-props';
import { ReadOnlyDraft } from './read-only-draft';
import { selectDoor } from './use-door-draft';

function hasInput({ status }: DoorSummary): boolean {
  return status === 'filled' || status === 'incomplete';
}

function describeTarget(target: DoorSummary): string {
  const content = hasInput(target) && target.type ? DOOR_TYPE_DETAILS[target.type].label : 'Empty';
  return `Door ${target.index} · ${content}`;
}

/** An edit that the server displaced, because the recipient opened the door or another phone filled it. */
export function RetainedDraft({ door }: { door: DoorContext }): ReactElement | null {
  const { store, actions, services } = useRuntime();
  const { calendarId, doorIndex } = door;
  const retainedDraft = useAppState((state) => selectDoor(state, door)?.retainedDraft);
  if (!retainedDraft) return null;

  async function chooseTarget(): Promise<DoorSummary | undefined> {
    const calendar = store.getState().calendars[calendarId];
    const unopenedDoors = calendar ? summarizeDoors(calendar).filter(({ isOpened }) => !isOpened) : [];
    const targets = [
      ...unopenedDoors.filter((target) => !hasInput(target)),
      ...unopenedDoors.filter(hasInput),
    ];
    const choice = await services.dialogs.chooseAction({
      title: targets.length > 0 ? 'Move it to which door?' : 'Every door has been opened',
      actions: targets.map((target) => ({ value: String(target.index), label: describeTarget(target) })),
    });
    return targets.find(({ index }) => String(index) === choice);
  }

  async function moveDraft(): Promise<void> {
    const target = await chooseTarget();
    if (!target) return;
    const isConfirmed =
      !hasInput(target) ||
      (await services.dialogs.confirm({
        title: `Replace what’s behind door ${target.index}?`,
        message: 'What’s there now will be removed.',
        confirmLabel: 'Replace',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    actions.moveRetainedDraft(calendarId, doorIndex, target.index);
    navigateToDoor(calendarId, target.index);
  }

  async function discardDraft(): Promise<void> {
    const isConfirmed = await services.dialogs.confirm({
      title: 'Discard this version?',
      message: 'You won’t be able to get it back.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) actions.discardRetainedDraft(calendarId, doorIndex);
  }

  return (
    <>
      <Text role="heading" variant="heading">
        Your newer version is safe
      </Text>
      <Text color="textMuted">
        The door was opened or changed before it arrived, so you can put it behind another one.
      </Text>
      <ReadOnlyDraft door={door} draft={retainedDraft} />
      <Button label="Move to another door" icon={ArrowRightLeft} onPress={() => void moveDraft()} />
      <Button label="Discard this version" variant="plain" isCompact onPress={() => void discardDraft()} />
      <Text role="heading" variant="heading">
        Behind this door
      </Text>
    </>
  );
}

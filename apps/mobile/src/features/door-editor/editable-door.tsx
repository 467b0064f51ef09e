import type { DoorType } from '@advent/domain/schemas/door';
import { usePreventRemove } from 'expo-router/react-navigation';
import Shapes from 'lucide-react-native/icons/shapes';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ConnectionBanner } from '../../components/connection-banner';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useActions, useAppState, useDoorEditing } from '../../store/hooks';
import { DoorFooter } from './door-footer';
import { DoorHeader } from './door-header';
import type { DoorContext } from './door-props';
import { DoorStylePicker } from './door-style-picker';
import { DoorToolbar } from './door-toolbar';
import { DoorForm } from './forms/door-form';
import { IdeaCard, type Idea } from './idea-card';
import { RetainedDraft } from './retained-draft';
import { SyncFailureBanner } from './sync-status';
import { TypePicker } from './type-picker';
import { useDoorCommands } from './use-door-commands';
import { selectDoor, selectDraft } from './use-door-draft';

/** Selects nothing that a keystroke changes; only `DoorForm` does. */
export function EditableDoor({ door }: { door: DoorContext }): ReactElement {
  useDoorEditing(door.calendarId, door.doorIndex);
  const { setDoorPrompt } = useActions();
  const { changeType, clearDoor } = useDoorCommands(door);
  const type = useAppState((state) => selectDraft(state, door)?.type);
  const prompt = useAppState((state) => selectDoor(state, door)?.prompt);
  const [isChangingType, setIsChangingType] = useState(false);

  // The header button, Android's back button and the iOS swipe all return from the picker to the form.
  usePreventRemove(isChangingType, () => setIsChangingType(false));

  async function chooseType(nextType: DoorType, idea?: Idea): Promise<void> {
    if (!(await changeType(nextType))) return;
    if (idea) setDoorPrompt(door.calendarId, door.doorIndex, idea);
    setIsChangingType(false);
  }

  if (!type || isChangingType) {
    return (
      <Screen key="picker" header={<DoorHeader door={door} />}>
        <ConnectionBanner />
        <RetainedDraft door={door} />
        <TypePicker
          scene={door.settings.scene}
          selectedType={type}
          onChoose={(nextType) => void chooseType(nextType)}
        />
        <IdeaCard onChoose={(idea) => void chooseType(idea.type, idea)} />
      </Screen>
    );
  }

  const menuItems = [
    { label: 'Change type', icon: Shapes, onPress: () => setIsChangingType(true) },
    { label: 'Clear this door', icon: Trash2, isDestructive: true, onPress: () => void clearDoor() },
  ];

  return (
    <Screen
      key="form"
      header={<DoorHeader door={door} menuItems={menuItems} />}
      footer={<DoorFooter door={door} />}
    >
      <ConnectionBanner />
      <SyncFailureBanner door={door} />
      <RetainedDraft door={door} />
      <DoorToolbar door={door} type={type} onChangeType={() => setIsChangingType(true)} />
      {prompt?.type === type && (
        <Text variant="script" isCentered style={styles.prompt}>
          {prompt.prompt}
        </Text>
      )}
      <DoorForm door={door} />
      <DoorStylePicker door={door} type={type} />
    </Screen>
  );
}

const styles = StyleSheet.create({ prompt: { fontSize: 25, lineHeight: 28 } });

import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import Eye from 'lucide-react-native/icons/eye';
import Pointer from 'lucide-react-native/icons/pointer';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/button';
import { FieldGroup } from '../../../components/field-group';
import { ColorSwatches } from '../color-swatches';
import type { FormProps } from '../door-props';
import { ScratchPreview } from '../previews/scratch-preview';
import { FoilSwatch } from '../scratch/foil-swatch';
import { ScratchableFoil } from '../scratch/scratchable-foil';
import { NoteField } from './note-field';
import { PhotoControls } from './photo-controls';
import { usePhotoImport } from './use-photo-import';

export function ScratchForm({ door, draft, onChange }: FormProps<'scratch'>): ReactElement {
  const photoImport = usePhotoImport(door.calendarId, onChange);
  // The card takes touches only during a trial, so that it does not block scrolling otherwise.
  const [trial, setTrial] = useState({ count: 0, isActive: false });

  function startTrial(): void {
    Keyboard.dismiss();
    setTrial({ count: trial.count + 1, isActive: true });
  }

  function revealCard(): void {
    void notificationAsync(NotificationFeedbackType.Success);
    setTrial({ ...trial, isActive: false });
  }

  const foil =
    trial.count > 0 ? (
      <ScratchableFoil
        key={trial.count}
        color={draft.coverColor}
        isRevealed={!trial.isActive}
        onReveal={revealCard}
      />
    ) : undefined;

  return (
    <>
      <ScratchPreview door={door} draft={draft} foil={foil} />
      {trial.isActive ? (
        <Button
          label="Reveal without scratching"
          icon={Eye}
          variant="secondary"
          isCompact
          onPress={revealCard}
        />
      ) : (
        <Button
          label={trial.count > 0 ? 'Try it again' : 'Try it'}
          icon={Pointer}
          variant="secondary"
          isCompact
          onPress={startTrial}
        />
      )}
      <NoteField
        label="Hidden message"
        placeholder="We’re going to Lisbon in March!"
        value={draft.text}
        onChange={onChange}
      />
      <FieldGroup label="Cover colour">
        <ColorSwatches
          noun="cover"
          selectedColor={draft.coverColor}
          borderRadius={24}
          onSelect={(coverColor) => {
            setTrial({ count: 0, isActive: false });
            onChange({ coverColor });
          }}
          renderSwatch={(color, size) => <FoilSwatch color={color} size={size} />}
        />
      </FieldGroup>
      <FieldGroup label="Hidden photo">
        <PhotoControls door={door} photoImport={photoImport} mediaIds={draft.mediaIds} onChange={onChange} />
      </FieldGroup>
    </>
  );
}

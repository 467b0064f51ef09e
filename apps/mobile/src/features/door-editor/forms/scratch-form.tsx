import { CARD_PALETTES } from '@advent/design/tokens';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { LinearGradient } from 'expo-linear-gradient';
import Eye from 'lucide-react-native/icons/eye';
import Pointer from 'lucide-react-native/icons/pointer';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/button';
import { FieldGroup } from '../../../components/field-group';
import { ColorSwatches } from '../color-swatches';
import type { FormProps } from '../door-props';
import { ScratchPreview } from '../previews/scratch-preview';
import { SHEEN_COLORS, SHEEN_POSITIONS } from '../scratch/foil';
import { ScratchableFoil } from '../scratch/scratchable-foil';
import { NoteField } from './note-field';
import { PhotoControls } from './photo-controls';

export function ScratchForm({ door, draft, onChange }: FormProps<'scratch'>): ReactElement {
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
      <FieldGroup label="Cover colour">
        <ColorSwatches
          noun="cover"
          selectedColor={draft.coverColor}
          borderRadius={24}
          onSelect={(coverColor) => {
            setTrial({ count: 0, isActive: false });
            onChange({ coverColor });
          }}
          renderSwatch={(color, size) => (
            <LinearGradient
              colors={SHEEN_COLORS}
              locations={SHEEN_POSITIONS}
              start={{ x: 0, y: 0 }}
              end={{ x: 1, y: 1 }}
              style={{ width: size, height: size, backgroundColor: CARD_PALETTES[color].base }}
            />
          )}
        />
      </FieldGroup>
      <NoteField
        label="Hidden message"
        placeholder="We’re going to Lisbon in March!"
        value={draft.text}
        onChange={onChange}
      />
      <FieldGroup label="Hidden photo">
        <PhotoControls door={door} mediaIds={draft.mediaIds} onChange={onChange} />
      </FieldGroup>
    </>
  );
}

import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import type { FormProps } from '../door-props';
import { PhotoPreview } from '../previews/photo-preview';
import { NoteField } from './note-field';
import { PhotoControls } from './photo-controls';
import { usePhotoImport } from './use-photo-import';

export function PhotoForm({ door, draft, onChange }: FormProps<'photo'>): ReactElement {
  const photoImport = usePhotoImport(door.calendarId, onChange);
  const isFrameTappable = draft.mediaIds.length === 0 && photoImport.busySource === null;
  return (
    <>
      {/* A shortcut for "Choose photo", which screen readers already announce. */}
      <Pressable
        accessible={false}
        onPress={isFrameTappable ? () => void photoImport.importPhoto('library') : undefined}
      >
        <PhotoPreview door={door} draft={draft} />
      </Pressable>
      <PhotoControls door={door} photoImport={photoImport} mediaIds={draft.mediaIds} onChange={onChange} />
      <NoteField
        label="Note"
        placeholder="What do you remember about it?"
        value={draft.text}
        onChange={onChange}
      />
    </>
  );
}

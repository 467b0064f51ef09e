import type { ReactElement } from 'react';
import type { FormProps } from '../door-props';
import { PhotoPreview } from '../previews/photo-preview';
import { NoteField } from './note-field';
import { PhotoControls } from './photo-controls';

export function PhotoForm({ door, draft, onChange }: FormProps<'photo'>): ReactElement {
  return (
    <>
      <PhotoPreview door={door} draft={draft} />
      <PhotoControls door={door} mediaIds={draft.mediaIds} onChange={onChange} />
      <NoteField
        label="Note"
        placeholder="What do you remember about it?"
        value={draft.text}
        onChange={onChange}
      />
    </>
  );
}

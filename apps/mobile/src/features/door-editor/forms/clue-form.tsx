import type { ReactElement } from 'react';
import { FieldGroup } from '../../../components/field-group';
import type { FormProps } from '../door-props';
import { CluePreview } from '../previews/clue-preview';
import { NoteField } from './note-field';
import { PhotoControls } from './photo-controls';
import { usePhotoImport } from './use-photo-import';

export function ClueForm({ door, draft, onChange }: FormProps<'clue'>): ReactElement {
  const photoImport = usePhotoImport(door.calendarId, onChange);
  return (
    <>
      <CluePreview door={door} draft={draft} />
      <NoteField
        label="Your clue"
        placeholder="I’m cold inside but I hum all night…"
        hint="Remember to hide the gift before this door opens."
        value={draft.text}
        onChange={onChange}
      />
      <FieldGroup label="Photo hint (optional)">
        <PhotoControls door={door} photoImport={photoImport} mediaIds={draft.mediaIds} onChange={onChange} />
      </FieldGroup>
    </>
  );
}

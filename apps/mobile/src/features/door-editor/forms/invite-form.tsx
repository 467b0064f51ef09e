import type { ReactElement } from 'react';
import type { FormProps } from '../door-props';
import { EventDateFields } from '../invite/event-date-fields';
import { PlaceField } from '../invite/place-field';
import { InvitePreview } from '../previews/invite-preview';
import { NoteField } from './note-field';

export function InviteForm({ door, draft, onChange }: FormProps<'invite'>): ReactElement {
  return (
    <>
      <InvitePreview door={door} draft={draft} />
      <PlaceField draft={draft} onChange={onChange} />
      <EventDateFields door={door} draft={draft} onChange={onChange} />
      <NoteField
        label="Note"
        placeholder="Wear the big scarf. I’ll bring cocoa."
        value={draft.text}
        onChange={onChange}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import type { FormProps } from '../door-props';
import { QuestionPreview } from '../previews/question-preview';
import { NoteField } from './note-field';

export function QuestionForm({ door, draft, onChange }: FormProps<'question'>): ReactElement {
  return (
    <>
      <QuestionPreview door={door} draft={draft} />
      <NoteField
        label="Your question"
        placeholder="Which ordinary day would you live again?"
        hint={`${door.settings.recipientName} can write back, and you’ll see the answer in Activity.`}
        value={draft.text}
        onChange={onChange}
      />
    </>
  );
}

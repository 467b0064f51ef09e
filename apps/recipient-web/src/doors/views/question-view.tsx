import { TEXT_LIMITS } from '@advent/domain/limits';
import type { OpenedDoor } from '@advent/domain/schemas/recipient';
import type { VNode } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { setReply } from '../../api/calendar-api';
import { Button } from '../../components/button';
import { TextForm, validateRequiredText } from '../../components/text-form';
import { readStoredValue, writeStoredValue } from '../../state/calendar-storage';
import { useDoorAction } from '../../state/use-door-action';
import { Note } from '../objects/note';
import { QuestionCard } from '../objects/question-card';
import styles from './views.module.css';

function SentReply({ reply, onEdit }: { reply: string; onEdit: () => void }): VNode {
  return (
    <div class={styles.stack}>
      <div class={`paper ${styles.reply}`} role="status">
        <p class="eyebrow">Your answer · Sent</p>
        <Note text={reply} />
      </div>
      <Button variant="text" onClick={onEdit}>
        Change my answer
      </Button>
    </div>
  );
}

export function QuestionView({ door, question }: { door: OpenedDoor; question: string }): VNode {
  const { request, submit } = useDoorAction();
  const storageName = `reply-draft-${door.index}` as const;
  // The draft is stored, so it survives closing the door and reloading the page.
  const [draft, setDraft] = useState(() => readStoredValue(storageName));
  const [submittedText, setSubmittedText] = useState<string | null>(null);

  function changeDraft(text: string | null): void {
    setDraft(text);
    writeStoredValue(storageName, text);
  }

  function sendDraft(): void {
    const text = (draft ?? '').trim();
    setSubmittedText(text);
    submit(() => setReply(door.index, text), { ...door, reply: text });
  }

  const isDraftSaved =
    submittedText !== null && submittedText === door.reply && submittedText === draft?.trim();
  useEffect(() => {
    if (!isDraftSaved) return;
    changeDraft(null);
    setSubmittedText(null);
  }, [isDraftSaved]);

  return (
    <>
      <QuestionCard text={question} />
      {door.reply !== null && draft === null ? (
        <SentReply reply={door.reply} onEdit={() => changeDraft(door.reply)} />
      ) : (
        <TextForm
          label="Your answer"
          placeholder="Write it the way you’d say it"
          submitLabel="Send answer"
          isMultiline
          value={draft ?? ''}
          onChange={changeDraft}
          validate={(text) => validateRequiredText(text, TEXT_LIMITS.reply)}
          onSubmit={sendDraft}
          request={request}
        />
      )}
    </>
  );
}

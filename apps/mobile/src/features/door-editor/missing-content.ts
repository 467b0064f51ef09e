import type { DoorType } from '@advent/domain/schemas/door';
import { validateDoorDraft, type DoorDraft } from '../../store/door-draft';

const REQUIRED_STEPS: Record<DoorType, string> = {
  photo: 'Add a photo',
  handwriting: 'Write or draw something',
  voice: 'Record your message',
  scratch: 'Hide a message or a photo',
  coupon: 'Say what it’s good for',
  invite: 'Name the place',
  clue: 'Write the clue',
  question: 'Write your question',
  song: 'Add the song’s title',
};

/** Returns the next step that completes `draft`, or null when it is complete. */
export function getMissingStep(draft: DoorDraft): string | null {
  // The image of a drawing is exported shortly after its last stroke.
  if (draft.type === 'handwriting' && draft.strokes.length > 0) return null;
  const [issue] = validateDoorDraft(draft).error?.issues ?? [];
  if (!issue) return null;
  if (issue.path[0] === 'songUrl') return 'Fix or remove the link';
  if (issue.path[0] === 'eventDateTime') return 'Choose another date';
  return REQUIRED_STEPS[draft.type];
}

import type { DoorType } from '@advent/domain/schemas/door';
import { createDoorDraft, getMediaIds, getPendingComposition, type DoorDraft } from '../../store/door-draft';
import type { DoorContext } from './door-props';
import { getTextEntries } from './draft-text';
import { getDefaultEventDateTime } from './invite/event-date';

const PHOTO_TYPES: readonly DoorType[] = ['photo', 'scratch', 'clue'];

interface TypeChange {
  draft: DoorDraft;
  /** The user's names of the content that `draft` cannot hold, such as "the photo". */
  lostContent: string[];
}

export function createInitialDraft(door: DoorContext, type: DoorType): DoorDraft {
  if (type !== 'invite') return createDoorDraft({ type });
  return createDoorDraft({
    type,
    eventDateTime: getDefaultEventDateTime(door),
    eventTimeZone: door.settings.timeZone,
  });
}

function describeMedia(draft: DoorDraft): string | null {
  if (draft.type === 'handwriting' && draft.strokes.length > 0) return 'the drawing';
  if (getMediaIds(draft).length === 0 && !getPendingComposition(draft)) return null;
  if (draft.type === 'handwriting') return 'the drawing';
  return draft.type === 'voice' ? 'the recording' : 'the photo';
}

/** Converts `previous` to another `type`, retaining its style and every field that both types have. */
export function convertDraft(door: DoorContext, previous: DoorDraft, type: DoorType): TypeChange {
  const initialDraft = createInitialDraft(door, type);
  const textEntries = getTextEntries(previous);
  const retainedEntries = textEntries.filter(({ field }) => field in initialDraft);
  const lostEntries = textEntries.filter(({ field }) => !(field in initialDraft));
  const isMediaRetained = PHOTO_TYPES.includes(previous.type) && PHOTO_TYPES.includes(type);
  const lostMedia = isMediaRetained ? null : describeMedia(previous);
  const lostLabels = lostEntries.map(({ label }) => `the ${label.toLowerCase()}`);
  // A blank invite has only its default date.
  const lostDate = previous.type === 'invite' && textEntries.length > 0 ? 'the date' : null;

  return {
    draft: {
      ...initialDraft,
      ...Object.fromEntries(retainedEntries.map(({ field, value }) => [field, value])),
      ...(isMediaRetained && {
        mediaIds: getMediaIds(previous),
        pendingComposition: getPendingComposition(previous),
      }),
      doorStyle: previous.doorStyle,
    },
    lostContent: [lostMedia, ...lostLabels, lostDate].filter((name) => name !== null),
  };
}

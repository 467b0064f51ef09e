import type { ImageFile } from '../../components/render-offscreen';
import type { Runtime } from '../../runtime';
import { createDoorDraft, type DoorDraft, type DoorDraftOf, hasDraftInput } from '../../store/door-draft';

type DraftWithPhoto = DoorDraftOf<'photo' | 'scratch' | 'clue'>;

function isDraftWithPhoto(draft: DoorDraft | null): draft is DraftWithPhoto {
  return draft?.type === 'photo' || draft?.type === 'scratch' || draft?.type === 'clue';
}

/** False when storing a photo would replace the content of another door type. */
export function canHoldPhoto(draft: DoorDraft | null): boolean {
  return isDraftWithPhoto(draft) || !hasDraftInput(draft);
}

/** Replaces the door's photo and keeps its other fields. */
export async function storeOnDoor(
  { store, actions }: Runtime,
  calendarId: string,
  doorIndex: number,
  file: ImageFile,
): Promise<void> {
  const mediaIds = [await actions.addMedia(calendarId, { kind: 'image', ...file })];
  const draft = store.getState().calendars[calendarId]?.doors[doorIndex - 1]?.draft ?? null;
  const newDraft = isDraftWithPhoto(draft)
    ? { ...draft, mediaIds }
    : createDoorDraft({ type: 'photo', mediaIds, doorStyle: draft?.doorStyle });
  actions.editDoor(calendarId, doorIndex, newDraft);
}

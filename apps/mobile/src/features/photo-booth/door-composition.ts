import type { ImageFile } from '../../components/render-offscreen';
import type { Runtime } from '../../runtime';
import { type Composition, EMPTY_COMPOSITION } from '../../store/composition';
import {
  createDoorDraft,
  type DoorDraft,
  type DoorDraftOf,
  getMediaIds,
  getPendingComposition,
  hasDraftInput,
} from '../../store/door-draft';
import { addPhotos, createBoothPhoto } from './model/edits';

export interface BoothDoor {
  calendarId: string;
  doorIndex: number;
}

interface DoorCompositions {
  /** What the door shows now. */
  exported: Composition;
  /** Edits that are not exported yet. */
  pending: Composition | undefined;
}

type DraftWithPhoto = DoorDraftOf<'photo' | 'scratch' | 'clue'>;

function isDraftWithPhoto(draft: DoorDraft | null): draft is DraftWithPhoto {
  return draft?.type === 'photo' || draft?.type === 'scratch' || draft?.type === 'clue';
}

/** False when storing a photo would replace the content of another door type. */
export function canHoldPhoto(draft: DoorDraft | null): boolean {
  return isDraftWithPhoto(draft) || !hasDraftInput(draft);
}

function getDraft({ store }: Runtime, { calendarId, doorIndex }: BoothDoor): DoorDraft | null {
  return store.getState().calendars[calendarId]?.doors[doorIndex - 1]?.draft ?? null;
}

/** Keeps the draft's other fields. A door without a photo draft becomes a photo door. */
function updateDraft(
  runtime: Runtime,
  door: BoothDoor,
  fields: Partial<Pick<DraftWithPhoto, 'mediaIds' | 'pendingComposition'>>,
): void {
  const draft = getDraft(runtime, door);
  const newDraft = isDraftWithPhoto(draft)
    ? { ...draft, ...fields }
    : createDoorDraft({ type: 'photo', doorStyle: draft?.doorStyle, ...fields });
  runtime.actions.editDoor(door.calendarId, door.doorIndex, newDraft);
}

/** A photo that the booth did not export becomes the only photo of a new composition. */
export function readDoorCompositions(runtime: Runtime, door: BoothDoor): DoorCompositions {
  const draft = getDraft(runtime, door);
  const [mediaId = ''] = getMediaIds(draft);
  const { fileName, width, height, composition } =
    runtime.store.getState().calendars[door.calendarId]?.media[mediaId] ?? {};
  const photos = fileName && width && height ? [createBoothPhoto(mediaId, width / height)] : [];
  const plainComposition = photos.length > 0 ? addPhotos(EMPTY_COMPOSITION, photos) : EMPTY_COMPOSITION;
  return { exported: composition ?? plainComposition, pending: getPendingComposition(draft) };
}

export function storePendingComposition(
  runtime: Runtime,
  door: BoothDoor,
  pendingComposition: Composition | undefined,
): void {
  // An unchanged draft must stay clean, or opening the booth would sync the door.
  if (pendingComposition === getPendingComposition(getDraft(runtime, door))) return;
  updateDraft(runtime, door, { pendingComposition });
}

/** Replaces the door's photo with `file`, which remembers its `composition` for later editing. */
export async function storeExport(
  runtime: Runtime,
  door: BoothDoor,
  file: ImageFile,
  composition: Composition,
): Promise<void> {
  const mediaId = await runtime.actions.addMedia(door.calendarId, { kind: 'image', ...file, composition });
  updateDraft(runtime, door, { mediaIds: [mediaId], pendingComposition: undefined });
}

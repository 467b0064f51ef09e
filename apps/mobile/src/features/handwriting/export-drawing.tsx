import { renderOffscreen } from '../../components/render-offscreen';
import type { Runtime } from '../../runtime';
import type { DoorDraft, DoorDraftOf } from '../../store/door-draft';
import { PAPER_SIZE } from './ink';
import { InkScene } from './ink-scene';

const EXPORT_LONG_SIDE_PIXELS = 1380;

/** Every change of the strokes empties `mediaIds`, so a draft never has an outdated image. */
function isExportPending(draft: DoorDraft | null | undefined): draft is DoorDraftOf<'handwriting'> {
  return draft?.type === 'handwriting' && draft.strokes.length > 0 && draft.mediaIds.length === 0;
}

/** Stores the door's strokes as a transparent PNG. Does nothing unless the export is pending. */
export async function exportDrawing(
  { store, actions }: Runtime,
  calendarId: string,
  doorIndex: number,
): Promise<void> {
  const draft = store.getState().calendars[calendarId]?.doors[doorIndex - 1]?.draft;
  if (!isExportPending(draft)) return;

  // The draft is incomplete until it has the image, and syncing it would empty a sent calendar's door.
  const endDoorEditing = actions.beginDoorEditing(calendarId, doorIndex);
  try {
    const file = await renderOffscreen(
      <InkScene strokes={draft.strokes} />,
      PAPER_SIZE,
      EXPORT_LONG_SIDE_PIXELS,
      'PNG',
    );
    const mediaId = await actions.addMedia(calendarId, { kind: 'drawing', ...file });

    // During the export the door can be moved or get new strokes, so it is found by its strokes.
    store.getState().calendars[calendarId]?.doors.forEach(({ draft: latestDraft }, offset) => {
      if (isExportPending(latestDraft) && latestDraft.strokes === draft.strokes) {
        actions.editDoor(calendarId, offset + 1, { ...latestDraft, mediaIds: [mediaId] });
      }
    });
  } finally {
    endDoorEditing();
  }
}

/** For an export that runs while the door's form is closed, where no banner can report a failure. */
export async function exportDrawingOrAlert(
  runtime: Runtime,
  calendarId: string,
  doorIndex: number,
): Promise<void> {
  try {
    await exportDrawing(runtime, calendarId, doorIndex);
  } catch {
    await runtime.services.dialogs.showAlert({
      title: `Door ${doorIndex} isn't finished`,
      message: "Your handwriting is safe, but it couldn't be added to the door. Open the door to try again.",
    });
  }
}

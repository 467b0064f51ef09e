import { type DoorDraft, getMediaIds, getPendingComposition } from './door-draft';
import type { LocalCalendar } from './local-calendar';

/** Returns the media ids that the Photo Booth needs to edit `draft`. No door shows them, so they are not uploaded. */
export function getSourcePhotoIds({ media }: LocalCalendar, draft: DoorDraft | null): string[] {
  const exportedCompositions = getMediaIds(draft).map((mediaId) => media[mediaId]?.composition);
  return [...exportedCompositions, getPendingComposition(draft)]
    .flatMap((composition) => composition?.photos ?? [])
    .map((photo) => photo.id);
}

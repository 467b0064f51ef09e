import { ApiError } from '../api/api-error';
import { type DoorDraft, getMediaIds } from './door-draft';
import { createEmptyDoor, type LocalCalendar, type LocalDoor, type LocalMedia } from './local-calendar';
import { getSourcePhotoIds } from './source-photos';

/** Copies the doors and cover of `source` into `target`. The media gets new ids and shares its files. */
export function copyCalendarContent(
  source: LocalCalendar,
  target: LocalCalendar,
  createId: () => string,
): LocalCalendar {
  const media: Record<string, LocalMedia> = {};

  function copyMedia(mediaId: string): string {
    const original = source.media[mediaId];
    if (!original?.fileName) throw new ApiError('MEDIA_NOT_DOWNLOADED', `media ${mediaId} has no local file`);
    const id = createId();
    media[id] = { ...original, id, isUploaded: false };
    return id;
  }

  function copyDraft(draft: DoorDraft | null): DoorDraft | null {
    return draft && 'mediaIds' in draft ? { ...draft, mediaIds: getMediaIds(draft).map(copyMedia) } : draft;
  }

  function copyDoor({ draft, prompt }: LocalDoor): LocalDoor {
    return { ...createEmptyDoor(createId()), draft: copyDraft(draft), prompt, isDirty: draft !== null };
  }

  // Source photos never reach the server from the copy, so they keep the ids that the compositions use.
  for (const mediaId of source.doors.flatMap(({ draft }) => getSourcePhotoIds(source, draft))) {
    const sourcePhoto = source.media[mediaId];
    if (sourcePhoto) media[mediaId] = { ...sourcePhoto, isUploaded: false };
  }

  const doors = source.doors.map(copyDoor);
  const coverMediaId = source.coverMediaId && copyMedia(source.coverMediaId);
  return {
    ...target,
    doors,
    media,
    coverMediaId,
    dirty: { ...target.dirty, coverMediaId: coverMediaId !== null },
  };
}

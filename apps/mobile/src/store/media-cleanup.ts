import type { MediaFiles } from '../services/media';
import type { AppStore } from './app-store';
import { getMediaIds } from './door-draft';
import type { LocalCalendar } from './local-calendar';
import { getSourcePhotoIds } from './source-photos';

function getFileNames(calendars: LocalCalendar[]): Set<string> {
  const fileNames = calendars
    .flatMap((calendar) => Object.values(calendar.media))
    .flatMap((media) => [media.fileName, media.thumbnailFileName]);
  return new Set(fileNames.filter((fileName) => fileName !== null));
}

function omitUnusedMedia(calendar: LocalCalendar): LocalCalendar {
  const usedIds = [...calendar.doors, ...calendar.hiddenDoors]
    .flatMap((door) => [door.draft, door.retainedDraft])
    .flatMap((draft) => [...getMediaIds(draft), ...getSourcePhotoIds(calendar, draft)])
    .concat(calendar.coverMediaId ?? []);
  const entries = Object.entries(calendar.media);
  const usedEntries = entries.filter(([id]) => usedIds.includes(id));
  return usedEntries.length === entries.length
    ? calendar
    : { ...calendar, media: Object.fromEntries(usedEntries) };
}

/** A file that cannot be deleted now is tried again at the next launch. */
async function deleteUnusedFiles(
  store: AppStore,
  mediaFiles: MediaFiles,
  fileNames: string[],
): Promise<void> {
  // A duplicated calendar shares its files with the original.
  const usedFileNames = getFileNames(Object.values(store.getState().calendars));
  await Promise.allSettled(fileNames.filter((name) => !usedFileNames.has(name)).map(mediaFiles.deleteFile));
}

/** Call only before the first screen: a form can hold media that no door uses yet. */
export async function deleteUnusedMedia(store: AppStore, mediaFiles: MediaFiles): Promise<void> {
  const entries = Object.values(store.getState().calendars).map(
    (calendar) => [calendar.id, omitUnusedMedia(calendar)] as const,
  );
  store.setState({ calendars: Object.fromEntries(entries) });
  await deleteUnusedFiles(store, mediaFiles, await mediaFiles.listFileNames());
}

export function deleteFilesOfRemovedCalendars(store: AppStore, mediaFiles: MediaFiles): void {
  store.subscribe(({ calendars }, previousState) => {
    const removedCalendars = Object.values(previousState.calendars).filter(({ id }) => !(id in calendars));
    if (removedCalendars.length > 0)
      void deleteUnusedFiles(store, mediaFiles, [...getFileNames(removedCalendars)]);
  });
}

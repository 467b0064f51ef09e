import type { Services } from '../services/services';
import type { AppStore } from './app-store';
import { deleteFilesOfRemovedCalendars, deleteUnusedMedia } from './media-cleanup';
import { persistChanges } from './persist-changes';
import { readState } from './read-state';

export async function loadStore(store: AppStore, { storage, mediaFiles }: Services): Promise<void> {
  const { state, hasUnreadableRecords } = await readState(storage);
  store.setState(state);
  // An unreadable record can refer to any file.
  if (!hasUnreadableRecords) await deleteUnusedMedia(store, mediaFiles);
  persistChanges(store, storage);
  deleteFilesOfRemovedCalendars(store, mediaFiles);
}

import type { Services } from '../services/services';
import { CALENDAR_KEY_PREFIX, DOOR_KEY_PREFIX, UNREADABLE_KEY_PREFIX } from './stored-records';

const KEY_PREFIXES = [CALENDAR_KEY_PREFIX, DOOR_KEY_PREFIX, UNREADABLE_KEY_PREFIX];

/** Deletes every calendar record and media file, including those that the store could not read. */
export async function deleteStoredCalendars({ storage, mediaFiles }: Services): Promise<void> {
  const allKeys = await storage.getAllKeys();
  const keys = allKeys.filter((key) => KEY_PREFIXES.some((prefix) => key.startsWith(prefix)));
  if (keys.length > 0) await storage.multiRemove(keys);
  // `deleteFilesOfRemovedCalendars` can delete a listed file first. Any remaining file is deleted at launch.
  await Promise.allSettled((await mediaFiles.listFileNames()).map(mediaFiles.deleteFile));
}

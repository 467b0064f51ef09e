import type { Services } from '../services/services';
import { type AppStore, updateCalendar } from './app-store';
import { updateDoor } from './calendar-edits';
import { createDoorDraft } from './door-draft';
import { importMedia, type MediaSource } from './import-media';
import type { LocalCalendar } from './local-calendar';
import { findPhotoSlotIndexes } from './selectors';

export interface MediaActions {
  /** Stores the file and resolves with its media id. It is uploaded once a door or the cover uses it. */
  addMedia: (calendarId: string, source: MediaSource) => Promise<string>;
  /** Puts one photo into each door without input. An unreadable photo is skipped and counted. */
  fillWithPhotos: (
    calendarId: string,
    rawUris: string[],
    onProgress?: (processedCount: number) => void,
  ) => Promise<{ filledCount: number; failedCount: number }>;
}

function fillNextPhotoSlot(calendar: LocalCalendar, mediaId: string): LocalCalendar {
  const [doorIndex] = findPhotoSlotIndexes(calendar);
  if (doorIndex === undefined) return calendar;
  const doorStyle = calendar.doors[doorIndex - 1]?.draft?.doorStyle;
  const draft = createDoorDraft({ type: 'photo', mediaIds: [mediaId], ...(doorStyle && { doorStyle }) });
  return updateDoor(calendar, doorIndex, { draft, isDirty: true, isSyncDeferred: false });
}

export function createMediaActions(store: AppStore, services: Services): MediaActions {
  async function addMedia(calendarId: string, source: MediaSource): Promise<string> {
    const media = await importMedia(services, source);
    updateCalendar(store, calendarId, (calendar) => ({
      ...calendar,
      media: { ...calendar.media, [media.id]: media },
    }));
    return media.id;
  }

  function hasPhotoSlot(calendarId: string): boolean {
    const calendar = store.getState().calendars[calendarId];
    return calendar !== undefined && findPhotoSlotIndexes(calendar).length > 0;
  }

  return {
    addMedia,
    async fillWithPhotos(calendarId, rawUris, onProgress) {
      let filledCount = 0;
      let failedCount = 0;
      // Sequential, because one decoded camera photo can take 200 MB.
      for (const uri of rawUris) {
        if (!hasPhotoSlot(calendarId)) break;
        try {
          const mediaId = await addMedia(calendarId, { kind: 'image', uri });
          updateCalendar(store, calendarId, (calendar) => fillNextPhotoSlot(calendar, mediaId));
          filledCount += 1;
        } catch {
          failedCount += 1;
        }
        onProgress?.(filledCount + failedCount);
      }
      return { filledCount, failedCount };
    },
  };
}

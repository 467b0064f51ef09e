import type { DoorStyle, DoorType } from '@advent/domain/schemas/door';
import type { ApiErrorCode } from '../api/api-error';
import type { AppState } from './app-store';
import { getDoorContent, getMediaIds, hasDraftInput } from './door-draft';
import { hasUnsyncedHeader, isDoorOpened, type LocalCalendar, type LocalDoor } from './local-calendar';
import { memoizeByIdentity } from './memoize-by-identity';

/** `unfinished`: an edit is deferred, because the app ended before the creator left its form. */
export type SyncState =
  | { status: 'synced' | 'pending' | 'unfinished' }
  | { status: 'uploading'; progress: number }
  | { status: 'needs-upload' | 'failed'; errorCode: ApiErrorCode };

/** A calendar without its doors' text, so it does not change while the creator types. */
export interface CalendarSummary extends Pick<
  LocalCalendar,
  'id' | 'createdAt' | 'settings' | 'secret' | 'coverMediaId' | 'revertReason' | 'server'
> {
  status: 'draft' | 'sent' | 'finished';
  filledDoorCount: number;
  /** The doors that `fillWithPhotos` would use. */
  photoSlotCount: number;
}

export interface DoorSummary {
  index: number;
  /** The draft's type, else the prompt's, else null. */
  type: DoorType | null;
  /** `incomplete` and `prompt` doors count as empty. */
  status: 'empty' | 'prompt' | 'incomplete' | 'filled';
  prompt: string | null;
  mediaId: string | null;
  doorStyle: DoorStyle | null;
  isOpened: boolean;
  hasRetainedDraft: boolean;
}

function getDoorStatus({ draft, prompt }: LocalDoor): DoorSummary['status'] {
  if (getDoorContent(draft)) return 'filled';
  if (hasDraftInput(draft)) return 'incomplete';
  return prompt ? 'prompt' : 'empty';
}

export const summarizeDoors = memoizeByIdentity((calendar: LocalCalendar): DoorSummary[] => {
  return calendar.doors.map((door, offset) => ({
    index: offset + 1,
    type: door.draft?.type ?? door.prompt?.type ?? null,
    status: getDoorStatus(door),
    prompt: door.prompt?.prompt ?? null,
    mediaId: getMediaIds(door.draft)[0] ?? null,
    doorStyle: door.draft?.doorStyle ?? null,
    isOpened: isDoorOpened(calendar, offset + 1),
    hasRetainedDraft: door.retainedDraft !== null,
  }));
});

/** Returns the doors without input: photo prompts first, then empty doors, then the other prompts. */
export function findPhotoSlotIndexes(calendar: LocalCalendar): number[] {
  const doors = summarizeDoors(calendar);
  return [
    ...doors.filter((door) => door.status === 'prompt' && door.type === 'photo'),
    ...doors.filter((door) => door.status === 'empty'),
    ...doors.filter((door) => door.status === 'prompt' && door.type !== 'photo'),
  ].map((door) => door.index);
}

export const summarizeCalendar = memoizeByIdentity((calendar: LocalCalendar): CalendarSummary => {
  const { id, createdAt, settings, secret, coverMediaId, revertReason, server } = calendar;
  return {
    id,
    createdAt,
    settings,
    secret,
    coverMediaId,
    revertReason,
    server,
    status: server?.status ?? 'draft',
    filledDoorCount: calendar.doors.filter((door) => getDoorContent(door.draft)).length,
    photoSlotCount: findPhotoSlotIndexes(calendar).length,
  };
});

/** Returns the media that the server needs: the cover, then each complete door's in unlock order. */
function getRequiredMediaIds(calendar: LocalCalendar): string[] {
  const doorMediaIds = calendar.doors.flatMap((door) => getMediaIds(getDoorContent(door.draft)));
  return calendar.coverMediaId ? [calendar.coverMediaId, ...doorMediaIds] : doorMediaIds;
}

type EditStatus = 'synced' | 'pending' | 'unfinished';

function getEditStatus({ openFormCounts }: AppState, doors: LocalDoor[], hasOtherEdits: boolean): EditStatus {
  const dirtyDoors = doors.filter((door) => door.isDirty);
  if (hasOtherEdits || dirtyDoors.some((door) => !door.isSyncDeferred || openFormCounts[door.id]))
    return 'pending';
  return dirtyDoors.length > 0 ? 'unfinished' : 'synced';
}

function getSyncState(
  state: AppState,
  ownIds: string[],
  mediaIds: string[],
  editStatus: EditStatus,
): SyncState {
  const errorCode = ownIds.map((id) => state.failures[id]).find(Boolean);
  if (errorCode) return { status: 'failed', errorCode };
  const progress = mediaIds.map((id) => state.uploadProgress[id]).find((value) => value !== undefined);
  if (progress !== undefined) return { status: 'uploading', progress };
  const uploadErrorCode = mediaIds.map((id) => state.failures[id]).find(Boolean);
  if (uploadErrorCode) return { status: 'needs-upload', errorCode: uploadErrorCode };
  return { status: editStatus };
}

export function getDoorSyncState(state: AppState, calendarId: string, doorIndex: number): SyncState {
  const calendar = state.calendars[calendarId];
  const door = calendar?.doors[doorIndex - 1];
  if (!door) return { status: 'synced' };
  const isSwapPending = calendar.pendingSwaps.some(
    (swap) => swap.firstIndex === doorIndex || swap.secondIndex === doorIndex,
  );
  return getSyncState(
    state,
    [door.id],
    getMediaIds(getDoorContent(door.draft)),
    getEditStatus(state, [door], isSwapPending),
  );
}

/** Returns the first door whose sync state matches `predicate`. */
export function findDoorBySyncState(
  state: AppState,
  calendarId: string,
  predicate: (syncState: SyncState) => boolean,
): { index: number; syncState: SyncState } | undefined {
  return state.calendars[calendarId]?.doors
    .map((_door, offset) => ({
      index: offset + 1,
      syncState: getDoorSyncState(state, calendarId, offset + 1),
    }))
    .find(({ syncState }) => predicate(syncState));
}

/** While uploading, `progress` is the uploaded share of all the calendar's media. */
export function getCalendarSyncState(state: AppState, calendarId: string): SyncState {
  const calendar = state.calendars[calendarId];
  if (!calendar) return { status: 'synced' };
  const mediaIds = getRequiredMediaIds(calendar);
  const syncState = getSyncState(
    state,
    [calendarId, ...calendar.doors.map(({ id }) => id)],
    mediaIds,
    getEditStatus(state, calendar.doors, hasUnsyncedHeader(calendar)),
  );
  if (syncState.status !== 'uploading') return syncState;
  const uploadedCount = mediaIds.filter((id) => calendar.media[id]?.isUploaded).length;
  return { status: 'uploading', progress: (uploadedCount + syncState.progress) / mediaIds.length };
}

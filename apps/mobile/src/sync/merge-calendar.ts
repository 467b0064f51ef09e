import { calendarSettingsSchema, type CreatorCalendar } from '@advent/domain/schemas/calendar';
import type { DoorContent } from '@advent/domain/schemas/door';
import isEqual from 'fast-deep-equal';
import { applySettings, convertSwapsToEdits } from '../store/calendar-edits';
import { createDoorDraft, getDoorContent, getMediaIds, hasDraftInput } from '../store/door-draft';
import type { LocalCalendar, LocalDoor, LocalMedia } from '../store/local-calendar';

/** Marks everything for upload, because the server no longer has this draft. */
export function markUnsynced(calendar: LocalCalendar): LocalCalendar {
  const secret = calendar.secret?.answer ? calendar.secret : null;
  const media = Object.values(calendar.media).map(
    (item) => [item.id, { ...item, isUploaded: false }] as const,
  );
  return {
    ...calendar,
    server: null,
    secret,
    doors: convertSwapsToEdits(calendar).doors.map((door) =>
      door.draft ? { ...door, isDirty: true } : door,
    ),
    pendingSwaps: [],
    media: Object.fromEntries(media),
    dirty: { settings: true, secret: secret !== null, coverMediaId: calendar.coverMediaId !== null },
  };
}

/** Stores the answer to a write. Another `createdAt` means that the write recreated a dropped draft. */
export function storeServerAnswer(calendar: LocalCalendar, server: CreatorCalendar): LocalCalendar {
  const isRecreated = calendar.server !== null && calendar.server.createdAt !== server.createdAt;
  return { ...(isRecreated ? markUnsynced(calendar) : calendar), server };
}

/** Replaces the draft with `content`, and retains input that the server has never stored. */
export function adoptServerContent(door: LocalDoor, content: DoorContent | null): LocalDoor {
  const localContent = getDoorContent(door.draft);
  // The JSON round trip drops undefined fields, as the request did.
  if (isEqual(JSON.parse(JSON.stringify(localContent)), content)) {
    return door.isDirty ? { ...door, isDirty: false, isSyncDeferred: false } : door;
  }
  const hasUnsyncedInput = hasDraftInput(door.draft) && (door.isDirty || localContent === null);
  return {
    ...door,
    draft: content && createDoorDraft(content),
    retainedDraft: hasUnsyncedInput ? door.draft : door.retainedDraft,
    isDirty: false,
    isSyncDeferred: false,
  };
}

/** Adds the media that the server's doors and cover use, for the download queue. */
export function addServerMedia(calendar: LocalCalendar, server: CreatorCalendar): LocalCalendar {
  const usedIds = [server.coverMediaId, ...server.doors.flatMap((door) => getMediaIds(door.content))];
  const media: Record<string, LocalMedia> = { ...calendar.media };
  for (const { id, kind, width, height, durationSec } of server.media.filter((item) =>
    usedIds.includes(item.id),
  )) {
    media[id] ??= {
      id,
      kind,
      width,
      height,
      durationSec,
      fileName: null,
      thumbnailFileName: null,
      isUploaded: true,
    };
  }
  return { ...calendar, media };
}

function mergeSecret({ secret, dirty }: LocalCalendar, server: CreatorCalendar): LocalCalendar['secret'] {
  if (dirty.secret || secret?.question === server.secretQuestion) return secret;
  return server.secretQuestion === null ? null : { question: server.secretQuestion, answer: null };
}

interface MergeOptions {
  createId: () => string;
  openFormCounts: Record<string, number>;
}

/** Adopts the server's value of every field and door that has no unsynced edit and no open form. */
export function mergeCalendar(
  local: LocalCalendar,
  server: CreatorCalendar,
  { createId, openFormCounts }: MergeOptions,
): LocalCalendar {
  const calendar = addServerMedia(storeServerAnswer(local, server), server);
  // Until a swap is confirmed, the local and the server's door indexes differ.
  if (calendar.pendingSwaps.length > 0) return calendar;

  const settings = calendar.dirty.settings ? calendar.settings : calendarSettingsSchema.parse(server);
  const resized = applySettings(calendar, settings, createId);
  const doors = resized.doors.map((door, offset) => {
    const serverDoor = server.doors[offset];
    const isFilledWhileHidden = offset >= calendar.doors.length && serverDoor?.content;
    const hasLocalEdit = door.isDirty && !isFilledWhileHidden;
    if (!serverDoor || hasLocalEdit || openFormCounts[door.id]) return door;
    return adoptServerContent(door, serverDoor.content);
  });
  return {
    ...resized,
    doors,
    secret: mergeSecret(calendar, server),
    coverMediaId: calendar.dirty.coverMediaId ? calendar.coverMediaId : server.coverMediaId,
  };
}

export function createCalendarFromServer(server: CreatorCalendar, createId: () => string): LocalCalendar {
  const emptyCalendar: LocalCalendar = {
    id: server.id,
    createdAt: server.createdAt,
    settings: calendarSettingsSchema.parse(server),
    secret: null,
    coverMediaId: null,
    media: {},
    dirty: { settings: false, secret: false, coverMediaId: false },
    pendingSwaps: [],
    revertReason: null,
    server,
    doors: [],
    hiddenDoors: [],
  };
  return mergeCalendar(emptyCalendar, server, { createId, openFormCounts: {} });
}

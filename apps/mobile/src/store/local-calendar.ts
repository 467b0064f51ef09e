import { MEDIA_KINDS } from '@advent/domain/options';
import { calendarSettingsSchema, creatorCalendarSchema } from '@advent/domain/schemas/calendar';
import { type DoorType, swapDoorsRequestSchema } from '@advent/domain/schemas/door';
import { z } from 'zod';
import { compositionSchema } from './composition';
import { doorDraftSchema } from './door-draft';

const doorTypeSchema = z.custom<DoorType>((type) => doorDraftSchema.safeParse({ type }).success);

export const localDoorSchema = z.object({
  /** Identifies the door across swaps, and is part of its storage key. */
  id: z.string(),
  draft: doorDraftSchema.nullable(),
  /** A template's suggestion. It counts as empty and never leaves the phone. */
  prompt: z.object({ type: doorTypeSchema, prompt: z.string() }).nullable(),
  /** An edit that the server's content displaced, such as one rejected with `DOOR_ALREADY_OPENED`. */
  retainedDraft: doorDraftSchema.nullable(),
  /** True from an edit until the server has confirmed that edit. */
  isDirty: z.boolean(),
  /** True from an edit in the form of a sent calendar's door until the creator leaves that form. */
  isSyncDeferred: z.boolean(),
});
export type LocalDoor = z.infer<typeof localDoorSchema>;

const localMediaSchema = z.object({
  id: z.string(),
  kind: z.enum(MEDIA_KINDS),
  width: z.number().nullable(),
  height: z.number().nullable(),
  durationSec: z.number().nullable(),
  /** Null until media from another phone has been downloaded. Audio has no thumbnail. */
  fileName: z.string().nullable(),
  thumbnailFileName: z.string().nullable(),
  isUploaded: z.boolean(),
  /** What the Photo Booth exported this image from. */
  composition: compositionSchema.optional(),
});
export type LocalMedia = z.infer<typeof localMediaSchema>;

export const calendarHeaderSchema = z.object({
  id: z.string(),
  createdAt: z.string(),
  settings: calendarSettingsSchema,
  /** `answer` is null when it was set on another phone, because the server stores only its hash. */
  secret: z.object({ question: z.string(), answer: z.string().nullable() }).nullable(),
  coverMediaId: z.string().nullable(),
  media: z.record(z.string(), localMediaSchema),
  /** The fields whose latest edit the server has not confirmed. */
  dirty: z.object({ settings: z.boolean(), secret: z.boolean(), coverMediaId: z.boolean() }),
  /** Swaps that are applied to `doors` and not yet confirmed, oldest first. */
  pendingSwaps: z.array(swapDoorsRequestSchema),
  /** Why the server refused a swap or schedule change, which was then undone. */
  revertReason: z.enum(['DOOR_ALREADY_OPENED', 'SWAP_REFUSED', 'SCHEDULE_LOCKED', 'DATE_IN_PAST']).nullable(),
  /** The server's latest answer; null until the calendar is stored there. */
  server: creatorCalendarSchema.nullable(),
});
type CalendarHeader = z.infer<typeof calendarHeaderSchema>;

export interface LocalCalendar extends CalendarHeader {
  /** Always `settings.length` entries, door 1 first. */
  doors: LocalDoor[];
  /** The doors cut off by a shorter length. They return when the calendar is lengthened. */
  hiddenDoors: LocalDoor[];
}

export function createEmptyDoor(id: string): LocalDoor {
  return { id, draft: null, prompt: null, retainedDraft: null, isDirty: false, isSyncDeferred: false };
}

export function isSent(calendar: Pick<LocalCalendar, 'server'>): boolean {
  return calendar.server !== null && calendar.server.status !== 'draft';
}

/** Returns true when the server has not confirmed a swap or a field outside the doors. */
export function hasUnsyncedHeader({ dirty, pendingSwaps }: LocalCalendar): boolean {
  return Object.values(dirty).includes(true) || pendingSwaps.length > 0;
}

/** An opened empty door can still be filled, so it does not count. */
export function isDoorOpened(calendar: Pick<LocalCalendar, 'server'>, doorIndex: number): boolean {
  const serverDoor = calendar.server?.doors[doorIndex - 1];
  return Boolean(serverDoor?.openedAt && serverDoor.content);
}

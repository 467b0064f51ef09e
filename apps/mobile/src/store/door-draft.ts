import { CARD_COLORS } from '@advent/domain/options';
import {
  type DoorContent,
  doorContentSchema,
  doorStyleSchema,
  type DoorType,
} from '@advent/domain/schemas/door';
import { z } from 'zod';
import { type Composition, compositionSchema } from './composition';
import { memoizeByIdentity } from './memoize-by-identity';

// A draft has the fields of its door type without their rules, so a half-written door can be stored.
const baseSchema = z.object({ doorStyle: doorStyleSchema.optional() });
const text = z.string().default('');
const mediaIds = z.array(z.string()).default([]);
/** Photo Booth edits that are not exported yet. Stored on this phone only. */
const pendingComposition = compositionSchema.optional();

const strokeSchema = z.object({
  color: z.string(),
  width: z.number(),
  points: z.array(z.tuple([z.number(), z.number()])),
});
export type Stroke = z.infer<typeof strokeSchema>;

export const doorDraftSchema = z.discriminatedUnion('type', [
  baseSchema.extend({ type: z.literal('photo'), text, mediaIds, pendingComposition }),
  baseSchema.extend({
    type: z.literal('handwriting'),
    text,
    mediaIds,
    /** Stored on this phone only, so that the drawing stays editable. */
    strokes: z.array(strokeSchema).default([]),
  }),
  baseSchema.extend({ type: z.literal('voice'), title: text, mediaIds }),
  baseSchema.extend({
    type: z.literal('scratch'),
    coverColor: z.enum(CARD_COLORS).default('gold'),
    text,
    mediaIds,
    pendingComposition,
  }),
  baseSchema.extend({ type: z.literal('coupon'), title: text, text }),
  baseSchema.extend({
    type: z.literal('invite'),
    placeName: text,
    /** Stored on this phone only, to label the chosen search result. */
    placeAddress: z.string().optional(),
    lat: z.number().optional(),
    lng: z.number().optional(),
    eventDateTime: text,
    eventTimeZone: text,
    text,
  }),
  baseSchema.extend({ type: z.literal('clue'), text, mediaIds, pendingComposition }),
  baseSchema.extend({ type: z.literal('question'), text }),
  baseSchema.extend({ type: z.literal('song'), title: text, artist: text, songUrl: text, text }),
]);
export type DoorDraft = z.infer<typeof doorDraftSchema>;
export type DoorDraftOf<T extends DoorType> = Extract<DoorDraft, { type: T }>;

/** Fills every missing field with its empty value: `createDoorDraft({ type: 'song' })`. */
export function createDoorDraft(fields: z.input<typeof doorDraftSchema> | { type: DoorType }): DoorDraft {
  return doorDraftSchema.parse(fields);
}

/** Validates with the server's schema. The issues' paths name the draft's fields. */
export function validateDoorDraft(draft: DoorDraft): z.ZodSafeParseResult<DoorContent> {
  if (draft.type !== 'song') return doorContentSchema.safeParse(draft);
  const { songUrl, ...draftWithoutUrl } = draft;
  return doorContentSchema.safeParse(songUrl.trim() === '' ? draftWithoutUrl : draft);
}

const parseContent = memoizeByIdentity((draft: DoorDraft) => validateDoorDraft(draft).data ?? null);

/** Returns what the recipient will see, or null when `draft` is missing or incomplete. */
export function getDoorContent(draft: DoorDraft | null): DoorContent | null {
  return draft && parseContent(draft);
}

export function getMediaIds(door: DoorDraft | DoorContent | null): string[] {
  return door && 'mediaIds' in door ? door.mediaIds : [];
}

export function getPendingComposition(draft: DoorDraft | null): Composition | undefined {
  return draft && 'pendingComposition' in draft ? draft.pendingComposition : undefined;
}

/** Returns true when the creator has typed, drawn or attached anything. */
export function hasDraftInput(draft: DoorDraft | null): boolean {
  if (!draft) return false;
  const fields: Partial<Record<'type' | 'text' | 'title' | 'artist' | 'songUrl' | 'placeName', string>> =
    draft;
  const texts = [fields.text, fields.title, fields.artist, fields.songUrl, fields.placeName];
  const hasStrokes = draft.type === 'handwriting' && draft.strokes.length > 0;
  const hasMedia = getMediaIds(draft).length > 0 || getPendingComposition(draft) !== undefined;
  return hasStrokes || hasMedia || texts.some((value) => value?.trim());
}

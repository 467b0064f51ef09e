import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { calendarSettingsSchema } from './calendar';
import { doorContentSchema, doorStyleSchema } from './door';
import { createRequiredTextSchema, doorIndexSchema, instantSchema, requestIdSchema } from './fields';
import { mediaSchema } from './media';

const closedDoorSchema = z.object({
  index: doorIndexSchema,
  unlockAt: instantSchema,
  doorStyle: doorStyleSchema.optional(),
});

export const openedDoorSchema = closedDoorSchema.extend({
  /** Null when the viewer sees a door that the recipient has not opened. */
  openedAt: instantSchema.nullable(),
  /** Null for an empty door. */
  content: doorContentSchema.nullable(),
  media: z.array(mediaSchema),
  /** An invite's `eventDateTime`, resolved in its zone. */
  eventAt: instantSchema.nullable(),
  reaction: z.string().nullable(),
  reply: z.string().nullable(),
  revealedAt: instantSchema.nullable(),
  redeemedAt: instantSchema.nullable(),
});
export type OpenedDoor = z.infer<typeof openedDoorSchema>;

/** Narrow with `'content' in door`. */
const recipientDoorSchema = z.union([openedDoorSchema, closedDoorSchema]);
export type RecipientDoor = z.infer<typeof recipientDoorSchema>;

const recipientCalendarSchema = calendarSettingsSchema
  .pick({
    title: true,
    recipientName: true,
    length: true,
    style: true,
    cardColor: true,
    scene: true,
    timeZone: true,
  })
  .extend({
    access: z.literal('granted'),
    /** `preview` unlocks every door and records nothing; `album` is the creator's read-only album. */
    viewer: z.enum(['recipient', 'preview', 'album']),
    serverNow: instantSchema,
    /** Seeds the door positions; stable when the link is replaced. */
    layoutSeed: z.int(),
    cover: mediaSchema.nullable(),
    purgeAt: instantSchema.nullable(),
    keepStatus: z.enum(['unavailable', 'allowed', 'kept']),
    doors: z.array(recipientDoorSchema),
  });
export type RecipientCalendar = z.infer<typeof recipientCalendarSchema>;

const gatedCalendarSchema = z.object({
  access: z.literal('gated'),
  serverNow: instantSchema,
  question: z.string(),
  pausedUntil: instantSchema.nullable(),
});
export type GatedCalendar = z.infer<typeof gatedCalendarSchema>;

export const recipientResponseSchema = z.discriminatedUnion('access', [
  recipientCalendarSchema,
  gatedCalendarSchema,
]);
export type RecipientResponse = z.infer<typeof recipientResponseSchema>;

/** The JSON that the server inlines in the page. */
export type PageState =
  | RecipientResponse
  | { access: 'not-found' | 'ended' | 'link-expired' | 'download-expired' | 'unavailable' | 'keep-entry' };

const MAX_EMOJI_LENGTH = 32;

function isOneGrapheme(text: string): boolean {
  return [...new Intl.Segmenter().segment(text)].length === 1;
}

// Any one emoji, so that the reaction bar can change without the API.
const emojiSchema = z
  .emoji('must be an emoji')
  .max(MAX_EMOJI_LENGTH, { abort: true })
  .refine(isOneGrapheme, 'must be exactly 1 emoji');

export const gateRequestSchema = z.object({ answer: createRequiredTextSchema(TEXT_LIMITS.secretAnswer) });
export const reactionRequestSchema = z.object({ emoji: emojiSchema });
export const replyRequestSchema = z.object({ text: createRequiredTextSchema(TEXT_LIMITS.reply) });
export const redemptionRequestSchema = z.object({ requestId: requestIdSchema });
export const reportRequestSchema = z.object({ reason: createRequiredTextSchema(TEXT_LIMITS.reportReason) });

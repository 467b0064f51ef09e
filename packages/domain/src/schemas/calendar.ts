import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { CALENDAR_LENGTHS, CALENDAR_STYLES, CARD_COLORS, SCENES, TEMPLATE_NAMES } from '../options';
import { doorContentSchema } from './door';
import {
  createRequiredTextSchema,
  doorIndexSchema,
  idSchema,
  instantSchema,
  plainDateSchema,
  plainTimeSchema,
  timeZoneSchema,
} from './fields';
import { mediaSchema } from './media';

export const calendarSettingsSchema = z.object({
  title: createRequiredTextSchema(TEXT_LIMITS.calendarTitle),
  recipientName: createRequiredTextSchema(TEXT_LIMITS.recipientName),
  length: z.literal(CALENDAR_LENGTHS),
  template: z.enum(TEMPLATE_NAMES),
  style: z.enum(CALENDAR_STYLES),
  cardColor: z.enum([...CARD_COLORS, 'mixed']).default('mixed'),
  scene: z.enum(SCENES).default('winter'),
  mode: z.enum(['start', 'end']),
  anchorDate: plainDateSchema,
  unlockTime: plainTimeSchema,
  timeZone: timeZoneSchema,
  lateStartDate: plainDateSchema.nullable().default(null),
});
export type CalendarSettings = z.infer<typeof calendarSettingsSchema>;

export const secretQuestionRequestSchema = z.object({
  question: createRequiredTextSchema(TEXT_LIMITS.secretQuestion),
  answer: createRequiredTextSchema(TEXT_LIMITS.secretAnswer),
});
export type SecretQuestionRequest = z.infer<typeof secretQuestionRequestSchema>;

export const coverRequestSchema = z.object({ mediaId: idSchema.nullable() });

export const creatorDoorSchema = z.object({
  index: doorIndexSchema,
  unlockAt: instantSchema,
  content: doorContentSchema.nullable(),
  openedAt: instantSchema.nullable(),
});
export type CreatorDoor = z.infer<typeof creatorDoorSchema>;

export const creatorCalendarSchema = calendarSettingsSchema.extend({
  id: idSchema,
  serverNow: instantSchema,
  status: z.enum(['draft', 'sent', 'finished']),
  shareToken: z.string().nullable(),
  secretQuestion: z.string().nullable(),
  coverMediaId: idSchema.nullable(),
  createdAt: instantSchema,
  sentAt: instantSchema.nullable(),
  lastDoorAt: instantSchema,
  purgeAt: instantSchema.nullable(),
  keptByCreator: z.boolean(),
  recipientKeepAllowed: z.boolean(),
  keptByRecipient: z.boolean(),
  /** Always `length` entries, door 1 first. */
  doors: z.array(creatorDoorSchema),
  media: z.array(mediaSchema),
});
export type CreatorCalendar = z.infer<typeof creatorCalendarSchema>;

export const calendarListSchema = z.object({
  serverNow: instantSchema,
  calendars: z.array(creatorCalendarSchema),
});
export type CalendarList = z.infer<typeof calendarListSchema>;

export const viewLinkRequestSchema = z.object({ view: z.enum(['preview', 'album']) });
export type ViewLinkRequest = z.infer<typeof viewLinkRequestSchema>;

/** A path on the server's origin that stops working at `expiresAt`. */
export const expiringLinkSchema = z.object({ url: z.string(), expiresAt: instantSchema });
export type ExpiringLink = z.infer<typeof expiringLinkSchema>;

import { z } from 'zod';
import { TEXT_LIMITS } from '../limits';
import { CARD_COLORS, DOOR_SHAPES } from '../options';
import { isHttpsUrl, normalizeSongUrl } from '../song-url';
import {
  createRequiredTextSchema,
  createTextSchema,
  doorIndexSchema,
  idSchema,
  localDateTimeSchema,
  requestIdSchema,
  timeZoneSchema,
} from './fields';

export const doorStyleSchema = z.object({
  color: z.enum(CARD_COLORS).optional(),
  shape: z.enum(DOOR_SHAPES).optional(),
});
export type DoorStyle = z.infer<typeof doorStyleSchema>;

const baseDoorSchema = z.object({ doorStyle: doorStyleSchema.optional() });
const optionalText = createTextSchema(TEXT_LIMITS.doorText).default('');
const requiredText = createRequiredTextSchema(TEXT_LIMITS.doorText);
const optionalTitle = createTextSchema(TEXT_LIMITS.doorTitle).default('');
const requiredTitle = createRequiredTextSchema(TEXT_LIMITS.doorTitle);
const requiredMediaIds = z.array(idSchema).length(1, 'must contain exactly 1 media id');
const optionalMediaIds = z.array(idSchema).max(1, 'must contain at most 1 media id').default([]);

const photoDoorSchema = baseDoorSchema.extend({
  type: z.literal('photo'),
  text: optionalText,
  mediaIds: requiredMediaIds,
});

const handwritingDoorSchema = baseDoorSchema.extend({
  type: z.literal('handwriting'),
  /** Transcript, used as the drawing's alternative text. */
  text: optionalText,
  mediaIds: requiredMediaIds,
});

const voiceDoorSchema = baseDoorSchema.extend({
  type: z.literal('voice'),
  /** The cassette's label. */
  title: optionalTitle,
  mediaIds: requiredMediaIds,
});

const scratchDoorSchema = baseDoorSchema
  .extend({
    type: z.literal('scratch'),
    coverColor: z.enum(CARD_COLORS).default('gold'),
    text: optionalText,
    mediaIds: optionalMediaIds,
  })
  .refine((door) => door.text !== '' || door.mediaIds.length > 0, {
    path: ['text'],
    error: 'must not be empty when mediaIds is empty',
  });

const couponDoorSchema = baseDoorSchema.extend({
  type: z.literal('coupon'),
  title: requiredTitle,
  text: optionalText,
});

const inviteDoorSchema = baseDoorSchema
  .extend({
    type: z.literal('invite'),
    placeName: createRequiredTextSchema(TEXT_LIMITS.placeName),
    lat: z.number().min(-90).max(90).optional(),
    lng: z.number().min(-180).max(180).optional(),
    eventDateTime: localDateTimeSchema,
    eventTimeZone: timeZoneSchema,
    text: optionalText,
  })
  .refine((door) => (door.lat === undefined) === (door.lng === undefined), {
    path: ['lng'],
    error: 'must be present exactly when lat is present',
  });

const clueDoorSchema = baseDoorSchema.extend({
  type: z.literal('clue'),
  text: requiredText,
  mediaIds: optionalMediaIds,
});

const questionDoorSchema = baseDoorSchema.extend({ type: z.literal('question'), text: requiredText });

const songDoorSchema = baseDoorSchema.extend({
  type: z.literal('song'),
  title: requiredTitle,
  artist: optionalTitle,
  songUrl: z
    .string()
    .overwrite(normalizeSongUrl)
    .pipe(createTextSchema(TEXT_LIMITS.songUrl).refine(isHttpsUrl, 'must be an https: URL'))
    .optional(),
  text: optionalText,
});

export const doorContentSchema = z.discriminatedUnion('type', [
  photoDoorSchema,
  handwritingDoorSchema,
  voiceDoorSchema,
  scratchDoorSchema,
  couponDoorSchema,
  inviteDoorSchema,
  clueDoorSchema,
  questionDoorSchema,
  songDoorSchema,
]);
export type DoorContent = z.infer<typeof doorContentSchema>;
export type DoorContentInput = z.input<typeof doorContentSchema>;
export type DoorType = DoorContent['type'];
export type DoorContentOf<T extends DoorType> = Extract<DoorContent, { type: T }>;

export const swapDoorsRequestSchema = z.object({
  requestId: requestIdSchema,
  firstIndex: doorIndexSchema,
  secondIndex: doorIndexSchema,
});
export type SwapDoorsRequest = z.infer<typeof swapDoorsRequestSchema>;

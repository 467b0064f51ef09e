import { z } from 'zod';
import { doorIndexSchema, idSchema, instantSchema } from './fields';

const activityEntrySchema = z.object({
  kind: z.enum(['open', 'react', 'reply', 'redeem']),
  doorIndex: doorIndexSchema,
  /** The emoji, the reply text or the coupon title; null for `open`. */
  detail: z.string().nullable(),
  createdAt: instantSchema,
});
export type ActivityEntry = z.infer<typeof activityEntrySchema>;

/** `entries` is ordered newest first. */
export const activitySchema = z.object({ serverNow: instantSchema, entries: z.array(activityEntrySchema) });
export type Activity = z.infer<typeof activitySchema>;

const creatorEventSchema = activityEntrySchema.extend({
  cursor: z.int(),
  calendarId: idSchema,
  recipientName: z.string(),
});
export type CreatorEvent = z.infer<typeof creatorEventSchema>;

/** `events` is ordered oldest first; pass `nextCursor` as `afterCursor` in the next request. */
export const eventPageSchema = z.object({
  events: z.array(creatorEventSchema),
  nextCursor: z.int(),
  hasMore: z.boolean(),
});
export type EventPage = z.infer<typeof eventPageSchema>;

import { activitySchema } from '@advent/domain/schemas/activity';
import { z } from 'zod';
import type { KeyValueStorage } from '../services/storage';
import { createValidatedStore, type ValidatedStore } from './validated-store';

const latestEventSchema = activitySchema.shape.entries.element.omit({ detail: true });
export type LatestEvent = z.infer<typeof latestEventSchema>;

const eventStateSchema = z.object({
  /** Identifies the owner that `cursor` belongs to, without copying the key out of secure storage. */
  ownerKeyPrefix: z.string().nullable().default(null),
  cursor: z.int().default(0),
  /** By calendar id. */
  unreadCounts: z.record(z.string(), z.int()).default({}),
  /** By calendar id. */
  latestEvents: z.record(z.string(), latestEventSchema).default({}),
});
export type EventState = z.infer<typeof eventStateSchema>;
export type EventStore = ValidatedStore<EventState>;

export function createEventStore(storage: KeyValueStorage): EventStore {
  return createValidatedStore(storage, 'events', eventStateSchema);
}

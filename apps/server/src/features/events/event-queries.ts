import type { CreatorEvent } from '@advent/domain/schemas/activity';
import { formatInstant } from '../../clock';
import type { Database } from '../../database/tables';
import type { CreatorNotification } from './notification-sender';

// 30 doors make about 90 events, but a reaction or reply can be replaced any number of times.
const MAX_EVENTS_PER_CALENDAR = 200;

async function deleteOldestEvents(transaction: Database, calendarId: string): Promise<void> {
  const newestExcessCursor = transaction
    .selectFrom('events')
    .select('cursor')
    .where('calendarId', '=', calendarId)
    .orderBy('cursor', 'desc')
    .limit(1)
    .offset(MAX_EVENTS_PER_CALENDAR);
  await transaction
    .deleteFrom('events')
    .where('calendarId', '=', calendarId)
    .where('cursor', '<=', newestExcessCursor)
    .execute();
}

/**
 * Increments the owner's counter in the inserting transaction. Its row lock makes cursors commit in
 * order, which a sequence would not, so a poll never skips an event.
 */
export function insertEvent(database: Database, notification: CreatorNotification): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const ownerIdQuery = transaction
      .selectFrom('calendars')
      .select('ownerId')
      .where('id', '=', notification.calendarId)
      .where('creatorDeletedAt', 'is', null);
    const owner = await transaction
      .updateTable('owners')
      .set((builder) => ({ lastEventCursor: builder('lastEventCursor', '+', 1) }))
      .where('id', '=', ownerIdQuery)
      .returning(['id', 'lastEventCursor'])
      .executeTakeFirst();
    if (!owner) return;
    await transaction
      .insertInto('events')
      .values({ ...notification, ownerId: owner.id, cursor: owner.lastEventCursor })
      .execute();
    await deleteOldestEvents(transaction, notification.calendarId);
  });
}

export async function listEvents(
  database: Database,
  { ownerId, afterCursor, limit, now }: { ownerId: string; afterCursor: number; limit: number; now: number },
): Promise<CreatorEvent[]> {
  const rows = await database
    .selectFrom('events')
    .innerJoin('calendars', 'calendars.id', 'events.calendarId')
    .select(['cursor', 'calendarId', 'recipientName', 'kind', 'doorIndex', 'detail', 'events.createdAt'])
    .where('events.ownerId', '=', ownerId)
    .where('cursor', '>', afterCursor)
    .where('creatorDeletedAt', 'is', null)
    .where((builder) => builder('purgeAt', 'is', null).or('purgeAt', '>', now))
    .orderBy('cursor')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, createdAt: formatInstant(row.createdAt) }));
}

import { precompileQuery } from '../../database/precompiled-query';
import type { CalendarRow, Database, MediaRow } from '../../database/tables';

export const listMedia = precompileQuery<MediaRow>((database, calendarId) =>
  database.selectFrom('media').selectAll().where('calendarId', '=', calendarId).orderBy('id'),
);

export function findMedia(
  database: Database,
  calendarId: string,
  mediaId: string,
): Promise<MediaRow | undefined> {
  return database
    .selectFrom('media')
    .selectAll()
    .where('calendarId', '=', calendarId)
    .where('id', '=', mediaId)
    .executeTakeFirst();
}

export async function insertMedia(transaction: Database, media: MediaRow): Promise<void> {
  await transaction.insertInto('media').values(media).execute();
}

/** Sets `unreferencedSince` from the current doors and cover. Call it after either changes. */
export async function refreshMediaReferences(
  transaction: Database,
  calendar: CalendarRow,
  now: number,
): Promise<void> {
  const referencedIds = transaction
    .selectFrom('doors')
    .select('mediaId')
    .where('calendarId', '=', calendar.id)
    .where('mediaId', 'is not', null);
  const coverMediaId = calendar.coverMediaId ?? '';
  const updateMedia = transaction.updateTable('media').where('calendarId', '=', calendar.id);

  await updateMedia
    .set({ unreferencedSince: null })
    .where('unreferencedSince', 'is not', null)
    .where((builder) => builder('id', 'in', referencedIds).or('id', '=', coverMediaId))
    .execute();
  await updateMedia
    .set({ unreferencedSince: now })
    .where('unreferencedSince', 'is', null)
    .where('id', 'not in', referencedIds)
    .where('id', '!=', coverMediaId)
    .execute();
}

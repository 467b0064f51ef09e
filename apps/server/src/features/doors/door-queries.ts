import { ApiError } from '../../api-error';
import { precompileQuery } from '../../database/precompiled-query';
import type { CalendarRow, Database, DoorRow } from '../../database/tables';

/** Returns every door of the calendar, door 1 first. */
export const listDoors = precompileQuery<DoorRow>((database, calendarId) =>
  database.selectFrom('doors').selectAll().where('calendarId', '=', calendarId).orderBy('doorIndex'),
);

export function listDoorsUsingMedia(
  database: Database,
  calendarId: string,
  mediaId: string,
): Promise<DoorRow[]> {
  return database
    .selectFrom('doors')
    .selectAll()
    .where('calendarId', '=', calendarId)
    .where('mediaId', '=', mediaId)
    .execute();
}

/** Throws `INVALID_REQUEST`, naming `field`, if `doorIndex` exceeds the calendar's length. */
export async function getDoor(
  database: Database,
  calendar: CalendarRow,
  doorIndex: number,
  field = 'doorIndex',
): Promise<DoorRow> {
  const door = await database
    .selectFrom('doors')
    .selectAll()
    .where('calendarId', '=', calendar.id)
    .where('doorIndex', '=', doorIndex)
    .executeTakeFirst();
  if (!door) {
    throw new ApiError(
      'INVALID_REQUEST',
      `${field} must be between 1 and ${calendar.length}, received ${doorIndex}`,
    );
  }
  return door;
}

export function updateDoor(
  transaction: Database,
  door: DoorRow,
  changes: Partial<DoorRow>,
): Promise<DoorRow> {
  return transaction
    .updateTable('doors')
    .set(changes)
    .where('calendarId', '=', door.calendarId)
    .where('doorIndex', '=', door.doorIndex)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Leaves one door per unlock instant: adds missing doors, and deletes those past the new length. */
export async function replaceDoorSchedule(
  transaction: Database,
  calendarId: string,
  unlockInstants: number[],
): Promise<void> {
  await transaction
    .insertInto('doors')
    .values(unlockInstants.map((unlockAt, offset) => ({ calendarId, doorIndex: offset + 1, unlockAt })))
    .onConflict((conflict) =>
      conflict
        .columns(['calendarId', 'doorIndex'])
        .doUpdateSet((builder) => ({ unlockAt: builder.ref('excluded.unlockAt') })),
    )
    .execute();
  await transaction
    .deleteFrom('doors')
    .where('calendarId', '=', calendarId)
    .where('doorIndex', '>', unlockInstants.length)
    .execute();
}

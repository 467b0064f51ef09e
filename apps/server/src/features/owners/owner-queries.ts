import type { Database } from '../../database/tables';

/** Creates the owner if needed. To avoid deadlocks, lock an owner before any of its calendars. */
export async function lockOwner(transaction: Database, ownerId: string, now: number): Promise<void> {
  await transaction
    .insertInto('owners')
    .values({ id: ownerId, createdAt: now })
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((builder) => ({ createdAt: builder.ref('owners.createdAt') })),
    )
    .execute();
}

/** The ledger outlives the owner row, so a purchase alone makes a recovery code valid. */
export async function isKnownOwner(database: Database, ownerId: string): Promise<boolean> {
  const row = await database
    .selectFrom('owners')
    .select('id')
    .where('id', '=', ownerId)
    .unionAll(database.selectFrom('purchases').select('ownerId as id').where('ownerId', '=', ownerId))
    .executeTakeFirst();
  return row !== undefined;
}

export async function transferOwnerData(
  transaction: Database,
  sourceId: string,
  targetId: string,
): Promise<void> {
  // Purchases before calendars: refund reconciliation locks them in that order.
  await transaction
    .updateTable('purchases')
    .set({ ownerId: targetId })
    .where('ownerId', '=', sourceId)
    .execute();
  await transaction
    .updateTable('calendars')
    .set({ ownerId: targetId })
    .where('ownerId', '=', sourceId)
    .execute();
}

/** Events go with the owner, because their cursors come from its counter. */
export async function deleteOwner(transaction: Database, ownerId: string): Promise<void> {
  await transaction.deleteFrom('events').where('ownerId', '=', ownerId).execute();
  await transaction.deleteFrom('owners').where('id', '=', ownerId).execute();
}

import type { Product } from '@advent/domain/options';
import type { StoreTransaction } from '@advent/domain/schemas/purchase';
import type { Insertable, Updateable, UpdateQueryBuilder, UpdateResult } from 'kysely';
import type { Database, PurchaseRow, Tables } from '../../database/tables';
import type { Platform } from './purchase-verifier';

export function findPurchase(
  database: Database,
  { platform, transactionId }: StoreTransaction,
): Promise<PurchaseRow | undefined> {
  return database
    .selectFrom('purchases')
    .selectAll()
    .where('platform', '=', platform)
    .where('transactionId', '=', transactionId)
    .executeTakeFirst();
}

/** Returns the existing row if the transaction is already in the ledger. */
export async function insertPurchase(
  transaction: Database,
  values: Insertable<Tables['purchases']>,
): Promise<PurchaseRow> {
  // The no-op update makes the statement return the conflicting row.
  return transaction
    .insertInto('purchases')
    .values(values)
    .onConflict((conflict) =>
      conflict.columns(['platform', 'transactionId']).doUpdateSet({ platform: values.platform }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

function buildUnrefundedUpdate(
  database: Database,
  { platform, transactionId }: StoreTransaction,
): UpdateQueryBuilder<Tables, 'purchases', 'purchases', UpdateResult> {
  return database
    .updateTable('purchases')
    .where('platform', '=', platform)
    .where('transactionId', '=', transactionId)
    .where('refundedAt', 'is', null);
}

/** Returns undefined, and changes nothing, if the purchase is refunded. */
export function updateUnrefundedPurchase(
  database: Database,
  purchase: StoreTransaction,
  changes: Updateable<Tables['purchases']>,
): Promise<PurchaseRow | undefined> {
  return buildUnrefundedUpdate(database, purchase).set(changes).returningAll().executeTakeFirst();
}

/** Returns undefined, and changes nothing, if `credit` is now spent, refunded or another owner's. */
export function updateCredit(
  database: Database,
  credit: PurchaseRow,
  changes: Updateable<Tables['purchases']>,
): Promise<PurchaseRow | undefined> {
  return buildUnrefundedUpdate(database, credit)
    .where('ownerId', '=', credit.ownerId)
    .where('calendarId', 'is', null)
    .set(changes)
    .returningAll()
    .executeTakeFirst();
}

/** Returns the purchases that are not refunded, oldest first. */
export function listOwnerPurchases(database: Database, ownerId: string): Promise<PurchaseRow[]> {
  return database
    .selectFrom('purchases')
    .selectAll()
    .where('ownerId', '=', ownerId)
    .where('refundedAt', 'is', null)
    .orderBy('purchasedAt')
    .orderBy('transactionId')
    .execute();
}

export function selectCredits(purchases: PurchaseRow[], product: Product): PurchaseRow[] {
  return purchases.filter((purchase) => purchase.product === product && purchase.calendarId === null);
}

export function listUnacknowledgedPurchases(database: Database): Promise<PurchaseRow[]> {
  return database
    .selectFrom('purchases')
    .selectAll()
    .where('acknowledgedAt', 'is', null)
    .where('refundedAt', 'is', null)
    .orderBy('purchasedAt')
    .execute();
}

export async function listUnrefundedTransactionIds(
  database: Database,
  platform: Platform,
  earliestPurchasedAt: number,
): Promise<string[]> {
  const rows = await database
    .selectFrom('purchases')
    .select('transactionId')
    .where('platform', '=', platform)
    .where('refundedAt', 'is', null)
    .where('purchasedAt', '>=', earliestPurchasedAt)
    .execute();
  return rows.map((row) => row.transactionId);
}

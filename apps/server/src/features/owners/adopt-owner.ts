import { ApiError } from '../../api-error';
import type { AppContext } from '../../app-context';
import { deleteOwner, isKnownOwner, lockOwner, transferOwnerData } from './owner-queries';

/** Moves the calendars and purchases of `currentOwnerId` to `recoveredOwnerId` in one transaction. */
export async function adoptOwner(
  { database, clock }: AppContext,
  currentOwnerId: string,
  recoveredOwnerId: string,
): Promise<void> {
  if (currentOwnerId === recoveredOwnerId) return;
  if (!(await isKnownOwner(database, recoveredOwnerId))) {
    throw new ApiError('RECOVERY_CODE_UNKNOWN', 'recoveredOwnerKey has no calendars or purchases');
  }
  await database.transaction().execute(async (transaction) => {
    // A fixed order prevents a deadlock between two opposite adoptions.
    for (const ownerId of [currentOwnerId, recoveredOwnerId].sort()) {
      await lockOwner(transaction, ownerId, clock.getTime());
    }
    await transferOwnerData(transaction, currentOwnerId, recoveredOwnerId);
    await deleteOwner(transaction, currentOwnerId);
  });
}

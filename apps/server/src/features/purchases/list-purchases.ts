import type { PurchaseList } from '@advent/domain/schemas/purchase';
import type { AppContext } from '../../app-context';
import { formatInstant } from '../../clock';
import { listOwnerPurchases, selectCredits } from './purchase-queries';

export async function listPurchases({ database }: AppContext, ownerId: string): Promise<PurchaseList> {
  const purchases = await listOwnerPurchases(database, ownerId);
  return {
    purchases: purchases.map(({ product, calendarId, purchasedAt }) => ({
      product,
      calendarId,
      purchasedAt: formatInstant(purchasedAt),
    })),
    creditCounts: {
      send: selectCredits(purchases, 'send').length,
      keep: selectCredits(purchases, 'keep').length,
    },
  };
}

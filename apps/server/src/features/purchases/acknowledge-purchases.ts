import { processEachItem, type JobContext } from '../../jobs/job-context';
import { listUnacknowledgedPurchases, updateUnrefundedPurchase } from './purchase-queries';

/** Google Play refunds a purchase that is not acknowledged within 3 days. A failure is retried next run. */
export async function acknowledgePurchases(context: JobContext): Promise<void> {
  const { database, clock, purchaseVerifier } = context;
  await processEachItem(
    context,
    await listUnacknowledgedPurchases(database),
    async (purchase) => {
      await purchaseVerifier.acknowledgePurchase(purchase);
      await updateUnrefundedPurchase(database, purchase, { acknowledgedAt: clock.getTime() });
    },
    (purchase) => `acknowledging a purchase for calendarId ${purchase.intendedCalendarId} failed`,
  );
}

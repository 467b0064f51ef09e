import type { Product } from '@advent/domain/options';
import type { Payment } from '@advent/domain/schemas/purchase';
import { ApiError } from '../../api-error';
import type { AppContext } from '../../app-context';
import type { CalendarRow, Database, PurchaseRow } from '../../database/tables';
import { lockCalendar } from '../calendars/calendar-queries';
import { authorizeOwner } from '../calendars/owner-access';
import { lockOwner } from '../owners/owner-queries';
import { hasProduct, PRODUCT_DELIVERIES } from './products';
import { listOwnerPurchases, selectCredits, updateCredit } from './purchase-queries';

export interface Order {
  ownerId: string;
  calendarId: string;
  product: Product;
  payment: Payment;
}

async function getCredit(transaction: Database, { ownerId, product, payment }: Order): Promise<PurchaseRow> {
  const credits = selectCredits(await listOwnerPurchases(transaction, ownerId), product);
  if ('useCredit' in payment) {
    if (credits[0]) return credits[0];
    throw new ApiError('NO_CREDIT', `this ownerKey has no credit for product "${product}"`);
  }
  const credit = credits.find(
    ({ platform, transactionId }) => platform === payment.platform && transactionId === payment.transactionId,
  );
  if (credit) return credit;
  throw new ApiError('PURCHASE_ALREADY_USED', 'transactionId was spent as a credit on another calendar');
}

/** Spends one credit and delivers its product atomically. Spends nothing if the calendar has the product. */
export function spendCredit({ database, clock }: AppContext, order: Order): Promise<CalendarRow> {
  const { ownerId, calendarId, product } = order;
  return database.transaction().execute(async (transaction) => {
    // The owner's lock stops two calendars from spending the same credit.
    await lockOwner(transaction, ownerId, clock.getTime());
    const lockedCalendar = await lockCalendar(transaction, calendarId);
    const now = clock.getTime();
    const calendar = await authorizeOwner(transaction, lockedCalendar, { calendarId, ownerId, now });
    if (hasProduct(calendar, product)) return calendar;

    const credit = await getCredit(transaction, order);
    const spentCredit = await updateCredit(transaction, credit, { calendarId });
    if (!spentCredit) throw new ApiError('NO_CREDIT', 'the credit was refunded or moved to another owner');
    return PRODUCT_DELIVERIES[product](transaction, calendar, now);
  });
}

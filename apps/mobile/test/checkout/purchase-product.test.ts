import { purchaseProduct } from '../../src/features/checkout/purchase-product';
import { createSentCalendar } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';

test('does not charge for keeping a calendar that has been purged', async () => {
  const device = await createTestDevice();
  const runtime = await device.loadRuntime();
  const { calendarId } = await createSentCalendar(runtime);
  await device.setTime('2027-01-24T10:00:00Z');

  const purchase = purchaseProduct(runtime, { product: 'keep', calendarId });

  await expect(purchase).rejects.toMatchObject({ code: 'CALENDAR_ENDED' });
  expect(device.services.billing.requests).toEqual([]);
});

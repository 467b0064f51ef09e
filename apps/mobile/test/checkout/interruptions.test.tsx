import { act, screen, waitFor } from '@testing-library/react-native';
import { purchaseProduct } from '../../src/features/checkout/purchase-product';
import type { Runtime } from '../../src/runtime';
import { pressButton } from '../support/screen-actions';
import { createCheckout, PAY_LABEL } from './checkout-setup';

type Checkout = Awaited<ReturnType<typeof createCheckout>>;

const RECORD_REQUEST = /^POST \/api\/purchases/;
const UNSETTLED_PROMISE = new Promise<never>(() => {});

async function expectOneChargeAndSentCalendar({ billing, calendarId }: Checkout, { api }: Runtime) {
  await screen.findByRole('heading', { name: 'Wrapped and ready' });
  await waitFor(() => expect(billing.unfinishedTransactions).toEqual([]));
  expect(billing.charges).toHaveLength(1);
  expect(await api.listPurchases()).toMatchObject({
    purchases: [{ product: 'send', calendarId }],
    creditCounts: { send: 0 },
  });
  expect((await api.listCalendars()).calendars).toMatchObject([{ id: calendarId, status: 'sent' }]);
}

test('saves the intent before the store opens', async () => {
  const { device, billing, calendarId, openSendScreen } = await createCheckout();
  const requestPurchase = jest.spyOn(billing, 'requestPurchase').mockReturnValue(UNSETTLED_PROMISE);
  await openSendScreen();
  await pressButton(PAY_LABEL);
  await waitFor(() => expect(requestPurchase).toHaveBeenCalled());

  const { purchaseStore } = await device.loadRuntime();

  expect(purchaseStore.getState().intents).toEqual({ [`send/${calendarId}`]: { status: 'requested' } });
});

test('completes a purchase that was charged while the app was killed in the store sheet', async () => {
  const checkout = await createCheckout();
  const { billing, openSendScreen } = checkout;
  jest.spyOn(billing, 'requestPurchase').mockImplementation((intent) => {
    billing.chargeIntent(intent);
    return UNSETTLED_PROMISE;
  });
  await openSendScreen();
  await pressButton(PAY_LABEL);
  await waitFor(() => expect(billing.charges).toHaveLength(1));

  const runtime = await openSendScreen();

  await expectOneChargeAndSentCalendar(checkout, runtime);
});

test.each([
  ['before verification', 'request'],
  ['after the commit', 'response'],
] as const)('completes a purchase after the app is killed %s', async (_step, stage) => {
  const checkout = await createCheckout();
  const { device, openSendScreen } = checkout;
  let isInterrupted = false;
  const removeRule = device.network.intercept(RECORD_REQUEST, async (send) => {
    if (stage === 'response') await send();
    isInterrupted = true;
    return UNSETTLED_PROMISE;
  });
  await openSendScreen();
  await pressButton(PAY_LABEL);
  await waitFor(() => expect(isInterrupted).toBe(true));
  device.kill();
  removeRule();
  expect(checkout.billing.unfinishedTransactions).toHaveLength(1);

  const runtime = await openSendScreen();

  await expectOneChargeAndSentCalendar(checkout, runtime);
});

test('finishes the transaction after the app is killed before finishing', async () => {
  const checkout = await createCheckout();
  const { device, billing, openSendScreen } = checkout;
  const finishTransaction = jest.spyOn(billing, 'finishTransaction').mockReturnValue(UNSETTLED_PROMISE);
  await openSendScreen();
  await pressButton(PAY_LABEL);
  await waitFor(() => expect(finishTransaction).toHaveBeenCalled());
  device.kill();
  finishTransaction.mockRestore();

  const runtime = await openSendScreen();

  await expectOneChargeAndSentCalendar(checkout, runtime);
});

test('"Try again" after a failed verification uses the same payment', async () => {
  const checkout = await createCheckout();
  const restoreNetwork = checkout.device.network.fail(RECORD_REQUEST);
  const runtime = await checkout.openSendScreen();
  await pressButton(PAY_LABEL);
  await screen.findByText('Your payment is safe.');

  restoreNetwork();
  await pressButton('Try again');

  await expectOneChargeAndSentCalendar(checkout, runtime);
});

test('does not open the store again while a payment stays unverified', async () => {
  const { device, runtime, calendarId, billing } = await createCheckout();
  const intent = { product: 'send', calendarId } as const;
  billing.chargeIntent(intent);
  device.network.fail(RECORD_REQUEST);

  const outcome = await purchaseProduct(runtime, intent);

  expect(outcome).toBe('unverified');
  expect(billing.requests).toEqual([]);
});

test('verifies an unverified payment on reconnect', async () => {
  const checkout = await createCheckout();
  const { network } = checkout.device;
  const restoreNetwork = network.fail(RECORD_REQUEST);
  const runtime = await checkout.openSendScreen();
  await pressButton(PAY_LABEL);
  await screen.findByText('Your payment is safe.');
  act(() => network.online.setValue(false));
  restoreNetwork();

  act(() => network.online.setValue(true));

  await expectOneChargeAndSentCalendar(checkout, runtime);
});

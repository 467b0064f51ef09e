import { act, screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { createDoorDraft } from '../../src/store/door-draft';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { createCheckout, PAY_LABEL } from './checkout-setup';

test('acceptance 5: Send opens the purchase sheet, and success shows the link and its QR code', async () => {
  const { device, runtime, calendarId, billing } = await createCheckout();
  await renderApp(device, runtime, `/calendars/${calendarId}`);

  await pressButton('Send');
  await pressButton(PAY_LABEL);

  await screen.findByRole('heading', { name: 'Wrapped and ready' });
  const { shareToken } = await runtime.api.getCalendar(calendarId);
  const expectedUrl = `${device.services.apiUrl}/c/${shareToken}`;
  expect(billing.requests).toEqual([{ product: 'send', calendarId }]);
  expect(screen.getByText(expectedUrl)).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(expectedUrl);
});

test('lists the empty doors before payment', async () => {
  const { openSendScreen } = await createCheckout({
    doors: { 3: { type: 'question', text: 'Tea or coffee?' } },
  });

  await openSendScreen();

  expect(await screen.findByText('Doors 1, 2 and 4–24 are still empty.')).toBeOnTheScreen();
});

test('disables payment while no door is filled', async () => {
  const { openSendScreen } = await createCheckout({ doors: {} });

  await openSendScreen();

  expect(await screen.findByRole('button', { name: PAY_LABEL })).toBeDisabled();
  expect(screen.getByText('Fill at least one door first.')).toBeOnTheScreen();
});

test('disables payment offline', async () => {
  const { device, openSendScreen } = await createCheckout();
  device.network.online.setValue(false);

  await openSendScreen();

  expect(await screen.findByRole('button', { name: PAY_LABEL })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to continue.')).toBeOnTheScreen();
});

test('disables payment until the server has confirmed every door', async () => {
  const { device, runtime, calendarId } = await createCheckout();
  runtime.actions.editDoor(calendarId, 3, createDoorDraft({ type: 'clue', text: 'Under the stairs' }));
  const doorRequest = device.network.hold(/^PUT .*doors\/3/);
  await renderApp(device, runtime, `/calendars/${calendarId}/send`);
  await act(() => doorRequest.reached);
  expect(await screen.findByRole('button', { name: PAY_LABEL })).toBeDisabled();

  doorRequest.release();

  await waitFor(() => expect(screen.getByRole('button', { name: PAY_LABEL })).toBeEnabled());
});

test('names the door whose upload failed, and enables payment after a retry', async () => {
  const { device, runtime, calendarId } = await createCheckout();
  await runtime.actions.fillWithPhotos(calendarId, [await device.createPhoto()]);
  const restoreNetwork = device.network.fail(/^PUT .*media/);
  await renderApp(device, runtime, `/calendars/${calendarId}/send`);
  await screen.findByText('Door 3 isn’t saved yet.');

  restoreNetwork();
  await pressButton('Try saving again');

  await waitFor(() => expect(screen.getByRole('button', { name: PAY_LABEL })).toBeEnabled());
});

test('sends a draft with past dates after "Start today", preserving the end date', async () => {
  const { calendarId, openSendScreen } = await createCheckout({
    now: '2026-12-20T10:00:00Z',
    anchorDate: '2026-12-31',
  });
  const { api } = await openSendScreen();
  expect(await screen.findByRole('button', { name: PAY_LABEL })).toBeDisabled();

  await pressButton('Start today');
  await pressButton(PAY_LABEL);

  await screen.findByText('Sam can open it right away.');
  expect(await api.getCalendar(calendarId)).toMatchObject({
    lateStartDate: '2026-12-20',
    anchorDate: '2026-12-31',
  });
});

test('spends a credit without opening the store', async () => {
  const { runtime, billing, openSendScreen } = await createCheckout();
  const deletedCalendarId = '7d1c3f0e-5b52-4c53-9f0a-2f6f1f0c9a11';
  await runtime.api.recordPurchase(billing.chargeIntent({ product: 'send', calendarId: deletedCalendarId }));
  await openSendScreen();

  await pressButton('Send with your credit');

  await screen.findByRole('heading', { name: 'Wrapped and ready' });
  expect(billing.requests).toEqual([]);
});

test('says that a cancelled payment was not charged', async () => {
  const { billing, openSendScreen } = await createCheckout();
  billing.nextStatus = 'cancelled';
  await openSendScreen();

  await pressButton(PAY_LABEL);

  expect(await screen.findByText(/You haven’t been charged/)).toBeOnTheScreen();
});

test('sends the calendar when a pending payment is approved after a restart', async () => {
  const { calendarId, billing, openSendScreen } = await createCheckout();
  billing.nextStatus = 'pending';
  await openSendScreen();
  await pressButton(PAY_LABEL);
  await screen.findByText('Waiting for approval.');
  await openSendScreen();
  await screen.findByText('Waiting for approval.');

  billing.approveIntent({ product: 'send', calendarId });

  expect(await screen.findByRole('heading', { name: 'Wrapped and ready' })).toBeOnTheScreen();
});

test('shows the price once an unavailable store is back', async () => {
  const { billing, openSendScreen } = await createCheckout();
  billing.isAvailable = false;
  await openSendScreen();
  await screen.findByText('The store isn’t available.');

  billing.isAvailable = true;
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: PAY_LABEL })).toBeEnabled();
});

test('leaves a transaction that the server rejects unfinished', async () => {
  const { billing, openSendScreen } = await createCheckout();
  billing.transactionIdPrefix = 'forged-';
  await openSendScreen();

  await pressButton(PAY_LABEL);

  await screen.findByText('The store didn’t confirm that payment.');
  expect(billing.unfinishedTransactions).toHaveLength(1);
});

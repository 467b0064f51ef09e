import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/screen-actions';
import { createSentCalendar } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';

async function openSentScreen() {
  const device = await createTestDevice();
  const runtime = await device.loadRuntime();
  const { calendarId } = await createSentCalendar(runtime);
  const { shareToken } = await runtime.api.getCalendar(calendarId);
  await renderApp(device, runtime, `/calendars/${calendarId}/send`);
  return { sharing: device.services.sharing, url: `${device.services.apiUrl}/c/${shareToken}` };
}

test('copies the link', async () => {
  const { sharing, url } = await openSentScreen();

  await pressButton('Copy the link');

  await screen.findByText('Copied');
  expect(sharing.copyText).toHaveBeenCalledWith(url);
});

test('opens the share sheet with the link', async () => {
  const { sharing, url } = await openSentScreen();

  await pressButton('Share the link');

  expect(sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(url));
});

test.each([
  ['Save to files', 'saveImage'],
  ['Share the picture', 'shareImage'],
  ['Print', 'printImage'],
] as const)('"%s" passes the captured gift card to %s', async (label, methodName) => {
  const { sharing } = await openSentScreen();

  await pressButton('Save as a gift card');
  await pressButton(label);

  await waitFor(() => expect(sharing[methodName]).toHaveBeenCalledWith('captured-png'));
});

test('reports a gift card that could not be captured', async () => {
  const { sharing } = await openSentScreen();
  sharing.captureView.mockRejectedValue(new Error('The view cannot be captured'));

  await pressButton('Save as a gift card');

  expect(await screen.findByText('We couldn’t make the gift card')).toBeOnTheScreen();
});

test('offers the recovery code until it has been viewed', async () => {
  await openSentScreen();

  await pressButton('Save your recovery code');
  await pressButton('Show my code');
  await screen.findByRole('button', { name: 'Copy' });
  await pressButton('Back');

  await screen.findByRole('heading', { name: 'Wrapped and ready' });
  expect(screen.queryByRole('button', { name: 'Save your recovery code' })).toBeNull();
});

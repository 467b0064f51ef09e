import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderApp } from '../support/render-app';
import { pressButton, pressControl } from '../support/screen-actions';
import { createSentCalendar } from '../support/test-calendars';
import { createTestDevice } from '../support/test-device';

async function createInstall() {
  const device = await createTestDevice();
  const runtime = await device.loadRuntime();
  return {
    device,
    runtime,
    services: device.services,
    openSettings: () => renderApp(device, runtime, '/settings'),
  };
}

test('applies the chosen theme', async () => {
  const { services, openSettings } = await createInstall();
  await openSettings();

  await pressControl('radio', 'Dark');

  expect(services.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('links to the system settings when notifications are blocked', async () => {
  const { services, openSettings } = await createInstall();
  services.notifications.permission = 'denied';
  await openSettings();

  await pressButton('Open phone settings');

  expect(services.openSettings).toHaveBeenCalled();
});

test("opens the server's privacy page", async () => {
  const { services, openSettings } = await createInstall();
  await openSettings();

  await pressButton('Privacy policy');

  expect(Linking.openURL).toHaveBeenCalledWith(`${services.apiUrl}/privacy`);
});

test('"Restore purchases" turns a payment for a deleted calendar into a credit', async () => {
  const { services, openSettings } = await createInstall();
  await openSettings();
  await screen.findByText('No purchases yet');
  services.billing.chargeIntent({ product: 'send', calendarId: services.createId() });

  await pressButton('Restore purchases');

  await screen.findByText('Your purchases are up to date');
  expect(screen.getAllByText('1 purchase · 1 send credit')).not.toEqual([]);
  expect(services.billing.unfinishedTransactions).toEqual([]);
});

test('"Restore purchases" reports an unavailable store', async () => {
  const { services, openSettings } = await createInstall();
  services.billing.isAvailable = false;
  await openSettings();

  await pressButton('Restore purchases');

  expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
});

test('"Delete all my data" removes the calendars from the server and the phone', async () => {
  const { device, runtime, services, openSettings } = await createInstall();
  const { calendarId, sharedPath } = await createSentCalendar(runtime);
  await openSettings();

  await pressButton('Delete all my data');
  await pressButton('Delete everything');

  await screen.findByRole('button', { name: 'Create a calendar' });
  expect((await device.callServer('GET', sharedPath)).status).toBe(410);
  expect(JSON.stringify([...device.storedItems])).not.toContain(calendarId);
  await waitFor(() => expect(services.notifications.reminders).toEqual([]));
});

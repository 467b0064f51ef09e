import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './support/render-app';
import { createDraft } from './support/test-calendars';
import { createTestDevice } from './support/test-device';

test('shows a stored draft after a restart without a connection', async () => {
  const device = await createTestDevice();
  device.network.online.setValue(false);
  createDraft(await device.loadRuntime(), { title: 'For Mum' });

  await renderApp(device, await device.loadRuntime());

  expect(await screen.findByRole('button', { name: /^For Mum/ })).toBeOnTheScreen();
});

test('offers a retry when the storage cannot be read', async () => {
  const device = await createTestDevice();
  createDraft(await device.loadRuntime(), { title: 'For Mum' });
  jest.spyOn(device.services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
  await renderApp(device, device.createUnloadedRuntime());

  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('button', { name: /^For Mum/ })).toBeOnTheScreen();
});

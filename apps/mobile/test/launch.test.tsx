import { screen } from '@testing-library/react-native';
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

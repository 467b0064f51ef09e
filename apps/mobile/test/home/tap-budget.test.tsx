import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/render-app';
import { enterText, pressControl } from '../support/screen-actions';
import { createTestDevice } from '../support/test-device';

test('a full 24-door calendar is sent in at most 15 taps from a fresh install', async () => {
  const device = await createTestDevice();
  const photoUri = await device.createPhoto({ width: 64, height: 48 });
  device.services.photoPicker.pickPhotos.mockImplementation(async (selectionLimit) => ({
    status: 'picked',
    rawUris: Array.from({ length: selectionLimit }, () => photoUri),
  }));
  const runtime = await device.loadRuntime();
  await renderApp(device, runtime);
  let tapCount = 0;
  async function tapButton(name: string | RegExp) {
    tapCount += 1;
    await pressControl('button', name);
  }

  await tapButton('Create a calendar');
  await enterText('Who is it for?', 'Sam');
  await tapButton('Create calendar');
  await tapButton('Add photos to the rest');
  await screen.findByText('All 24 doors filled');
  await tapButton('Send');
  await tapButton('Pay £4.99 and send');
  await screen.findByRole('heading', { name: 'Wrapped and ready' });

  const [calendar] = (await runtime.api.listCalendars()).calendars;
  expect(calendar?.status).toBe('sent');
  expect(calendar?.doors.filter((door) => door.content)).toHaveLength(24);
  expect(tapCount).toBeLessThanOrEqual(15);
});

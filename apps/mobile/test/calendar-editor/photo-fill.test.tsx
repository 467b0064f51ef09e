import { screen } from '@testing-library/react-native';
import { pressControl, renderDraftEditor } from '../support/screen-actions';

test('puts one picked photo into each empty door', async () => {
  const { device } = await renderDraftEditor({ doors: { 1: { type: 'question', text: 'Tea?' } } });
  const rawUris = [await device.createPhoto(), await device.createPhoto()];
  device.services.photoPicker.pickPhotos.mockResolvedValue({ status: 'picked', rawUris });

  await pressControl('button', 'Add photos to the rest');

  expect(await screen.findByRole('button', { name: 'Door 3, Thursday 3 December, photo' })).toBeOnTheScreen();
  expect(screen.getByText('3 of 24 doors filled')).toBeOnTheScreen();
});

test('reports the photos that could not be decoded', async () => {
  const { device } = await renderDraftEditor();
  device.services.photoPicker.pickPhotos.mockResolvedValue({
    status: 'picked',
    rawUris: ['file:///missing.heic'],
  });

  await pressControl('button', 'Fill with photos');

  expect(await screen.findByText('We couldn’t read 1 of the photos you picked.')).toBeOnTheScreen();
});

test('denied photo access links to the system settings', async () => {
  const { device } = await renderDraftEditor();
  device.services.photoPicker.pickPhotos.mockResolvedValue({ status: 'denied' });

  await pressControl('button', 'Fill with photos');
  await pressControl('button', 'Open Settings');

  expect(device.services.openSettings).toHaveBeenCalledTimes(1);
});

test('shows the progress of an upload on its door', async () => {
  const { device } = await renderDraftEditor();
  device.network.hold(/^PUT .*\/media\//);

  await pressControl('button', 'Fill with photos');

  expect(await screen.findByRole('button', { name: /^Door 1,.*uploading$/ })).toBeOnTheScreen();
  expect(await screen.findByText('For Sam · Uploading 50%')).toBeOnTheScreen();
});

test('a door that needs upload syncs after a retry', async () => {
  const { device } = await renderDraftEditor();
  const restoreUploads = device.network.fail(/^PUT .*\/media\//);
  await pressControl('button', 'Fill with photos');
  await screen.findByRole('button', { name: 'Door 1, Tuesday 1 December, photo, needs upload' });

  restoreUploads();
  await pressControl('button', 'Try again');

  expect(await screen.findByText('For Sam · Saved')).toBeOnTheScreen();
});

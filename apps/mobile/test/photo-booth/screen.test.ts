import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressControl } from '../support/screen-actions';
import { getFirstDraft, matchColor } from '../support/test-pixels';
import { renderBooth, waitUntilBoothCloses } from './render-booth';

async function chooseFilmFrame() {
  await pressControl('radio', 'Frame');
  await pressControl('radio', 'Film frame');
}

test("exports the door's photo and a camera photo as a strip", async () => {
  const { exportToDoor } = await renderBooth();
  await pressButton('Add from camera');

  const { height, getColor } = await exportToDoor('Use this strip');

  expect([height, getColor(300, 250), getColor(300, 700)]).toEqual([
    2048,
    matchColor(255, 0, 0),
    matchColor(51, 102, 204),
  ]);
});

test("returns to the door after the export, with the door's note unchanged", async () => {
  const { runtime, calendarId, exportToDoor } = await renderBooth();
  await chooseFilmFrame();

  await exportToDoor();

  expect(getFirstDraft(runtime, calendarId)).toMatchObject({ type: 'photo', text: 'Lisbon' });
});

test('starts from the library when the door has no photo', async () => {
  await renderBooth({ hasPhoto: false });

  await pressButton('Choose photos');

  expect(await screen.findByText('1 of 4 photos')).toBeOnTheScreen();
});

test('offers no fifth photo', async () => {
  const { device } = await renderBooth();
  const uri = await device.createPhoto();
  device.services.photoPicker.pickPhotos.mockResolvedValue({
    status: 'picked',
    rawUris: [uri, uri, uri, uri],
  });

  await pressButton('Add from library');

  await screen.findByText('4 of 4 photos');
  expect(screen.queryByRole('button', { name: 'Add from library' })).toBeNull();
});

test('adds the readable photos and reports an unreadable one', async () => {
  const { device } = await renderBooth();
  const rawUris = ['file:///missing.heic', await device.createPhoto()];
  device.services.photoPicker.pickPhotos.mockResolvedValue({ status: 'picked', rawUris });

  await pressButton('Add from library');

  await screen.findByText('2 of 4 photos');
  expect(screen.getByText(/A photo couldn't be opened/)).toBeOnTheScreen();
});

test('a denied camera leads to Settings', async () => {
  const { device } = await renderBooth();
  device.services.photoPicker.takePhoto.mockResolvedValue({ status: 'denied' });

  await pressButton('Add from camera');
  await pressButton('Open Settings');

  expect(device.services.openSettings).toHaveBeenCalledTimes(1);
});

test('undo restores a removed photo', async () => {
  await renderBooth();
  await pressControl('radio', 'Photo 1');
  await pressButton('Remove photo');
  await screen.findByText('Step into the booth');

  await pressButton('Undo');

  expect(screen.getByText('1 of 4 photos')).toBeOnTheScreen();
});

test('undo removes a typed caption in one step', async () => {
  await renderBooth();
  await pressControl('radio', 'Caption');
  fireEvent.changeText(screen.getByPlaceholderText('us, mostly'), 'u');
  fireEvent.changeText(screen.getByPlaceholderText('us, mostly'), 'us ❤️');

  await pressButton('Undo');

  expect(screen.getByPlaceholderText('us, mostly')).toHaveDisplayValue('');
});

test("the date stamp starts at today's date", async () => {
  await renderBooth();
  await pressControl('radio', 'Caption');

  fireEvent.press(screen.getByRole('checkbox', { name: 'Date stamp' }));

  expect(screen.getByLabelText('Stamp date')).toHaveDisplayValue('2026-11-20');
});

test('a failed export keeps the work for a retry', async () => {
  const { device, exportToDoor } = await renderBooth();
  jest.spyOn(device.services.mediaFiles, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await chooseFilmFrame();
  await pressButton('Use this photo');
  await screen.findByText(/That didn't save/);

  const { getColor } = await exportToDoor('Try again');

  expect(getColor(300, 640)).toEqual(matchColor(27, 23, 21));
});

describe('going back', () => {
  test('needs no confirmation without an edit', async () => {
    await renderBooth();

    await pressButton('Back');

    await waitUntilBoothCloses();
    expect(screen.queryByText('Leave the Photo Booth?')).toBeNull();
  });

  test('keeps the edits after "Keep editing"', async () => {
    await renderBooth();
    await chooseFilmFrame();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByRole('radio', { name: 'Film frame' })).toBeChecked();
  });

  test('leaves the door unchanged after "Discard"', async () => {
    const { runtime, calendarId, mediaIds } = await renderBooth();
    await chooseFilmFrame();

    await pressButton('Back');
    await pressButton('Discard');

    await waitUntilBoothCloses();
    expect(getFirstDraft(runtime, calendarId)).toMatchObject({ mediaIds });
  });
});

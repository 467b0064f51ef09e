import { fireEvent, screen } from '@testing-library/react-native';
import { renderDraftDoor } from '../support/door-editor';
import { enterText, pressControl } from '../support/screen-actions';

const PHOTO_DOOR = { doors: { 3: { type: 'photo' as const } } };

function waitForPhoto() {
  return screen.findByRole('button', { name: 'Change photo' });
}

test.each(['Choose photo', 'Take a photo with the camera'])(
  '"%s" puts a photo on the server',
  async (buttonName) => {
    const { getServerContent } = await renderDraftDoor(PHOTO_DOOR);

    await pressControl('button', buttonName);
    await waitForPhoto();

    expect(await getServerContent()).toEqual({ type: 'photo', text: '', mediaIds: [expect.any(String)] });
  },
);

test('tapping the empty frame opens the library', async () => {
  await renderDraftDoor(PHOTO_DOOR);

  fireEvent.press(screen.getByRole('img', { name: 'Preview of the photo' }));

  expect(await waitForPhoto()).toBeOnTheScreen();
});

test('a note typed while the photo is importing is retained', async () => {
  const { device, getServerContent } = await renderDraftDoor(PHOTO_DOOR);
  const rawUris = [await device.createPhoto()];
  let finishPick = () => {};
  device.services.photoPicker.pickPhotos.mockReturnValueOnce(
    new Promise((resolve) => (finishPick = () => resolve({ status: 'picked', rawUris }))),
  );

  await pressControl('button', 'Choose photo');
  await enterText('Note', 'The last bus');
  finishPick();
  await waitForPhoto();

  expect(await getServerContent()).toMatchObject({ text: 'The last bus', mediaIds: [expect.any(String)] });
});

test.each([
  ['pickPhotos', 'Choose photo', 'Photo access is off.'],
  ['takePhoto', 'Take a photo with the camera', 'Camera access is off.'],
] as const)('a denied %s is disabled until Settings is opened', async (method, buttonName, expectedTitle) => {
  const { device } = await renderDraftDoor(PHOTO_DOOR);
  device.services.photoPicker[method].mockResolvedValueOnce({ status: 'denied' });

  await pressControl('button', buttonName);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  await pressControl('button', 'Open Settings');

  expect(screen.getByRole('button', { name: buttonName })).toBeEnabled();
  expect(device.services.openSettings).toHaveBeenCalledTimes(1);
});

test('an unreadable photo shows an error and retains the previous one', async () => {
  const { device, getStoredDoor } = await renderDraftDoor(PHOTO_DOOR);
  await pressControl('button', 'Choose photo');
  await waitForPhoto();
  const previousDraft = getStoredDoor()?.draft;
  device.services.photoPicker.pickPhotos.mockResolvedValueOnce({
    status: 'picked',
    rawUris: ['file:///missing.jpg'],
  });

  await pressControl('button', 'Change photo');

  expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t add that photo/);
  expect(getStoredDoor()?.draft).toEqual(previousDraft);
});

test('"Open in Photo Booth" opens the Photo Booth', async () => {
  await renderDraftDoor(PHOTO_DOOR);

  await pressControl('button', 'Open in Photo Booth');

  expect(await screen.findByRole('heading', { name: 'Photo Booth' })).toBeOnTheScreen();
});

test('a clue reaches the server with its photo', async () => {
  const { getServerContent } = await renderDraftDoor();

  await pressControl('button', 'Clue');
  await enterText('Your clue', 'Behind the peas');
  await pressControl('button', 'Choose photo');
  await waitForPhoto();

  expect(await getServerContent()).toEqual({
    type: 'clue',
    text: 'Behind the peas',
    mediaIds: [expect.any(String)],
  });
});

test('removing the photo of a clue retains its text', async () => {
  const { getServerContent } = await renderDraftDoor({
    doors: { 3: { type: 'clue', text: 'Behind the peas' } },
  });
  await pressControl('button', 'Choose photo');

  await pressControl('button', 'Remove photo');

  expect(await getServerContent()).toEqual({ type: 'clue', text: 'Behind the peas', mediaIds: [] });
});

test('a scratch card can hide only a photo', async () => {
  const { getServerContent } = await renderDraftDoor({ doors: { 3: { type: 'scratch' } } });

  await pressControl('button', 'Choose photo');
  await waitForPhoto();

  expect(await getServerContent()).toMatchObject({
    type: 'scratch',
    text: '',
    mediaIds: [expect.any(String)],
  });
});

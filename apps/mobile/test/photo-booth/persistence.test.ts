import { screen } from '@testing-library/react-native';
import { setViewSize } from '../support/canvas-actions';
import { pressButton, pressControl } from '../support/screen-actions';
import { getFirstDraft, matchColor } from '../support/test-pixels';
import { exportBooth, renderBooth, restartAtDoor, waitUntilBoothCloses } from './render-booth';

async function composeFilmStrip() {
  await pressButton('Add from camera');
  await screen.findByText('2 of 4 photos');
  await pressControl('radio', 'Frame');
  await pressControl('radio', 'Film frame');
}

async function openBooth(buttonLabel: string) {
  await pressButton(buttonLabel);
  await setViewSize('booth-stage', 720, 728);
}

test('a composition survives a kill, with its photos and its frame', async () => {
  const { device, calendarId, mediaIds } = await renderBooth();
  await composeFilmStrip();

  const runtime = await restartAtDoor(device, calendarId);
  await openBooth('Continue in Photo Booth');

  const { getColor } = await exportBooth(runtime, calendarId, mediaIds[0], 'Use this strip');
  expect([getColor(300, 250), getColor(300, 700), getColor(300, 1000)]).toEqual([
    matchColor(255, 0, 0),
    matchColor(51, 102, 204),
    matchColor(27, 23, 21),
  ]);
});

test('an exported strip reopens as its photos after a restart', async () => {
  const { device, calendarId, exportToDoor } = await renderBooth();
  await composeFilmStrip();
  await exportToDoor('Use this strip');

  await restartAtDoor(device, calendarId);
  await openBooth('Open in Photo Booth');

  expect(screen.getByText('2 of 4 photos')).toBeOnTheScreen();
});

test("a duplicated calendar's strip stays editable after the original is deleted", async () => {
  const { device, runtime, calendarId, exportToDoor } = await renderBooth();
  await composeFilmStrip();
  await exportToDoor('Use this strip');
  screen.unmount();
  const copyId = runtime.actions.duplicateCalendar(calendarId);
  runtime.actions.deleteDraft(calendarId);

  await restartAtDoor(device, copyId);
  await openBooth('Open in Photo Booth');

  expect(screen.getByText('2 of 4 photos')).toBeOnTheScreen();
});

test('only the export is uploaded, not its source photos', async () => {
  const { device, runtime, calendarId, exportToDoor } = await renderBooth({ hasPhoto: false });
  await pressButton('Choose photos');
  await setViewSize('booth-stage', 720, 728);
  await composeFilmStrip();
  await exportToDoor('Use this strip');
  screen.unmount();
  runtime.store.setState({ isOnline: true });
  device.network.online.setValue(true);

  await runtime.sync.confirmCalendar(calendarId);

  const { media } = await runtime.api.getCalendar(calendarId);
  expect(media.map(({ height }) => height)).toEqual([2048]);
});

test('the source photos are deleted once the strip is removed from the door', async () => {
  const { device, calendarId, exportToDoor } = await renderBooth();
  await composeFilmStrip();
  await exportToDoor('Use this strip');
  await pressButton('Remove photo');

  await restartAtDoor(device, calendarId);

  expect(await device.services.mediaFiles.listFileNames()).toEqual([]);
});

test('"Discard" returns to the exported composition', async () => {
  const { exportToDoor } = await renderBooth();
  await composeFilmStrip();
  await exportToDoor('Use this strip');
  await openBooth('Open in Photo Booth');
  await pressButton('Add from camera');
  await screen.findByText('3 of 4 photos');

  await pressButton('Back');
  await pressButton('Discard');
  await waitUntilBoothCloses();
  await openBooth('Open in Photo Booth');

  expect(screen.getByText('2 of 4 photos')).toBeOnTheScreen();
});

test('a bulk photo pick skips a door that has only a pending composition', async () => {
  const { device, runtime, calendarId } = await renderBooth({ hasPhoto: false, text: '' });
  await pressButton('Choose photos');
  await screen.findByText('1 of 4 photos');
  screen.unmount();

  await runtime.actions.fillWithPhotos(calendarId, [await device.createPhoto()]);

  expect(getFirstDraft(runtime, calendarId)).toMatchObject({
    mediaIds: [],
    pendingComposition: { layout: 'single' },
  });
});

test('a missing source photo is reported and left out', async () => {
  const { device, runtime, calendarId, mediaIds } = await renderBooth();
  await composeFilmStrip();
  await runtime.services.mediaFiles.deleteFile(`${mediaIds[0]}.jpg`);

  await restartAtDoor(device, calendarId);
  await openBooth('Continue in Photo Booth');

  expect(screen.getByText('1 of 4 photos')).toBeOnTheScreen();
  expect(screen.getByText(/A photo couldn't be opened/)).toBeOnTheScreen();
});

import { truncateCodePoints } from '@advent/domain/text';
import type { Page } from '@playwright/test';
import type { DoorSeed } from '../../apps/mobile-dev/src/browser/calendar-seed';
import { drawStroke, SAMPLE_STROKES } from '../support/app-handwriting';
import { createPhotoUri, readVoiceNoteUri } from '../support/app-media';
import { SMALL_PHONE_VIEWPORT } from '../support/app-samples';
import { expect, test } from '../support/app-test';

const LONG_NOTE = truncateCodePoints(
  'We missed the last bus and walked six miles home, 雪の中で, مع كل حبي 🎄. '.repeat(15),
  1000,
);
const LONG_TITLE = 'One entire Sunday of doing whatever you like, while I do all of the washing-up!!';
const EVENT = { eventDateTime: '2026-12-12T18:30', eventTimeZone: 'Europe/London' };

async function createFilledDoors(): Promise<DoorSeed[]> {
  return [
    {
      type: 'photo',
      photoUri: await createPhotoUri(0),
      text: 'We missed the last bus and walked six miles.',
    },
    { type: 'voice', audioUri: await readVoiceNoteUri(), title: 'play this before bed' },
    { type: 'coupon', title: 'Breakfast in bed', text: 'Any Sunday. Pancakes included.' },
    { type: 'scratch', text: 'We’re going to Lisbon in March!' },
    {
      type: 'invite',
      placeName: 'The ice rink by the river',
      text: 'Wear the big scarf. I’ll bring cocoa.',
      ...EVENT,
    },
    { type: 'clue', text: 'I’m cold inside but I hum all night. Look behind the peas, and to the right.' },
    { type: 'question', text: 'Which ordinary day with me would you live again?' },
    {
      type: 'song',
      title: 'Kitchen Waltz',
      artist: 'The Lamplighters',
      text: 'This came on while the pasta boiled over.',
    },
  ];
}

async function createLongDoors(): Promise<DoorSeed[]> {
  const photoUri = await createPhotoUri(2, 600, 1400);
  return [
    { type: 'photo', photoUri, text: LONG_NOTE },
    { type: 'voice', audioUri: await readVoiceNoteUri(), title: LONG_TITLE },
    { type: 'coupon', title: LONG_TITLE, text: LONG_NOTE },
    { type: 'scratch', photoUri, coverColor: 'pine', text: LONG_NOTE },
    { type: 'invite', placeName: LONG_TITLE, text: LONG_NOTE, ...EVENT },
    { type: 'clue', photoUri, text: LONG_NOTE },
    { type: 'question', text: LONG_NOTE },
    { type: 'song', title: LONG_TITLE, artist: LONG_TITLE, text: LONG_NOTE },
  ];
}

function indexDoors(doors: DoorSeed[]) {
  return Object.fromEntries(doors.map((door, offset) => [offset + 1, door]));
}

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

function scrollToText(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('type picker and blank forms', async ({ app, page }) => {
  await app.open(`${(await app.seedCalendar()).path}/doors/1`);
  await app.saveScreenshots('door-picker');

  for (const label of [
    'Photo',
    'Voice note',
    'Scratch card',
    'Coupon',
    'Invite',
    'Clue',
    'Question',
    'Song',
  ]) {
    await clickButton(page, label);
    await app.saveScreenshots(`door-blank-${label.toLowerCase().replace(' ', '-')}`);
    await clickButton(page, 'Next door');
  }

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await app.saveScreenshots('door-picker-small');
});

test('filled forms', async ({ app, page }) => {
  const doors = await createFilledDoors();
  await app.open(`${(await app.seedCalendar({ doors: indexDoors(doors) })).path}/doors/1`);

  for (const { type } of doors) {
    await app.saveScreenshots(`door-filled-${type}`);
    await clickButton(page, 'Next door');
  }
});

test('the longest text on a small phone', async ({ app, page }) => {
  const doors = await createLongDoors();
  const { path } = await app.seedCalendar({ settings: { style: 'tree' }, doors: indexDoors(doors) });
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await app.open(`${path}/doors/1`);

  for (const { type } of doors) {
    await app.saveScreenshots(`door-long-${type}`);
    await scrollToText(page, 'Door style');
    await app.saveScreenshots(`door-long-${type}-end`);
    await clickButton(page, 'Next door');
  }
});

test('recording', async ({ app, page }) => {
  const { path } = await app.seedCalendar({ settings: { template: 'partner' } });
  await app.open(path);
  await page
    .getByRole('button', { name: /^Door \d+,.*voice/i })
    .first()
    .click();
  await app.denyPermissions('microphone');
  await clickButton(page, 'Start recording');
  await app.saveScreenshots('door-state-microphone-denied');

  await app.denyPermissions();
  await page.context().setOffline(true);
  await clickButton(page, 'Start recording');
  await expect(page.getByText('0:02')).toBeVisible();
  await scrollToText(page, 'You’re offline.');
  await app.saveScreenshots('door-state-recording-offline');

  await page.context().setOffline(false);
  await clickButton(page, 'Stop recording');
  await clickButton(page, 'Play, 8 seconds');
  await expect(page.getByText('0:02')).toBeVisible();
  await app.saveScreenshots('door-state-playing');

  await clickButton(page, 'Record again');
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await app.saveScreenshots('door-state-rerecord-small');

  await clickButton(page, 'Start recording');
  await expect(page.getByText('0:01')).toBeVisible();
  await page.evaluate(() => window.dispatchEvent(new Event('blur')));
  await scrollToText(page, 'The recording was interrupted.');
  await app.saveScreenshots('door-state-interrupted-small');
});

test('photo permissions and uploads', async ({ app, page }) => {
  await app.open(`${(await app.seedCalendar({ doors: { 1: { type: 'photo' } } })).path}/doors/1`);
  await app.denyPermissions('photos', 'camera');
  await clickButton(page, 'Choose photo');
  await app.saveScreenshots('door-state-photos-denied');
  await clickButton(page, 'Take a photo with the camera');
  await app.saveScreenshots('door-state-camera-denied');

  await app.denyPermissions();
  await page.route('**/media/**', (route) => route.abort());
  await app.pickPhotos(page.getByRole('button', { name: 'Choose photo' }));
  await expect(page.getByText('Needs upload')).toBeVisible({ timeout: 40_000 });
  await scrollToText(page, 'Needs upload');
  await app.saveScreenshots('door-state-needs-upload');

  await page.route('**/media/**', () => undefined);
  await clickButton(page, 'Try again');
  await expect(page.getByText(/Uploading/)).toBeVisible();
  await app.saveScreenshots('door-state-uploading');
});

test('scratch trial, type change and an invalid link', async ({ app, page }) => {
  const { path } = await app.seedCalendar({ doors: indexDoors(await createFilledDoors()) });
  await app.open(`${path}/doors/4`);
  await clickButton(page, 'Try it');
  await app.saveScreenshots('door-state-scratch-covered');
  await page.mouse.move(110, 290);
  await page.mouse.down();
  await page.mouse.move(260, 230, { steps: 10 });
  await page.mouse.move(150, 320, { steps: 10 });
  await page.mouse.up();
  await app.saveScreenshots('door-state-scratching');

  await app.open(`${path}/doors/8`);
  await page.getByLabel('Link (optional)').fill('not a link');
  await page.getByLabel('Link (optional)').blur();
  await scrollToText(page, /doesn’t look like a web link/);
  await app.saveScreenshots('door-state-invalid-link');

  await clickButton(page, 'Song, change type');
  await clickButton(page, 'Question');
  await expect(page.getByRole('button', { name: 'Remove and change' })).toBeInViewport();
  await app.saveScreenshots('door-state-type-change');
});

test('place search', async ({ app, page }) => {
  await app.open(`${(await app.seedCalendar()).path}/doors/9`);
  await clickButton(page, 'Invite');
  await page.getByLabel('Place', { exact: true }).fill('Ice rink');
  await app.denyPermissions('location');
  await clickButton(page, 'Find it on the map');
  await scrollToText(page, 'Location access is off.');
  await app.saveScreenshots('door-state-location-denied');

  await app.denyPermissions();
  await clickButton(page, 'Find it on the map');
  await app.saveScreenshots('door-state-place-results');

  await clickButton(page, /Strand/);
  await page.getByLabel('Invite date').fill('2027-02-14');
  await scrollToText(page, /unless you keep it/);
  await app.saveScreenshots('door-state-late-invite');
});

test('opened doors', async ({ app, page }) => {
  const { path, shareToken } = await app.seedCalendar({
    doors: indexDoors(await createFilledDoors()),
    stage: 'sent',
  });
  const openDoor = (doorIndex: number) =>
    page.request.post(`${app.serverOrigin}/api/shared/${shareToken}/doors/${doorIndex}/open`);
  await app.setTime('2026-12-05T09:00:00Z');
  await openDoor(1);
  await app.open(`${path}/doors/1`);
  await expect(page.getByText('Sam has opened this door.')).toBeVisible();
  await app.saveScreenshots('door-state-opened');

  await app.open(`${path}/doors/3`);
  await page.getByLabel('Good for').fill('Dinner on the roof');
  await app.saveScreenshots('door-state-sent-edit');

  await openDoor(3);
  await app.open(`${path}/doors/3`);
  await expect(page.getByText('Your newer version is safe')).toBeVisible();
  await app.saveScreenshots('door-state-retained');

  await clickButton(page, 'Move to another door');
  await expect(page.getByRole('button', { name: 'Door 9 · Empty' })).toBeInViewport();
  await app.saveScreenshots('door-state-retained-move');
});

test('an opened handwritten note', async ({ app, page }) => {
  const { path, shareToken } = await app.seedCalendar({
    doors: { 2: { type: 'question', text: 'Tea or coffee?' } },
    stage: 'sent',
  });
  await app.open(`${path}/doors/1`);
  await clickButton(page, 'Handwriting');
  await drawStroke(page, SAMPLE_STROKES.heart);
  const doorResponse = page.waitForResponse(
    (response) => response.url().endsWith('/doors/1') && response.request().method() === 'PUT',
  );
  await clickButton(page, 'Save');
  await doorResponse;
  await app.setTime('2026-12-01T09:00:00Z');
  await page.request.post(`${app.serverOrigin}/api/shared/${shareToken}/doors/1/open`);
  await app.open(`${path}/doors/1`);
  await expect(page.getByText('Sam has opened this door.')).toBeVisible();
  await app.saveScreenshots('door-state-opened-handwriting');
});

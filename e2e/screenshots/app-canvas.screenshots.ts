import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { drawStroke, SAMPLE_STROKES } from '../support/app-handwriting';
import { createPhotoUri } from '../support/app-media';
import type { AppPreview } from '../support/app-preview';
import { SMALL_PHONE_VIEWPORT } from '../support/app-samples';
import { expect, test } from '../support/app-test';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

async function openBooth(app: AppPreview, photoUri?: string) {
  const { path } = await app.seedCalendar({ doors: { 4: { type: 'photo', photoUri } } });
  await app.open(`${path}/doors/4`);
  await app.page.getByRole('button', { name: /Photo Booth/ }).click();
  await getButton(app.page, photoUri ? 'Use this photo' : 'Choose photos').waitFor();
}

/** Replaces the preview's file write with one that never finishes, or that fails. */
function breakFileWrites(page: Page, outcome: 'pending' | 'rejected') {
  return page.evaluate((isRejected) => {
    Cache.prototype.put = () =>
      new Promise((_, reject) => {
        if (isRejected) reject(new Error('QuotaExceededError'));
      });
  }, outcome === 'rejected');
}

test('Photo Booth with a strip', async ({ app, page }) => {
  await openBooth(app, await createPhotoUri(0));
  await app.pickPhotos(getButton(page, 'Add from library'), [1, 2]);
  await expect(page.getByText('3 of 4 photos')).toBeVisible();
  await chooseOption(page, 'Photo 2');
  await app.saveScreenshots('booth-photos');

  await chooseOption(page, 'Caption');
  await page.getByRole('textbox', { name: 'Caption' }).fill('us, mostly');
  await page.getByRole('checkbox', { name: 'Date stamp' }).click();
  await app.saveScreenshots('booth-caption');

  await chooseOption(page, 'Stickers');
  await getButton(page, 'Add sticker: Sleepy moon').click();
  await getButton(page, 'Add sticker: Heart').click();
  await app.saveScreenshots('booth-stickers');

  await chooseOption(page, 'Frame');
  await chooseOption(page, 'Film frame');
  await app.saveScreenshots('booth-frame');

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').waitFor();
  await app.saveScreenshots('booth-discard');

  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Use this strip').click();
  await expect(page.getByRole('heading', { name: 'Door 4' })).toBeVisible();
  await app.saveScreenshots('booth-stored');
});

test('Photo Booth edits after a restart', async ({ app, page }) => {
  await openBooth(app, await createPhotoUri(0));
  await chooseOption(page, 'Stickers');
  await getButton(page, 'Add sticker: Heart').click();
  await getButton(page, 'Adjust sticker: Heart').waitFor();

  await app.open(new URL(page.url()).pathname.replace('/photo-booth', ''));
  await getButton(page, 'Continue in Photo Booth').waitFor();
  await app.saveScreenshots('booth-pending');

  await getButton(page, 'Continue in Photo Booth').click();
  await getButton(page, 'Use this photo').waitFor();
  await app.saveScreenshots('booth-resumed');
});

test('Photo Booth with a single frame', async ({ app, page }) => {
  await openBooth(app, await createPhotoUri(2, 900, 1200));
  await chooseOption(page, 'Stickers');
  await getButton(page, 'Add sticker: Robin').click();
  await chooseOption(page, 'Frame');
  await chooseOption(page, 'Candy frame');
  await app.saveScreenshots('booth-single');

  await breakFileWrites(page, 'rejected');
  await getButton(page, 'Use this photo').click();
  await getButton(page, 'Try again').waitFor();
  await app.saveScreenshots('booth-export-failed');

  await breakFileWrites(page, 'pending');
  await getButton(page, 'Try again').click();
  await app.saveScreenshots('booth-exporting');
});

test('Photo Booth without a photo', async ({ app, page }) => {
  await openBooth(app);
  await app.saveScreenshots('booth-empty');

  await app.denyPermissions('camera');
  await getButton(page, 'Take a photo').click();
  await getButton(page, 'Open Settings').waitFor();
  await app.saveScreenshots('booth-camera-denied');

  await app.denyPermissions('photos');
  await getButton(page, 'Choose photos').click();
  await page.getByText('Photos are off for this app.').waitFor();
  await app.saveScreenshots('booth-library-denied');

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Take a photo').click(),
  ]);
  await app.saveScreenshots('booth-loading');

  await chooser.setFiles({ name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') });
  await page.getByText("A photo couldn't be opened.").waitFor();
  await app.saveScreenshots('booth-unreadable');
});

test('Photo Booth on a small phone', async ({ app, page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await openBooth(app, await createPhotoUri(1, 1800, 600));
  await chooseOption(page, 'Frame');
  await chooseOption(page, 'Forest frame');
  await chooseOption(page, 'Stickers');
  await getButton(page, 'Add sticker: Snowman').click();
  await app.saveScreenshots('booth-small');
});

test('Handwriting', async ({ app, page }) => {
  const { path } = await app.seedCalendar({ doors: { 7: { type: 'handwriting' } } });
  await app.open(`${path}/doors/7`);
  await app.saveScreenshots('handwriting-blank');

  await drawStroke(page, SAMPLE_STROKES.loops);
  await chooseOption(page, 'Gold ink');
  await drawStroke(page, SAMPLE_STROKES.underline);
  await chooseOption(page, 'Red ink');
  await chooseOption(page, 'Bold pen');
  await drawStroke(page, SAMPLE_STROKES.heart);
  await app.saveScreenshots('handwriting');

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await breakFileWrites(page, 'rejected');
  await getButton(page, 'Undo').click();
  await getButton(page, 'Try again').scrollIntoViewIfNeeded();
  await app.saveScreenshots('handwriting-export-failed-small');
});

test('Handwriting from another phone', async ({ app }) => {
  const points = SAMPLE_STROKES.heart.map(([x, y]) => `${x * 800},${y * 920 + 160}`).join(' ');
  const markup = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="920">
    <rect width="800" height="920" fill="#FFFBF1"/>
    <polygon points="${points}" fill="none" stroke="#B3243B" stroke-width="12" stroke-linejoin="round"/>
  </svg>`;
  const image = await sharp(Buffer.from(markup)).png().toBuffer();
  const photoUri = `data:image/png;base64,${image.toString('base64')}`;
  const { path } = await app.seedCalendar({
    doors: { 7: { type: 'handwriting', photoUri } },
    stage: 'local',
  });
  // The seed stores a photo, which the server would refuse for a handwriting door.
  await app.page.route('**/api/**', (route) => route.abort());
  await app.open(`${path}/doors/7`);
  await app.saveScreenshots('handwriting-other-phone');
});

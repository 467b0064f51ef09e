import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { createPhotoUri } from '../support/app-media';
import { expect, test } from '../support/app-test';

/** Small enough that anti-aliasing and a half-pixel offset hardly count. */
function readPixels(image: Buffer) {
  return sharp(image).resize(30, 35, { fit: 'fill' }).removeAlpha().raw().toBuffer();
}

async function readStoredPhoto(page: Page) {
  const photo = page.getByRole('img', { name: 'Preview of the photo' }).locator('img').last();
  const bytes = await photo.evaluate(async ({ src }: HTMLImageElement) => {
    const response = await fetch(src);
    return Array.from(new Uint8Array(await response.arrayBuffer()));
  });
  return Buffer.from(bytes);
}

test('the Photo Booth export matches the screen after a sticker is dragged', async ({ app, page }) => {
  const { path } = await app.seedCalendar({
    doors: { 1: { type: 'photo', photoUri: await createPhotoUri(1) } },
  });
  await app.open(`${path}/doors/1/photo-booth`);
  const card = page.getByRole('img', { name: 'Your framed photo' });
  await page.getByRole('radio', { name: 'Stickers' }).click();
  await page.getByRole('button', { name: 'Add sticker: Heart' }).click();
  const sticker = page.getByRole('button', { name: 'Adjust sticker: Heart' });
  await sticker.hover({ force: true });
  await page.mouse.down();
  await page.mouse.move(250, 380, { steps: 12 });
  await page.mouse.up();
  await expect.poll(async () => (await sticker.boundingBox())?.x).toBeGreaterThan(200);
  await page.getByRole('radio', { name: 'Frame' }).click();
  const screenPixels = await readPixels(await card.screenshot());

  await page.getByRole('button', { name: 'Use this photo' }).click();
  await card.waitFor({ state: 'detached' });
  await app.open(`${path}/doors/1`);

  const exportedPixels = await readPixels(await readStoredPhoto(page));
  const differences = Array.from(exportedPixels, (value, index) =>
    Math.abs(value - (screenPixels[index] ?? 0)),
  );
  expect(Math.max(...differences)).toBeLessThan(40);
});

import type { Page } from '@playwright/test';
import { createPhotoUri } from '../support/app-media';
import { LONG_NAMES, SMALL_PHONE_VIEWPORT } from '../support/app-samples';
import { expect, test } from '../support/app-test';

const SETTINGS = { title: '24 little things', template: 'partner' } as const;

function createPhotoUris(count: number) {
  return Promise.all(Array.from({ length: count }, (_, variant) => createPhotoUri(variant)));
}

async function chooseMenuItem(page: Page, name: string) {
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('menuitem', { name }).click();
}

test('Calendar Editor of a draft', async ({ app, page }) => {
  const { path } = await app.seedCalendar({
    settings: SETTINGS,
    doors: { 6: { type: 'song', artist: 'Nina Simone' } },
    photoUris: await createPhotoUris(5),
  });
  await app.open(path);
  await app.saveScreenshots('editor');

  await page.getByRole('button', { name: 'More options' }).click();
  await app.saveScreenshots('editor-menu');

  await page.getByRole('menuitem', { name: 'Move doors' }).click();
  await page.getByRole('button', { name: /^Door 7,/ }).click();
  await app.saveScreenshots('editor-move');

  await page.getByRole('button', { name: 'Done' }).click();
  await chooseMenuItem(page, 'Make a copy');
  await app.saveScreenshots('duplicate');
});

test('Calendar Editor on a small phone, offline', async ({ app, page }) => {
  const { path } = await app.seedCalendar({
    settings: { ...SETTINGS, ...LONG_NAMES, length: 30 },
    photoUris: await createPhotoUris(3),
  });
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await app.open(path);
  await page.context().setOffline(true);
  await expect(page.getByText('Preview and Send need a connection.')).toBeVisible();
  await app.saveScreenshots('editor-offline-small');

  await page.getByRole('button', { name: /^Door 30,/ }).scrollIntoViewIfNeeded();
  await app.saveScreenshots('editor-last-doors-small');
});

test('Calendar Editor with denied photo access', async ({ app, page }) => {
  await app.open((await app.seedCalendar()).path);
  await app.denyPermissions('photos');
  await page.getByRole('button', { name: 'Fill with photos' }).click();
  await app.saveScreenshots('editor-blank-denied');
});

test('Calendar Editor with a failed upload', async ({ app, page }) => {
  await app.open((await app.seedCalendar({ settings: SETTINGS })).path);
  await page.route('**/media/**', (route) => route.abort());
  await app.pickPhotos(page.getByRole('button', { name: 'Add photos to the rest' }));
  await expect(page.getByText('Needs upload', { exact: true })).toBeVisible({ timeout: 40_000 });
  await app.saveScreenshots('editor-needs-upload');

  await page.route('**/media/**', () => undefined);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText(/Uploading/)).toBeVisible();
  await app.saveScreenshots('editor-uploading');
});

test('a sent calendar', async ({ app, page }) => {
  const { path, shareToken } = await app.seedCalendar({
    settings: SETTINGS,
    photoUris: await createPhotoUris(4),
    stage: 'sent',
  });
  await app.setTime('2026-12-05T09:00:00Z');
  for (const doorIndex of [1, 2, 3]) {
    await page.request.post(`${app.serverOrigin}/api/shared/${shareToken}/doors/${doorIndex}/open`);
  }
  await app.open(path);
  await expect(page.getByRole('button', { name: /^Door 3,.*opened/ })).toBeVisible();
  await app.saveScreenshots('editor-sent');

  await page.getByRole('button', { name: 'Schedule' }).click();
  await app.saveScreenshots('schedule-locked');
});

test('Details', async ({ app, page }) => {
  const { path } = await app.seedCalendar({ settings: SETTINGS, coverUri: await createPhotoUri(1) });
  await app.open(`${path}/details`);
  await app.saveScreenshots('details');

  await page.getByRole('button', { name: 'Remove' }).scrollIntoViewIfNeeded();
  await app.saveScreenshots('details-cover');
});

test('Schedule', async ({ app, page }) => {
  await app.setTime('2026-12-20T10:00:00Z');
  await app.open((await app.seedCalendar({ settings: SETTINGS })).path);
  await app.saveScreenshots('editor-past-dates');

  await page.getByRole('button', { name: 'Schedule' }).click();
  await page.getByRole('radio', { name: 'New Year’s Eve' }).click();
  await app.saveScreenshots('schedule-late-start');

  await page.getByRole('button', { name: /^Time zone/ }).click();
  await app.saveScreenshots('time-zone');

  await page.getByLabel('City or country').fill('Atlantis');
  await app.saveScreenshots('time-zone-no-results');

  await page.getByLabel('City or country').fill('sydney');
  await page.getByRole('button', { name: 'Sydney, Australia' }).click();
  await page.getByRole('radio', { name: 'Start on' }).click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await app.saveScreenshots('schedule-small');
});

test('Secret Question', async ({ app, page }) => {
  await app.open(`${(await app.seedCalendar()).path}/secret`);
  await app.saveScreenshots('secret-question');

  await page.getByLabel('Question').fill('What did we name the fox in the garden?');
  await page.getByRole('button', { name: 'Save' }).click();
  await app.saveScreenshots('secret-question-error');
});

test('Preview', async ({ app, page }) => {
  await app.open((await app.seedCalendar({ settings: SETTINGS })).path);
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.frameLocator('iframe').locator('[data-door-index="1"]')).toBeVisible();
  await expect(page.getByText('Getting it ready…')).toBeHidden();
  await app.saveScreenshots('preview');

  await page.route('**/view-links', () => undefined);
  await page.getByRole('button', { name: 'Reload' }).click();
  await app.saveScreenshots('preview-loading');

  await page.route('**/view-links', (route) => route.abort());
  await page.getByRole('button', { name: 'Reload' }).click();
  await expect(page.getByText('We couldn’t open it')).toBeVisible();
  await app.saveScreenshots('preview-failed');

  await page.context().setOffline(true);
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await app.saveScreenshots('preview-offline');
});

import { createPhotoUri } from '../support/app-media';
import { LONG_NAMES, SMALL_PHONE_VIEWPORT } from '../support/app-samples';
import { expect, test } from '../support/app-test';

test('Home without calendars', async ({ app, page }) => {
  await app.open();
  await app.saveScreenshots('home-empty');

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await app.saveScreenshots('home-empty-small');
});

test('Home with calendars', async ({ app, page }) => {
  await app.seedCalendar({
    settings: { ...LONG_NAMES, length: 30, scene: 'summer' },
    coverUri: await createPhotoUri(2),
  });
  await app.seedCalendar({
    settings: { title: 'Almost home', recipientName: 'Mum', template: 'family', style: 'tree' },
  });
  const { shareToken } = await app.seedCalendar({
    settings: { title: '24 little things', template: 'partner' },
    stage: 'sent',
  });
  await app.setTime('2026-12-07T09:00:00Z');
  for (const doorIndex of [1, 3, 4, 7]) {
    await page.request.post(`${app.serverOrigin}/api/shared/${shareToken}/doors/${doorIndex}/open`);
  }
  await app.open();
  await expect(page.getByText('opened door 7 today')).toBeVisible();
  await app.saveScreenshots('home');

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await page.context().setOffline(true);
  await page.getByRole('button', { name: LONG_NAMES.title }).scrollIntoViewIfNeeded();
  await app.saveScreenshots('home-offline-small');
});

test('New Calendar', async ({ app, page }) => {
  await app.open('/new');
  await page.getByRole('button', { name: 'Create calendar' }).click();
  await app.saveScreenshots('new-calendar-error');

  await page.getByLabel('Who is it for?').fill('Sam');
  await page.getByRole('radio', { name: 'Tree' }).click();
  await page.getByRole('radio', { name: 'Celebration' }).click();
  await app.saveScreenshots('new-calendar-look');

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await page.getByRole('radio', { name: 'Winter' }).click();
  await app.saveScreenshots('new-calendar-small');
});

test('an unknown calendar', async ({ app }) => {
  await app.open('/calendars/unknown');
  await app.saveScreenshots('not-found');
});

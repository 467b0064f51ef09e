import { SMALL_PHONE_VIEWPORT } from '../support/app-samples';
import { saveState } from '../support/app-state-screenshots';
import { test } from '../support/app-test';

test('settings', async ({ app, page }) => {
  await page.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'granted' }));
  await app.seedCalendar({ stage: 'kept', settings: { template: 'partner' } });
  await app.open('/settings');
  await saveState(app, 'settings', '2 purchases');
  await page.getByRole('button', { name: 'Delete all my data' }).click();
  await saveState(app, 'settings-delete-data', 'Delete everything');
});

test('small phone with blocked notifications', async ({ app, page }) => {
  await page.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'denied' }));
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await app.open('/settings');
  await saveState(app, 'settings-blocked-320', 'Open phone settings');
});

test('recovery code', async ({ app, page }) => {
  await app.open('/settings/recovery');
  await saveState(app, 'recovery-hidden', 'Show my code');
  await page.getByRole('button', { name: 'Show my code' }).click();
  await saveState(app, 'recovery', 'Copy');
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await app.saveScreenshots('recovery-320');
});

test('recovery code entry', async ({ app, page }) => {
  await app.open('/settings/enter-code');
  await saveState(app, 'recovery-entry', 'Welcome back');
  await page.getByLabel('Recovery code').fill('008J-4CT4-ANK7-F24S-NAXW-SQFE-ZX81');
  await page.getByRole('button', { name: 'Bring back my calendars' }).click();
  await saveState(app, 'recovery-entry-invalid', /isn’t quite right/);
});

import type { AppPreview } from '../support/app-preview';
import { saveState } from '../support/app-state-screenshots';
import { test } from '../support/app-test';

function clickButton({ page }: AppPreview, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openDoorForm(app: AppPreview, typeLabel: string) {
  await app.open(`${(await app.seedCalendar()).path}/doors/1`);
  await clickButton(app, typeLabel);
}

test('the error boundary', async ({ app, page }) => {
  await app.open();
  // The new calendar's screen formats today's date while it renders.
  await page.evaluate(() => {
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { value: null });
  });

  await clickButton(app, 'Create a calendar');

  await saveState(app, 'error-boundary', 'Something went wrong');
});

test('a slow connection', async ({ app, page }) => {
  const { path } = await app.seedCalendar({ settings: { template: 'partner' } });
  await page.route('**/api/**', () => undefined);

  await app.open(path);

  await saveState(app, 'editor-slow-connection', 'The connection is slow.');
});

test('a failed write to the phone', async ({ app, page }) => {
  await openDoorForm(app, 'Coupon');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('QuotaExceededError');
    };
  });

  await page.getByLabel('Good for').fill('Dinner on the roof');

  await saveState(app, 'door-state-storage-error', 'This phone couldn’t save your changes.');
});

test('a recording that reaches the limit', async ({ app, page }) => {
  await page.clock.install();
  await openDoorForm(app, 'Voice note');
  await clickButton(app, 'Start recording');
  await page.getByRole('button', { name: 'Stop recording' }).waitFor();

  await page.clock.runFor('01:00');

  await saveState(app, 'door-state-recording-limit', 'That’s the full 60 seconds.');
});

test('a recording that is too short', async ({ app, page }) => {
  await openDoorForm(app, 'Voice note');
  // The preview's recorder treats a blur as an interruption.
  await page.evaluate(() => setInterval(() => window.dispatchEvent(new Event('blur')), 50));

  await clickButton(app, 'Start recording');

  await saveState(app, 'door-state-recording-too-short', 'That was too short to keep.');
});

test('a recording that fails', async ({ app, page }) => {
  await openDoorForm(app, 'Voice note');
  await page.route('**/*.m4a*', (route) => route.abort());

  await clickButton(app, 'Start recording');
  await clickButton(app, 'Stop recording');

  await saveState(app, 'door-state-recording-failed', 'We couldn’t record that.');
});

test('a place search without results', async ({ app, page }) => {
  await openDoorForm(app, 'Invite');
  await page.getByLabel('Place', { exact: true }).fill('Our bench');

  await clickButton(app, 'Find it on the map');

  await saveState(app, 'door-state-place-not-found', 'We couldn’t find that place.');
});

test('a place search that fails', async ({ app, page }) => {
  await openDoorForm(app, 'Invite');
  await page.getByLabel('Place', { exact: true }).fill('Atlantis');

  await clickButton(app, 'Find it on the map');

  await saveState(app, 'door-state-place-search-failed', 'The search isn’t answering.');
});

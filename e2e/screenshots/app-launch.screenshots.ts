import { test } from '../support/app-test';

test('storage that cannot be read', async ({ app, page }) => {
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('storage is unavailable');
    };
  });
  await app.open();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await app.saveScreenshots('launch-failure');
});

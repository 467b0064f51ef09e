import { test } from '../support/fixtures';
import { captureScreen } from './recipient-capture';

for (const name of ['privacy', 'terms']) {
  test(`legal page: ${name}`, async ({ page, server }) => {
    await page.goto(`${server.origin}/${name}`);
    await captureScreen(page, name, { fullPage: true });
  });
}

import { preview } from 'vite';
import { PREVIEW_DIRECTORY } from '../../scripts/expo-project';
import { AppPreview } from './app-preview';
import { test as baseTest } from './fixtures';

export { expect } from '@playwright/test';

const START_TIME = '2026-11-20T10:00:00Z';
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

/** Runs the export of `npm run build:preview` in the viewport of a phone with a notch. */
export const test = baseTest.extend<{ app: AppPreview }, { previewOrigin: string }>({
  deviceScaleFactor: 2,
  previewOrigin: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
    async ({}, use) => {
      const server = await preview({
        configFile: false,
        build: { outDir: PREVIEW_DIRECTORY },
        preview: { host: '127.0.0.1', port: 0 },
      });
      await use(new URL(server.resolvedUrls?.local[0] ?? '').origin);
      await server.close();
    },
    { scope: 'worker' },
  ],
  app: async ({ page, previewOrigin, server }, use) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    const app = new AppPreview(page, previewOrigin, server.origin);
    await app.setTime(START_TIME);
    await use(app);
  },
});

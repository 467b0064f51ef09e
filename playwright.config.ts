import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './apps/server/src/chromium-path';

export default defineConfig({
  globalSetup: './e2e/support/build-page.ts',
  fullyParallel: true,
  forbidOnly: true,
  retries: 0,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromiumPath(process.env.CHROMIUM_PATH) },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // Tests of an animation opt back in.
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'recipient', testDir: 'e2e/recipient', use: { isMobile: true } },
    { name: 'app', testDir: 'e2e/app', timeout: 90_000 },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screenshots.ts', timeout: 300_000 },
  ],
});

import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  fullyParallel: true,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: { launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') } },
  projects: [
    { name: 'app', testDir: 'e2e/app' },
    { name: 'screenshots', testDir: 'e2e/screenshots', testMatch: '*.screenshots.ts' },
  ],
});

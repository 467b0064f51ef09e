import { test as base } from '@playwright/test';
import { startDevServer, type DevServer } from './dev-server';
import { createSentCalendar, type CalendarOptions, type SentCalendar } from './sent-calendar';

interface TestFixtures {
  createCalendar: (options?: CalendarOptions) => Promise<SentCalendar>;
}

/** Each worker has its own server, so a test can move the clock without affecting another. */
export const test = base.extend<TestFixtures, { server: DevServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, use) => {
      const server = await startDevServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 60_000 },
  ],
  createCalendar: ({ server }, use) => use((options) => createSentCalendar(server, options)),
});

export { expect } from '@playwright/test';

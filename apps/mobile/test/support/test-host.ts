import type Sharp from 'sharp';

interface TestHost {
  /** Node's fetch; the presets replace the global one with a stub. */
  fetch: typeof fetch;
  sharp: typeof Sharp;
  getServerAddress: () => Promise<string>;
}

declare const testHost: TestHost;

/** What environment.js passes in from outside Jest's sandbox. */
export const host = testHost;

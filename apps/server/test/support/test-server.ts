import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { createAdjustableClock } from '../../dev/adjustable-clock';
import { FakePurchaseVerifier } from '../../dev/fake-purchase-verifier';
import type { AppDependencies } from '../../src/app-context';
import { readConfig } from '../../src/config';
import { createApp } from '../../src/create-app';
import { openDatabase } from '../../src/database/open-database';
import { createPolledNotificationSender } from '../../src/features/events/polled-notification-sender';
import { createTestStorage } from './test-storage';

const INITIAL_TIME = Date.parse('2026-11-20T12:00:00Z');
export const PAGE_DIRECTORY = fileURLToPath(new URL('./page', import.meta.url));

export interface TestServerOptions extends Partial<
  Pick<AppDependencies, 'purchaseVerifier' | 'notificationSender'>
> {
  environment?: NodeJS.ProcessEnv;
  /** Another server's `storage`, to simulate a restart or a second host. */
  storage?: NodeJS.ProcessEnv;
}

/** Returns the real application on its own database, with a clock stopped at 20 November 2026. */
export async function createTestServer(options: TestServerOptions = {}) {
  const storage = options.storage ?? (await createTestStorage());
  const config = readConfig({ ...storage, PAGE_DIRECTORY, ...options.environment });
  const database = await openDatabase(config);
  const logLines: string[] = [];
  const dependencies = {
    config,
    database,
    clock: createAdjustableClock({ getTime: () => INITIAL_TIME }),
    purchaseVerifier: options.purchaseVerifier ?? new FakePurchaseVerifier(),
    notificationSender: options.notificationSender ?? createPolledNotificationSender(database),
    logStream: { write: (line: string) => void logLines.push(line) },
  };
  const app = await createApp(dependencies);
  onTestFinished(async () => {
    await app.close();
    await database.destroy();
  });
  return { ...dependencies, app, storage, logLines };
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

import type { App, AppDependencies } from './app-context';
import { startJobs } from './jobs/start-jobs';

const DRAIN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

/** Listens and returns the address. SIGTERM and SIGINT drain requests, then close the database. */
export async function startServer(app: App, dependencies: AppDependencies): Promise<string> {
  const { config, database } = dependencies;

  async function stopServer(): Promise<void> {
    app.log.info('draining requests');
    // A keep-alive connection would otherwise stay open after its last response.
    setInterval(() => {
      app.server.closeIdleConnections();
    }, IDLE_CONNECTION_CHECK_INTERVAL_MS).unref();
    setTimeout(() => {
      app.server.closeAllConnections();
    }, DRAIN_TIMEOUT_MS).unref();
    await Promise.all([app.close(), stopJobs()]);
    await database.destroy();
  }

  const address = await app.listen({ host: config.host, port: config.port });
  const stopJobs = startJobs({ ...dependencies, logger: app.log });
  // npm forwards the terminal's signal, so it can arrive twice.
  let stopPromise: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      stopPromise ??= stopServer();
    });
  }
  return address;
}

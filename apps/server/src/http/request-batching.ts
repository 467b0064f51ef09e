import { setImmediate } from 'node:timers/promises';
import type { App } from '../app-context';

/**
 * Starts the requests of one event loop iteration together, so that they pass each `await` as a group.
 * Running the same code back to back raises throughput under load, and an idle server does not wait.
 */
export function registerRequestBatching(app: App): void {
  let batchStart: Promise<void> | undefined;
  app.addHook('onRequest', () => {
    batchStart ??= setImmediate().then(() => {
      batchStart = undefined;
    });
    return batchStart;
  });
}

import { onTestFinished } from 'vitest';
import { forkDevServer } from '../../dev/dev-server-process';
import { sendHttpRequest, type HttpRequestOptions } from './http-request';

/** Starts the dev entry as its own process, at noon on day 24 of the default schedule. */
export async function startServerProcess(environment: NodeJS.ProcessEnv) {
  const { address, stopProcess } = await forkDevServer({
    CLOCK_START: '2026-12-24T12:00:00Z',
    ...environment,
  });
  onTestFinished(async () => {
    await stopProcess('SIGKILL');
  });
  return {
    address,
    stopProcess,
    sendRequest: (method: string, path: string, options?: HttpRequestOptions) =>
      sendHttpRequest(address, method, path, options),
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

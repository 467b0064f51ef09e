import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const DEV_ENTRY_PATH = fileURLToPath(new URL('../../dev/main.ts', import.meta.url));

/** Starts the dev entry as its own process, at noon on day 24 of the default schedule. */
export async function startServerProcess(environment: NodeJS.ProcessEnv) {
  const child = fork(DEV_ENTRY_PATH, {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    env: {
      PATH: process.env.PATH,
      PORT: '0',
      SEED_DEMOS: 'false',
      CLOCK_START: '2026-12-24T12:00:00Z',
      ...environment,
    },
  });
  const exitPromise = once(child, 'exit');

  async function stopProcess(signal: NodeJS.Signals) {
    child.kill(signal);
    const [exitCode] = await exitPromise;
    return exitCode;
  }

  onTestFinished(async () => {
    await stopProcess('SIGKILL');
  });
  const [{ address }] = await once(child, 'message');

  async function sendRequest(
    method: string,
    path: string,
    { body, ownerKey }: { body?: object; ownerKey?: string } = {},
  ) {
    const isJson = body !== undefined && !Buffer.isBuffer(body);
    const response = await fetch(address + path, {
      method,
      headers: {
        ...(ownerKey && { authorization: `Bearer ${ownerKey}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const isJsonResponse = response.headers.get('content-type')?.startsWith('application/json');
    return {
      statusCode: response.status,
      body: isJsonResponse ? await response.json() : await response.text(),
    };
  }

  return { address, sendRequest, stopProcess };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

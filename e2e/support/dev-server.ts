import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ENTRY_URL = new URL('../../apps/server/dev/main.ts', import.meta.url);

export interface DevServer {
  origin: string;
  /** Moves the server's clock, which then continues to run. */
  setClock: (now: string) => Promise<void>;
  stop: () => Promise<void>;
}

/** Starts the dev entry on a free port, with an empty SQLite database in a temporary directory. */
export async function startDevServer(variables: Record<string, string> = {}): Promise<DevServer> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'advent-e2e-'));
  const child = fork(ENTRY_URL, {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    env: {
      ...process.env,
      PORT: '0',
      HOST: '127.0.0.1',
      DATA_DIRECTORY: dataDirectory,
      DATABASE_URL: undefined,
      SEED_DEMOS: 'false',
      RATE_LIMIT_PER_CLIENT: '60000',
      ...variables,
    },
  });
  const exited = once(child, 'exit');
  const { address: origin } = await new Promise<{ address: string }>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`dev server exited with code ${String(exitCode)}`)));
  });

  return {
    origin,
    async setClock(now) {
      const response = await fetch(`${origin}/dev/clock`, {
        method: 'PUT',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ now }),
      });
      if (!response.ok) throw new Error(`PUT /dev/clock with now=${now} answered ${response.status}`);
    },
    async stop() {
      child.kill();
      await exited;
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}

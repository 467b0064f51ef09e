import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export async function startDevServer() {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'advent-e2e-'));
  const server = fork(join(import.meta.dirname, '../../apps/server/dev/main.ts'), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, PORT: '0', DATA_DIRECTORY: dataDirectory, SEED_DEMOS: 'false' },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const [{ address }] = await once(server, 'message');
  return {
    origin: address as string,
    async stop() {
      server.kill('SIGKILL');
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}

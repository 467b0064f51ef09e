// Runs the dev entry as a child process, for the fault tests and the crash benchmark.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { bundleServer } from '../bundle-server';

// Not in dist/, which must contain no fake.
const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../node_modules/.cache/dev-server');

export interface DevServerProcess {
  address: string;
  /** Returns the exit code. */
  stopProcess: (signal: NodeJS.Signals) => Promise<number | null>;
}

/** A bundle starts faster than the source, which tsx would resolve again in each process. */
export function bundleDevServer(): Promise<void> {
  return bundleServer(['dev/main.ts'], OUTPUT_DIRECTORY);
}

/** Starts the output of `bundleDevServer` on a free port, without demos. Pages need `PAGE_DIRECTORY`. */
export async function forkDevServer(environment: NodeJS.ProcessEnv): Promise<DevServerProcess> {
  const child = fork(path.join(OUTPUT_DIRECTORY, 'main.js'), {
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    env: { PATH: process.env.PATH, PORT: '0', SEED_DEMOS: 'false', ...environment },
  });
  const exitPromise = once(child, 'exit');
  const { address } = await new Promise<{ address: string }>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => {
      reject(new Error(`the server exited with code ${String(exitCode)} before it listened`));
    });
  });
  return {
    address,
    async stopProcess(signal) {
      child.kill(signal);
      await exitPromise;
      return child.exitCode;
    },
  };
}

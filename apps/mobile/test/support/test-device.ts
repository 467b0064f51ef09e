import { mkdtempSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createRuntime } from '../../src/runtime';
import { createKillableServices } from './killable-services';
import { host } from './test-host';
import { createTestPhoto } from './test-media';
import { TestNetwork } from './test-network';
import { createTestServices } from './test-services';

const TEST_TIMINGS = { debounceMs: 10, retryDelayMs: 10, stallTimeoutMs: 30_000 };

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;

const cleanupTasks: (() => void)[] = [];
afterEach(() => cleanupTasks.splice(0).forEach((runTask) => runTask()));

// A killed app's last write can still create a file, and only the asynchronous `rm` lists again on retry.
const directories: string[] = [];
afterAll(() =>
  Promise.all(directories.map((directory) => rm(directory, { recursive: true, force: true, maxRetries: 5 }))),
);

/** A fresh install. `now` also sets the clock of the server, which the worker's devices share. */
export async function createTestDevice({ now = '2026-11-20T10:00:00Z', timeZone = 'Europe/London' } = {}) {
  const apiUrl = await host.getServerAddress();
  const directory = mkdtempSync(join(tmpdir(), 'advent-device-'));
  const network = new TestNetwork();
  const storedItems = new Map<string, string>();
  let clockOffsetMs = 0;
  const clock = { now: () => Date.now() + clockOffsetMs, getTimeZone: () => timeZone };
  const services = createTestServices({ apiUrl, clock, directory, network, storedItems });
  let killTasks: (() => void)[] = [];

  /** Calls the server directly, as the recipient or an operator would. */
  async function callServer(method: string, path: string, body?: object) {
    const request = body && { headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
    const response = await host.fetch(`${apiUrl}${path}`, { method, ...request });
    const text = await response.text();
    return { status: response.status, body: text === '' ? null : JSON.parse(text) };
  }

  async function setTime(instant: string) {
    clockOffsetMs = Date.parse(instant) - Date.now();
    await callServer('PUT', '/dev/clock', { now: instant });
  }

  /** Ends the app without letting it finish anything. Storage, files and services remain. */
  function kill() {
    for (const runTask of killTasks) runTask();
    killTasks = [];
  }

  /** Kills the previous process and creates a new one. */
  function createUnloadedRuntime(timings = TEST_TIMINGS) {
    kill();
    const process = createKillableServices(services);
    const runtime = createRuntime(process.services, timings);
    // A finite gcTime starts timers that outlive the test.
    const { queries, mutations } = runtime.queryClient.getDefaultOptions();
    runtime.queryClient.setDefaultOptions({
      queries: { ...queries, gcTime: Infinity, retryDelay: timings.retryDelayMs },
      mutations: { ...mutations, gcTime: Infinity },
    });
    killTasks.push(process.kill);
    return runtime;
  }

  /** Restarts the app without screens and with the sync stopped. */
  async function loadRuntime(timings = TEST_TIMINGS) {
    const runtime = createUnloadedRuntime(timings);
    await runtime.load();
    return runtime;
  }

  /** Like `loadRuntime`, with the sync running. */
  async function startRuntime(timings = TEST_TIMINGS) {
    const runtime = await loadRuntime(timings);
    killTasks.push(runtime.sync.start());
    return runtime;
  }

  cleanupTasks.push(kill);
  directories.push(directory);
  await setTime(now);
  return {
    services,
    network,
    storedItems,
    callServer,
    setTime,
    kill,
    createUnloadedRuntime,
    loadRuntime,
    startRuntime,
    onKill: (task: () => void) => void killTasks.push(task),
    createPhoto: (options?: Parameters<typeof createTestPhoto>[1]) => createTestPhoto(directory, options),
  };
}

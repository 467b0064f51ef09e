import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { sendHttpRequest } from './support/http-request';
import { createDraftCalendar, createSentCalendar } from './support/test-calendars';
import { PAGE_DIRECTORY } from './support/test-server';
import { createTestStorage } from './support/test-storage';

const WORKSPACE_DIRECTORY = path.join(import.meta.dirname, '..');
const LISTENING_PATTERN = /Server listening at (http:\/\/127\.0\.0\.1:\d+)/;

/** Starts the built entry without store credentials, and returns its address. */
async function startProductionServer(storage: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, [path.join(WORKSPACE_DIRECTORY, 'dist/main.js')], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...storage, PAGE_DIRECTORY, PORT: '0' },
  });
  const exitPromise = once(child, 'exit');
  onTestFinished(async () => {
    child.kill();
    await exitPromise;
  });
  for await (const line of createInterface(child.stdout)) {
    const address = LISTENING_PATTERN.exec(line)?.[1];
    if (address) return address;
  }
  throw new Error('the server exited before it listened');
}

beforeAll(() => promisify(execFile)('npm', ['run', 'build'], { cwd: WORKSPACE_DIRECTORY }));

test('serves the page of a sent calendar', async () => {
  // The production clock cannot be set, so the calendar must not expire.
  const { server, recipientClient } = await createSentCalendar({ settings: { anchorDate: '2199-12-24' } });
  const address = await startProductionServer(server.storage);

  const response = await sendHttpRequest(address, 'GET', `/c/${recipientClient.shareToken}`);

  expect(response).toMatchObject({ statusCode: 200, body: expect.stringContaining('Our December') });
});

test('refuses a test transaction', async () => {
  const { server, creatorClient } = await createDraftCalendar();
  const address = await startProductionServer(server.storage);

  const response = await sendHttpRequest(address, 'POST', `/api/calendars/${creatorClient.calendarId}/send`, {
    body: { platform: 'ios', transactionId: 'test-1' },
    ownerKey: creatorClient.ownerKey,
  });

  expect(response).toMatchObject({ statusCode: 503, body: { code: 'STORE_NOT_CONFIGURED' } });
});

test('has no /dev route', async () => {
  const address = await startProductionServer(await createTestStorage());

  const responses = [
    await sendHttpRequest(address, 'PUT', '/dev/clock', { body: { now: '2026-12-24T00:00:00Z' } }),
    await sendHttpRequest(address, 'POST', '/dev/purge'),
  ];

  expect(responses.map(({ body }) => body.code)).toEqual(['ROUTE_NOT_FOUND', 'ROUTE_NOT_FOUND']);
});

import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startServerProcess } from '../support/server-process';
import { countStatusCodes } from '../support/status-codes';
import { createSentCalendar, QUESTION } from '../support/test-calendars';
import type { TestServer } from '../support/test-server';

/** Returns a function that alternates between two processes on the server's database and media. */
async function startTwoHosts({ storage, config }: TestServer) {
  const environment = { ...storage, PAGE_DIRECTORY: config.pageDirectory };
  const hosts = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
  let requestCount = 0;
  return (method: string, path: string, options?: object) =>
    hosts[requestCount++ % 2].sendRequest(method, path, options);
}

test('two hosts share the attempt count of a gate', async () => {
  const { server, creatorClient, recipientClient } = await createSentCalendar();
  await creatorClient.setSecretQuestion('Where?', 'Paris');
  const sendRequest = await startTwoHosts(server);
  const path = `/api/shared/${recipientClient.shareToken}/gate`;

  const responses = await Promise.all(
    Array.from({ length: 50 }, () => sendRequest('POST', path, { body: { answer: 'Rome' } })),
  );

  expect(countStatusCodes(responses)).toEqual({ 403: 4, 429: 46 });
});

test('two hosts redeem a coupon once', async () => {
  const { server, creatorClient, recipientClient } = await createSentCalendar({ currentDay: 1 });
  await recipientClient.openDoor(1);
  const sendRequest = await startTwoHosts(server);
  const path = `/api/shared/${recipientClient.shareToken}/doors/1/redemption`;

  const responses = await Promise.all(
    Array.from({ length: 50 }, () => sendRequest('POST', path, { body: { requestId: randomUUID() } })),
  );

  expect(countStatusCodes(responses)).toEqual({ 200: 1, 409: 49 });
  expect((await creatorClient.requestUrl('GET', '/api/events')).body.events).toMatchObject([
    { kind: 'open' },
    { kind: 'redeem' },
  ]);
});

test('a poll misses no event that two hosts write concurrently', async () => {
  const { server, creatorClient } = await createSentCalendar();
  const { ownerKey } = creatorClient;
  const openPaths = [];
  for (let calendarCount = 0; calendarCount < 5; calendarCount += 1) {
    const { shareToken } = (await createSentCalendar({ server, ownerKey, doors: { 1: QUESTION } }))
      .recipientClient;
    openPaths.push(
      ...Array.from({ length: 24 }, (_, offset) => `/api/shared/${shareToken}/doors/${offset + 1}/open`),
    );
  }
  const sendRequest = await startTwoHosts(server);
  const receivedEvents = [];

  async function pollEvents() {
    const afterCursor = receivedEvents.at(-1)?.cursor ?? 0;
    const { body } = await sendRequest('GET', `/api/events?afterCursor=${afterCursor}`, { ownerKey });
    receivedEvents.push(...body.events);
    return body.hasMore;
  }

  let isWriting = true;
  const writes = Promise.all(openPaths.map((path) => sendRequest('POST', path))).finally(
    () => (isWriting = false),
  );
  while (isWriting) await pollEvents();
  while (await pollEvents());

  expect(countStatusCodes(await writes)).toEqual({ 200: 120 });
  expect(receivedEvents).toHaveLength(120);
});

test('a link signed by one host works on the other', async () => {
  const { server, creatorClient } = await createSentCalendar();
  const sendRequest = await startTwoHosts(server);
  const { body: link } = await sendRequest('POST', `/api/calendars/${creatorClient.calendarId}/view-links`, {
    body: { view: 'preview' },
    ownerKey: creatorClient.ownerKey,
  });

  const response = await sendRequest('GET', link.url.replace('/c/', '/api/shared/'));

  expect(response.body.viewer).toBe('preview');
});

test('an album URL signed by one host downloads from the other', async () => {
  const { server, recipientClient } = await createSentCalendar({ currentDay: 1 });
  await recipientClient.openDoor(1);
  const sendRequest = await startTwoHosts(server);
  const { body: link } = await sendRequest('POST', `/api/shared/${recipientClient.shareToken}/album-pdf`);

  const response = await sendRequest('GET', link.url);

  expect(response.body).toMatch(/^%PDF-/);
});

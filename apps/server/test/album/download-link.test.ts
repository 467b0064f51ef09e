import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { sendRequest } from '../../dev/api-clients';
import { MINUTE_MS } from '../../src/clock';
import { getExportFileName } from '../../src/features/album/file-names';
import { createOpenedCalendar, downloadExport, requestPdf } from '../support/test-album';
import { getSuccessBody } from '../support/test-calendars';

async function createDownload() {
  const calendar = await createOpenedCalendar();
  const { url } = await getSuccessBody(requestPdf(calendar.recipientClient));
  return { ...calendar, url, requestDownload: () => sendRequest(calendar.server.app, { url }) };
}

test('the URL of a gated calendar works without cookies', async () => {
  const { server, creatorClient, recipientClient } = await createOpenedCalendar();
  await creatorClient.setSecretQuestion('Where?', 'Paris');
  await recipientClient.answerGate('Paris');

  const response = await downloadExport(server, recipientClient);

  expect(response.headers).toMatchObject({
    'content-type': 'application/pdf',
    'content-disposition': 'attachment; filename="Our December.pdf"',
    'cache-control': 'no-store',
  });
  expect(response.body).toMatch(/^%PDF-/);
});

test('an export needs the gate to be passed', async () => {
  const { creatorClient, recipientClient } = await createOpenedCalendar();
  await creatorClient.setSecretQuestion('Where?', 'Paris');

  expect((await requestPdf(recipientClient)).body.code).toBe('GATE_REQUIRED');
});

test('the URL expires after 10 minutes', async () => {
  const { server, requestDownload } = await createDownload();

  server.clock.advanceTime(10 * MINUTE_MS - 1);
  expect((await requestDownload()).statusCode).toBe(200);
  server.clock.advanceTime(1);
  expect(await requestDownload()).toMatchObject({
    statusCode: 410,
    body: expect.stringContaining('{"access":"download-expired"}'),
  });
});

test.each([
  ['the album changes', ({ recipientClient }) => recipientClient.setReaction(1, '❤️')],
  [
    'the link is replaced',
    ({ creatorClient }) => creatorClient.requestPath('POST', '/share-token', { requestId: randomUUID() }),
  ],
  ['a secret question is set', ({ creatorClient }) => creatorClient.setSecretQuestion('Where?', 'Paris')],
  ['the calendar is deleted', ({ creatorClient }) => creatorClient.requestPath('DELETE', '')],
])('the URL stops working when %s', async (_change, applyChange) => {
  const download = await createDownload();

  await applyChange(download);

  expect((await download.requestDownload()).statusCode).toBe(410);
});

test('a URL with a damaged signature is not found', async () => {
  const { server, url } = await createDownload();

  expect((await sendRequest(server.app, { url: url.slice(0, -2) })).statusCode).toBe(404);
});

test('a title in any script names the file', async () => {
  const { server, recipientClient } = await createOpenedCalendar({ settings: { title: '冬 🎄' } });

  const { headers } = await downloadExport(server, recipientClient, 'zip');

  expect(headers['content-disposition']).toContain("filename*=UTF-8''%E5%86%AC%20%F0%9F%8E%84.zip");
});

test.each([
  ['../24/7: "us"', '24 7 us.pdf'],
  ['line\r\nbreak', 'line break.pdf'],
  ['???', 'Album.pdf'],
])('the title %j gives the file name %j', (title, expectedFileName) => {
  expect(getExportFileName(title, 'pdf')).toBe(expectedFileName);
});

test('printing behind a proxy does not depend on the public origin', async () => {
  const { server, recipientClient } = await createOpenedCalendar({
    environment: { PUBLIC_ORIGIN: 'https://advent.example' },
  });

  const { statusCode, body } = await sendRequest(server.app, {
    method: 'POST',
    url: `/api/shared/${recipientClient.shareToken}/album-pdf`,
    headers: { host: 'advent.example', 'x-forwarded-proto': 'https' },
  });

  expect(statusCode).toBe(200);
  expect(body.url).toMatch(/^\/api\/album-downloads\//);
});

import { rm } from 'node:fs/promises';
import { expect, test } from 'vitest';
import {
  createChromiumWrapper,
  createOpenedCalendar,
  downloadExport,
  readPrintedState,
  requestPdf,
} from '../support/test-album';
import { QUESTION } from '../support/test-calendars';
import { listMediaFiles } from '../support/test-media';
import { RecipientClient } from '../../dev/api-clients';
import { createTestServer } from '../support/test-server';

test('another host serves an unchanged album without Chromium', async () => {
  const { server, recipientClient } = await createOpenedCalendar();
  await requestPdf(recipientClient);
  const chromium = await createChromiumWrapper();
  await rm(chromium.scriptPath);
  const otherHost = await createTestServer({
    storage: server.storage,
    environment: { CHROMIUM_PATH: chromium.scriptPath },
  });

  const response = await downloadExport(
    otherHost,
    new RecipientClient(otherHost.app, recipientClient.shareToken),
  );

  expect(response.body).toMatch(/^%PDF-/);
});

test('a changed album replaces its earlier PDF', async () => {
  const { server, recipientClient } = await createOpenedCalendar({ doors: { 1: QUESTION } });
  await requestPdf(recipientClient);
  await recipientClient.setReply(1, 'Lisbon');

  const response = await downloadExport(server, recipientClient);

  expect(await readPrintedState(response.bytes)).toContain('Lisbon');
  expect(await listMediaFiles(server)).toHaveLength(1);
});

test('concurrent requests for one album share a job', async () => {
  const { recipientClient } = await createOpenedCalendar({ environment: { PDF_MAX_JOBS: '1' } });

  const responses = await Promise.all([1, 2, 3].map(() => requestPdf(recipientClient)));

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
});

test('deleting the calendar deletes its PDF', async () => {
  const { server, creatorClient, recipientClient } = await createOpenedCalendar();
  await downloadExport(server, recipientClient);

  await creatorClient.requestPath('DELETE', '');

  expect(await listMediaFiles(server)).toEqual([]);
});

test('a PDF that finishes after the deletion is not stored', async () => {
  const chromium = await createChromiumWrapper({ isPaused: true });
  const { server, creatorClient, recipientClient } = await createOpenedCalendar({
    environment: { CHROMIUM_PATH: chromium.scriptPath },
  });
  const responsePromise = requestPdf(recipientClient);
  await expect.poll(chromium.listProcessIds, { timeout: 20_000 }).toHaveLength(1);

  await creatorClient.requestPath('DELETE', '');
  await chromium.resume();

  expect((await responsePromise).body.code).toBe('CALENDAR_ENDED');
  expect(await listMediaFiles(server)).toEqual([]);
});

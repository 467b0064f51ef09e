import { once } from 'node:events';
import { rename } from 'node:fs/promises';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { readConfig } from '../../src/config';
import { PdfPrinter } from '../../src/features/album/pdf-printer';
import { createChromiumWrapper, readPrintedState } from '../support/test-album';

const POLL_OPTIONS = { timeout: 20_000 };

function createDocument(html: string) {
  return { html, findFilePath: () => undefined };
}

const READY_DOCUMENT = createDocument('<html data-print-state="ready">Printed');

async function createPrinter(environment = {}) {
  const chromium = await createChromiumWrapper();
  const printer = new PdfPrinter(readConfig({ CHROMIUM_PATH: chromium.scriptPath, ...environment }));
  onTestFinished(() => printer.closeBrowser());
  return { printer, chromium };
}

function isRunning(processId: number) {
  try {
    return process.kill(processId, 0);
  } catch {
    return false;
  }
}

async function waitForExit(chromium) {
  const [processId] = await chromium.listProcessIds();
  await expect.poll(() => isRunning(processId), POLL_OPTIONS).toBe(false);
}

test('consecutive jobs share one Chromium', async () => {
  const { printer, chromium } = await createPrinter();

  await printer.printPdf(READY_DOCUMENT);
  await printer.printPdf(READY_DOCUMENT);

  expect(await chromium.listProcessIds()).toHaveLength(1);
});

test('Chromium closes when it is idle', async () => {
  const { printer, chromium } = await createPrinter({ PDF_IDLE_TIMEOUT_MS: '1' });

  await printer.printPdf(READY_DOCUMENT);

  await waitForExit(chromium);
});

test('Chromium restarts after a crash', async () => {
  const { printer, chromium } = await createPrinter();
  await printer.printPdf(READY_DOCUMENT);
  process.kill((await chromium.listProcessIds())[0], 'SIGKILL');
  await waitForExit(chromium);

  expect(await readPrintedState(await printer.printPdf(READY_DOCUMENT))).toBe('Printed');
});

test('a missing Chromium fails the job, and the next job works once it is installed', async () => {
  const { printer, chromium } = await createPrinter();
  await rename(chromium.scriptPath, `${chromium.scriptPath}.absent`);

  await expect(printer.printPdf(READY_DOCUMENT)).rejects.toMatchObject({
    code: 'PDF_UNAVAILABLE',
    message: expect.stringContaining('CHROMIUM_PATH'),
  });
  await rename(`${chromium.scriptPath}.absent`, chromium.scriptPath);
  expect(await readPrintedState(await printer.printPdf(READY_DOCUMENT))).toBe('Printed');
});

test('a page that never becomes ready times out', async () => {
  const { printer } = await createPrinter({ PDF_TIMEOUT_MS: '1000' });

  await expect(printer.printPdf(createDocument('<html>Loading'))).rejects.toMatchObject({
    code: 'PDF_UNAVAILABLE',
    message: 'printing took longer than 1000 ms (PDF_TIMEOUT_MS)',
  });
});

test('a failed job does not affect the job behind it', async () => {
  const { printer } = await createPrinter();

  const results = await Promise.allSettled([
    printer.printPdf(createDocument('<html data-print-state="Error: image failed to load">')),
    printer.printPdf(READY_DOCUMENT),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('a full queue refuses a job', async () => {
  const { printer } = await createPrinter({ PDF_MAX_JOBS: '2' });

  const results = await Promise.allSettled([1, 2, 3].map(() => printer.printPdf(READY_DOCUMENT)));

  expect(results).toMatchObject([
    { status: 'fulfilled' },
    { status: 'fulfilled' },
    { reason: { code: 'SERVER_BUSY' } },
  ]);
});

test('the page cannot reach another origin', async () => {
  const mockServer = createServer((_request, response) => response.end()).listen(0, '127.0.0.1');
  onTestFinished(() => void mockServer.close());
  await once(mockServer, 'listening');
  let connectionCount = 0;
  mockServer.on('connection', () => (connectionCount += 1));
  const { printer } = await createPrinter();

  await printer.printPdf(
    createDocument(`<script>
      fetch('http://127.0.0.1:${mockServer.address().port}', { mode: 'no-cors' })
        .finally(() => (document.documentElement.dataset.printState = 'ready'));
    </script>`),
  );

  expect(connectionCount).toBe(0);
});

import { randomUUID } from 'node:crypto';
import path from 'node:path';
import staticFiles from '@fastify/static';
import Fastify, { type FastifyInstance } from 'fastify';
import type { Browser } from 'playwright-core';

const READ_PRINT_STATE = 'document.documentElement?.dataset.printState';

export interface PrintDocument {
  html: string;
  /** Returns the file for a URL path, or undefined if the document may not load that path. */
  findFilePath: (urlPath: string) => string | undefined;
}

/** An HTTP proxy that serves `document` as `hostname`, and forwards nothing. */
async function createDocumentProxy(hostname: string, document: PrintDocument): Promise<FastifyInstance> {
  const proxy = Fastify({ forceCloseConnections: true });
  await proxy.register(staticFiles, { serve: false });
  proxy.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    if (request.host !== hostname) return reply.code(403).send();
    const urlPath = `/${request.params['*']}`;
    if (urlPath === '/') return reply.type('text/html; charset=utf-8').send(document.html);
    const filePath = document.findFilePath(urlPath);
    return filePath
      ? reply.sendFile(path.basename(filePath), path.dirname(filePath))
      : reply.code(404).send();
  });
  return proxy;
}

async function printUrl(browser: Browser, url: string, proxyAddress: string): Promise<Buffer> {
  const page = await browser.newPage({
    // Without this rule, Chromium would connect to loopback addresses directly.
    proxy: { server: proxyAddress, bypass: '<-loopback>' },
    // Nothing is in view, so Chromium decodes no photo for the screen.
    viewport: { width: 1, height: 1 },
  });
  try {
    // The printer enforces one timeout for the whole job.
    page.setDefaultTimeout(0);
    await page.goto(url, { waitUntil: 'commit' });
    const printState = String(await (await page.waitForFunction(READ_PRINT_STATE)).jsonValue());
    if (printState !== 'ready') throw new Error(`data-print-state must be "ready", received "${printState}"`);
    return await page.pdf({ preferCSSPageSize: true, printBackground: true, tagged: true });
  } finally {
    await page.close();
  }
}

/** Prints in a new browser context that can reach only `document`, once the page sets `data-print-state`. */
export async function printDocument(browser: Browser, document: PrintDocument): Promise<Buffer> {
  // The name is random, so another process on this host cannot read the document from the proxy.
  const hostname = `${randomUUID()}.invalid`;
  const proxy = await createDocumentProxy(hostname, document);
  try {
    return await printUrl(browser, `http://${hostname}`, await proxy.listen({ host: '127.0.0.1', port: 0 }));
  } finally {
    await proxy.close();
  }
}

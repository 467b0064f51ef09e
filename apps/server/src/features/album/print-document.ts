import type { Browser, Route } from 'playwright-core';

/** `.invalid` never resolves: every response from this origin comes from `PrintDocument`. */
export const PRINT_ORIGIN = 'https://album.invalid';

export interface PrintDocument {
  html: string;
  /** Returns the file for a URL path, or undefined if the document may not load that path. */
  findFilePath: (urlPath: string) => string | undefined;
}

async function answerRequest(route: Route, { html, findFilePath }: PrintDocument): Promise<void> {
  const { origin, pathname } = new URL(route.request().url());
  if (origin !== PRINT_ORIGIN) return route.abort();
  if (pathname === '/') return route.fulfill({ body: html, contentType: 'text/html; charset=utf-8' });
  const filePath = findFilePath(pathname);
  if (!filePath) return route.abort();
  // The page reports a file that failed to load, which fails the job.
  return route.fulfill({ path: filePath }).catch(() => route.abort());
}

/** Prints in a new offline context, once the page has set `data-print-state` on its root element. */
export async function printDocument(browser: Browser, document: PrintDocument): Promise<Buffer> {
  const page = await browser.newPage({ offline: true, serviceWorkers: 'block' });
  try {
    // The printer enforces one timeout for the whole job.
    page.setDefaultTimeout(0);
    await page.route('**', (route) => answerRequest(route, document));
    await page.goto(PRINT_ORIGIN, { waitUntil: 'commit' });
    const printState = await page.locator('html[data-print-state]').getAttribute('data-print-state');
    if (printState !== 'ready') throw new Error(`data-print-state must be "ready", received "${printState}"`);
    return await page.pdf({ preferCSSPageSize: true, printBackground: true, tagged: true });
  } finally {
    await page.close();
  }
}

import PQueue, { TimeoutError } from 'p-queue';
import type { Browser } from 'playwright-core';
import { ApiError } from '../../api-error';
import { findChromiumPath } from '../../chromium-path';
import type { Config } from '../../config';
import { printDocument, type PrintDocument } from './print-document';

type PrinterConfig = Pick<Config, 'chromiumPath' | 'pdf'>;

async function launchBrowser({ chromiumPath, pdf }: PrinterConfig): Promise<Browser> {
  // Imported on first use, because loading it slows every server start.
  const { chromium } = await import('playwright-core');
  return chromium.launch({
    executablePath: findChromiumPath(chromiumPath),
    timeout: pdf.timeoutMs,
    // Without hinting, text has the same width when it is measured and when it is printed.
    args: ['--font-render-hinting=none', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    // On a signal the server drains its requests first, and then calls `closeBrowser`.
    handleSIGINT: false,
    handleSIGTERM: false,
  });
}

/** Prints one document at a time, in a Chromium that runs only while it is needed. */
export class PdfPrinter {
  private readonly queue = new PQueue({ concurrency: 1 });
  private browserPromise: Promise<Browser> | undefined;
  private idleTimer: NodeJS.Timeout | undefined;

  constructor(private readonly config: PrinterConfig) {
    this.queue.on('active', () => {
      clearTimeout(this.idleTimer);
    });
    this.queue.on('idle', () => {
      this.idleTimer = setTimeout(() => void this.closeBrowser(), config.pdf.idleTimeoutMs).unref();
    });
    // A failed job can leave Chromium hung, so the next job starts a new one.
    this.queue.on('error', () => void this.closeBrowser());
  }

  async printPdf(document: PrintDocument): Promise<Buffer> {
    const { maxJobCount, timeoutMs } = this.config.pdf;
    if (this.queue.size + this.queue.pending >= maxJobCount) {
      throw new ApiError('SERVER_BUSY', `the PDF queue is full at ${maxJobCount} jobs; retry later`);
    }
    try {
      return await this.queue.add(async () => printDocument(await this.getBrowser(), document), {
        timeout: timeoutMs,
      });
    } catch (error) {
      const message =
        error instanceof TimeoutError
          ? `printing took longer than ${timeoutMs} ms (PDF_TIMEOUT_MS)`
          : 'Chromium failed to start or to print; check CHROMIUM_PATH and the server log';
      throw new ApiError('PDF_UNAVAILABLE', message, { cause: error });
    }
  }

  /** Never throws: a browser that failed to start or has crashed is already closed. */
  async closeBrowser(): Promise<void> {
    const { browserPromise } = this;
    this.browserPromise = undefined;
    await browserPromise?.then((browser) => browser.close()).catch(() => undefined);
  }

  private async getBrowser(): Promise<Browser> {
    const runningBrowser = await this.browserPromise;
    if (runningBrowser?.isConnected()) return runningBrowser;
    this.browserPromise = launchBrowser(this.config);
    return this.browserPromise;
  }
}

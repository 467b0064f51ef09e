// Layout: <dataDirectory>/media/<calendarId>/album/<viewer>/<cacheKey>.pdf
import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ApiError } from '../../api-error';
import type { AppContext } from '../../app-context';
import { lockCalendar } from '../calendars/calendar-queries';
import { getCalendarDirectory } from '../media/media-paths';
import { withStagingDirectory } from '../media/media-store';
import { createTemplateReader, renderPage } from '../pages/page-template';
import type { AlbumSnapshot } from './album-snapshot';
import type { PdfPrinter } from './pdf-printer';

/** Stores the latest PDF of each calendar and viewer. */
export class PdfCache {
  private readonly readTemplate: () => Promise<string>;
  /** One job for each cache directory, so that a single link cannot fill the printer's queue. */
  private readonly pendingJobs = new Map<string, Promise<void>>();

  constructor(
    private readonly context: AppContext,
    private readonly printer: PdfPrinter,
  ) {
    this.readTemplate = createTemplateReader(context.config.pageDirectory);
  }

  /** Returns the path of the snapshot's PDF, and prints it first if it is not cached. */
  async getPdfPath(snapshot: AlbumSnapshot): Promise<string> {
    const template = await this.readTemplate();
    const calendarDirectory = getCalendarDirectory(this.context.config, snapshot.calendarId);
    const directory = path.join(calendarDirectory, 'album', snapshot.viewer);
    // The template names the hashed assets, so a new build of the page changes the key.
    const pdfPath = path.join(directory, `${hash('sha256', snapshot.contentHash + template)}.pdf`);

    while (this.pendingJobs.has(directory)) await this.pendingJobs.get(directory);
    if (existsSync(pdfPath)) return pdfPath;

    const job = this.printSnapshot(snapshot, template)
      .then((pdf) => this.storePdf(snapshot.calendarId, pdfPath, pdf))
      .finally(() => this.pendingJobs.delete(directory));
    this.pendingJobs.set(directory, job);
    await job;
    return pdfPath;
  }

  private printSnapshot({ album, mediaFiles }: AlbumSnapshot, template: string): Promise<Buffer> {
    const assetDirectory = path.join(this.context.config.pageDirectory, 'assets');
    return this.printer.printPdf({
      html: renderPage(template, { access: 'print', album }, ''),
      findFilePath: (urlPath) =>
        urlPath.startsWith('/assets/')
          ? path.join(assetDirectory, path.basename(urlPath))
          : mediaFiles.find(({ media }) => media.url === urlPath)?.filePath,
    });
  }

  /** Replaces the earlier version under the calendar's lock, so that nothing is written after a purge. */
  private storePdf(calendarId: string, pdfPath: string, pdf: Buffer): Promise<void> {
    const { config, database } = this.context;
    const directory = path.dirname(pdfPath);
    return withStagingDirectory(config, async (stagingDirectory) => {
      const stagedPath = path.join(stagingDirectory, path.basename(pdfPath));
      await writeFile(stagedPath, pdf, { flush: true });
      await database.transaction().execute(async (transaction) => {
        if (!(await lockCalendar(transaction, calendarId))) {
          throw new ApiError('CALENDAR_ENDED', 'the calendar was deleted while its album was printed');
        }
        // Another host printed the same version, and may be sending it.
        if (existsSync(pdfPath)) return;
        await rm(directory, { recursive: true, force: true });
        await mkdir(directory, { recursive: true });
        await rename(stagedPath, pdfPath);
      });
    });
  }
}

import path from 'node:path';
import { expiringLinkSchema, type ExpiringLink } from '@advent/domain/schemas/calendar';
import { create as formatContentDisposition } from 'content-disposition';
import { z } from 'zod';
import { ApiError } from '../../api-error';
import type { App, AppContext } from '../../app-context';
import { sharedParamsSchema } from '../../http/params';
import { createPageSender } from '../pages/page-sender';
import { getRecipientAccess, type SharedRequest } from '../recipient/recipient-access';
import { loadAlbumSnapshot } from './album-snapshot';
import { createAlbumZipStream } from './album-zip';
import { createDownloadLink, DOWNLOAD_PATH, resolveDownloadLink, type ExportFormat } from './download-link';
import { getExportFileName } from './file-names';
import { PdfCache } from './pdf-cache';
import { PdfPrinter } from './pdf-printer';

const EXPORT_SCHEMA = { params: sharedParamsSchema, response: { 200: expiringLinkSchema } };

export function registerAlbumRoutes(app: App, context: AppContext): void {
  const printer = new PdfPrinter(context.config);
  const pdfCache = new PdfCache(context, printer);
  const { sendErrorPage } = createPageSender(context.config, { access: 'download-expired' });
  app.addHook('onClose', () => printer.closeBrowser());

  /** Prints before it answers, so that the page can show the progress and any failure. */
  async function exportAlbum(request: SharedRequest, format: ExportFormat): Promise<ExpiringLink> {
    const access = await getRecipientAccess(context, request);
    const snapshot = await loadAlbumSnapshot(context, access);
    if (snapshot.album.pages.length === 0) {
      throw new ApiError('ALBUM_EMPTY', 'the album needs at least 1 opened door with content');
    }
    await pdfCache.getPdfPath(snapshot);
    return createDownloadLink(context, access.calendar, snapshot, format);
  }

  app.post(
    '/api/shared/:shareToken/album-pdf',
    { schema: { ...EXPORT_SCHEMA, operationId: 'createAlbumPdf' } },
    (request) => exportAlbum(request, 'pdf'),
  );

  app.post(
    '/api/shared/:shareToken/album-zip',
    { schema: { ...EXPORT_SCHEMA, operationId: 'createAlbumZip' } },
    (request) => exportAlbum(request, 'zip'),
  );

  app.get(
    `${DOWNLOAD_PATH}/:downloadToken`,
    {
      compress: false,
      errorHandler: sendErrorPage,
      schema: { operationId: 'downloadAlbum', params: z.object({ downloadToken: z.string() }) },
    },
    async (request, reply) => {
      const { snapshot, format } = await resolveDownloadLink(context, request.params.downloadToken);
      const pdfPath = await pdfCache.getPdfPath(snapshot);
      const fileName = getExportFileName(snapshot.album.title, format);
      void reply.header('content-disposition', formatContentDisposition(fileName));
      if (format === 'zip')
        return reply.type('application/zip').send(createAlbumZipStream(snapshot, pdfPath));
      return reply.sendFile(path.basename(pdfPath), path.dirname(pdfPath), { cacheControl: false });
    },
  );
}

import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { App, AppContext } from '../../app-context';
import { BODY_FONT_PATH, HEADING_FONT_PATH } from './legal-styles';
import { LEGAL_PAGES, renderLegalPage } from './render-legal-page';

const require = createRequire(import.meta.url);

const FONT_FILE_PATHS = {
  [HEADING_FONT_PATH]: require.resolve('@fontsource/fraunces/files/fraunces-latin-600-normal.woff2'),
  [BODY_FONT_PATH]: require.resolve('@fontsource-variable/figtree/files/figtree-latin-wght-normal.woff2'),
};

export function registerLegalRoutes(app: App, { config }: AppContext): void {
  for (const { path, document } of LEGAL_PAGES) {
    const page = renderLegalPage(document, config.operatorContact);
    app.get(path, { schema: { operationId: `get${document.title}Page` } }, (_request, reply) =>
      reply.type('text/html; charset=utf-8').send(page),
    );
  }

  for (const [path, filePath] of Object.entries(FONT_FILE_PATHS)) {
    app.get(path, { schema: { hide: true } }, async (_request, reply) =>
      reply
        .type('font/woff2')
        .header('cache-control', 'public, max-age=604800')
        .send(await readFile(filePath)),
    );
  }
}

import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { PrintState } from '@advent/domain/album';
import type { PageState } from '@advent/domain/schemas/recipient';

const STATE_PLACEHOLDER = '<!--page-state-->';
const ORIGIN_PLACEHOLDER = '%ORIGIN%';
const TEMPLATE_CACHE_MS = 1000;

/** Rereads the file at most once a second, so a new build is served without a restart. */
export function createTemplateReader(pageDirectory: string): () => Promise<string> {
  let cache: { template: Promise<string>; readAt: number } | undefined;
  return () => {
    const now = performance.now();
    if (!cache || now - cache.readAt > TEMPLATE_CACHE_MS) {
      cache = { template: readFile(path.join(pageDirectory, 'index.html'), 'utf8'), readAt: now };
    }
    return cache.template;
  };
}

export function renderPage(template: string, state: PageState | PrintState, origin: string): string {
  // Without `<`, no text can close the script element.
  const stateJson = JSON.stringify(state).replaceAll('<', '\\u003c');
  // The state is inserted last and through a function, so that `%ORIGIN%` and `$&` in it stay text.
  return template
    .replaceAll(ORIGIN_PLACEHOLDER, origin)
    .replace(
      STATE_PLACEHOLDER,
      () => `<script id="page-state" type="application/json">${stateJson}</script>`,
    );
}

import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const CAVEAT_PATH = createRequire(import.meta.url).resolve(
  '@fontsource/caveat/files/caveat-latin-500-normal.woff2',
);
const PRINTABLE_ASCII = String.fromCodePoint(...Array.from({ length: 95 }, (_, index) => 32 + index));

/** Caveat without accents and alternate glyphs, for labels on the first screen: 17 kB instead of 51 kB. */
export async function createLabelFont(): Promise<Buffer> {
  return subsetFont(await readFile(CAVEAT_PATH), PRINTABLE_ASCII, {
    targetFormat: 'woff2',
    noLayoutClosure: true,
  });
}

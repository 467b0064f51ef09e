import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const CAVEAT_PATH = createRequire(import.meta.url).resolve(
  '@fontsource/caveat/files/caveat-latin-500-normal.woff2',
);
const LABEL_CHARACTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789 ,.-&'’";

/** Caveat without accents and alternate glyphs, for labels on the first screen: a quarter of the full font's size. */
export async function createLabelFont(): Promise<Buffer> {
  return subsetFont(await readFile(CAVEAT_PATH), LABEL_CHARACTERS, {
    targetFormat: 'woff2',
    noLayoutClosure: true,
  });
}

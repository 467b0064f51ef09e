import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import type { Plugin } from 'vite';

const COMPRESSIBLE_FILE_PATTERN = /\.(js|css|svg)$/;

/** Writes `.br` and `.gz` files beside each text asset, for the server to send as they are. */
export function precompressAssets(): Plugin {
  return {
    name: 'precompress-assets',
    writeBundle({ dir: outputDirectory = '' }, bundle) {
      for (const fileName of Object.keys(bundle).filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name))) {
        const path = join(outputDirectory, fileName);
        const contents = readFileSync(path);
        writeFileSync(`${path}.br`, brotliCompressSync(contents));
        writeFileSync(`${path}.gz`, gzipSync(contents, { level: 9 }));
      }
    },
  };
}

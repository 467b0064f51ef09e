import { randomUUID } from 'node:crypto';
import { mkdirSync, promises as fs } from 'node:fs';
import { join } from 'node:path';
import type { ImageEncoder, MediaFiles } from '../../src/services/media';
import type { Services } from '../../src/services/services';
import { host } from './test-host';

export const VOICE_NOTE_URI = `file://${join(__dirname, '../../../server/dev/fixtures/voice-note.m4a')}`;

export function toFilePath(uri: string) {
  return uri.replace('file://', '');
}

export function createTestMediaFiles(directory: string, fetch: Services['fetch']): MediaFiles {
  mkdirSync(directory, { recursive: true });
  return {
    getUri: (fileName) => `file://${join(directory, fileName)}`,
    copyFile: (sourceUri, fileName) => fs.copyFile(toFilePath(sourceUri), join(directory, fileName)),
    writeFile: (fileName, bytes) => fs.writeFile(join(directory, fileName), bytes),
    deleteFile: (fileName) => fs.rm(join(directory, fileName)),
    listFileNames: () => fs.readdir(directory),
    async uploadFile(fileName, { url, headers, signal, onProgress }) {
      const body = await fs.readFile(join(directory, fileName));
      onProgress(0.5);
      const response = await fetch(url, { method: 'PUT', headers, body, signal });
      return { status: response.status, body: await response.text() };
    },
    async downloadFile(fileName, { url, headers, signal }) {
      const response = await fetch(url, { headers, signal });
      if (!response.ok) throw new Error(`GET ${url} answered with status ${response.status}`);
      await fs.writeFile(join(directory, fileName), Buffer.from(await response.arrayBuffer()));
    },
  };
}

export function createTestImageEncoder(cacheDirectory: string): ImageEncoder {
  return {
    async encodeImage(uri, maxSidePixels, format) {
      const path = join(cacheDirectory, `${randomUUID()}.${format}`);
      const { width, height } = await host
        .sharp(toFilePath(uri))
        .autoOrient()
        .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
        .toFormat(format)
        .toFile(path);
      return { uri: `file://${path}`, width, height };
    },
  };
}

/** Writes a JPEG of one color, and returns its URI. */
export async function createTestPhoto(
  directory: string,
  { width = 800, height = 600, color = '#3366cc' } = {},
) {
  const path = join(directory, `${randomUUID()}.jpg`);
  await host.sharp({ create: { width, height, channels: 3, background: color } }).toFile(path);
  return `file://${path}`;
}

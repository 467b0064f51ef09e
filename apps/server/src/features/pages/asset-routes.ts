// Serves from memory: a first visit requests about 35 assets, and opening a file for each saturates the server.
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { negotiate } from '@fastify/accept-negotiator';
import mime from 'mime';
import { z } from 'zod';
import { ApiError } from '../../api-error';
import type { App, AppContext } from '../../app-context';

/** The page's build writes these precompressed files beside each text asset. */
const ENCODING_SUFFIXES = { br: '.br', gzip: '.gz' };

interface Asset {
  contentType: string;
  body: Buffer;
  /** By content encoding, the preferred one first. */
  compressedBodies: Map<string, Buffer>;
}

/** Accepts only a name that the directory lists, so `fileName` cannot lead outside it. */
async function readAsset(directory: string, fileName: string): Promise<Asset> {
  const fileNames = await readdir(directory);
  if (!fileNames.includes(fileName)) throw new ApiError('ROUTE_NOT_FOUND', 'no asset has this fileName');
  const filePath = path.join(directory, fileName);
  const compressedBodies = new Map<string, Buffer>();
  for (const [encoding, suffix] of Object.entries(ENCODING_SUFFIXES)) {
    if (fileNames.includes(fileName + suffix))
      compressedBodies.set(encoding, await readFile(filePath + suffix));
  }
  const contentType = mime.getType(fileName) ?? 'application/octet-stream';
  return { contentType, body: await readFile(filePath), compressedBodies };
}

export function registerAssetRoute(app: App, { config }: AppContext): void {
  const directory = path.join(config.pageDirectory, 'assets');
  // A file name contains the hash of its content, so an entry never becomes stale.
  const assets = new Map<string, Asset>();

  app.get(
    '/assets/:fileName',
    { compress: false, schema: { hide: true, params: z.object({ fileName: z.string() }) } },
    async (request, reply) => {
      const { fileName } = request.params;
      const asset = assets.get(fileName) ?? (await readAsset(directory, fileName));
      assets.set(fileName, asset);

      void reply.headers({
        'cache-control': 'public, max-age=31536000, immutable',
        'content-type': asset.contentType,
        vary: 'accept-encoding',
      });
      const encoding = negotiate(request.headers['accept-encoding'] ?? '', [
        ...asset.compressedBodies.keys(),
      ]);
      if (!encoding) return asset.body;
      void reply.header('content-encoding', encoding);
      return asset.compressedBodies.get(encoding);
    },
  );
}

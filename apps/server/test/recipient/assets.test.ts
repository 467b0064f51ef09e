import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { sendRequest } from '../../dev/api-clients';
import { createTestServer } from '../support/test-server';

async function createAssetServer(files: Record<string, string>) {
  const pageDirectory = await mkdtemp(path.join(tmpdir(), 'advent-assets-'));
  onTestFinished(() => rm(pageDirectory, { recursive: true }));
  await mkdir(path.join(pageDirectory, 'assets'));
  const writeAsset = (name: string, text: string) =>
    writeFile(path.join(pageDirectory, 'assets', name), text);
  for (const [name, text] of Object.entries(files)) await writeAsset(name, text);
  const { app } = await createTestServer({ environment: { PAGE_DIRECTORY: pageDirectory } });
  const getAsset = (name: string, acceptedEncodings = '') =>
    sendRequest(app, { url: `/assets/${name}`, headers: { 'accept-encoding': acceptedEncodings } });
  return { getAsset, writeAsset };
}

test.each([
  ['gzip, deflate, br', 'br', 'brotli bytes'],
  ['gzip, br;q=0', 'gzip', 'gzip bytes'],
  ['identity', undefined, 'plain bytes'],
])(
  'answers Accept-Encoding "%s" with encoding %s',
  async (acceptedEncodings, expectedEncoding, expectedBody) => {
    const { getAsset } = await createAssetServer({
      'a.js': 'plain bytes',
      'a.js.br': 'brotli bytes',
      'a.js.gz': 'gzip bytes',
    });

    const { headers, body } = await getAsset('a.js', acceptedEncodings);

    expect([headers['content-encoding'], body]).toEqual([expectedEncoding, expectedBody]);
    expect(headers).toMatchObject({ 'content-type': 'text/javascript', vary: 'accept-encoding' });
  },
);

test('sends an asset without a precompressed file as it is', async () => {
  const { getAsset } = await createAssetServer({ 'a.woff2': 'font bytes' });

  const { headers, body } = await getAsset('a.woff2', 'gzip, br');

  expect([headers['content-type'], headers['content-encoding'], body]).toEqual([
    'font/woff2',
    undefined,
    'font bytes',
  ]);
});

test('serves an asset of a later build without a restart', async () => {
  const { getAsset, writeAsset } = await createAssetServer({});
  await getAsset('later.css');
  await writeAsset('later.css', 'p {}');

  const response = await getAsset('later.css');

  expect(response).toMatchObject({ statusCode: 200, body: 'p {}' });
});

import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createDraftCalendar, getSuccessBody } from '../support/test-calendars';
import { createImage, listMediaFiles } from '../support/test-media';

async function uploadAndDownload(bytes: Buffer, { kind = 'image', query = '' } = {}) {
  const { creatorClient } = await createDraftCalendar();
  const media = await getSuccessBody(creatorClient.uploadMedia(kind, bytes));
  return { media, storedImage: sharp((await creatorClient.requestUrl('GET', media.url + query)).bytes) };
}

/** Returns the header of a HEIF file whose image is HEVC, by relabelling an AVIF file. */
async function createHeicHeader() {
  const avif = await createImage().avif({ effort: 0 }).toBuffer();
  return Buffer.from(avif.toString('latin1').replaceAll('avif', 'heic'), 'latin1');
}

test('resizes a photo to 2048 px on the long side', async () => {
  const { media } = await uploadAndDownload(await createImage(3000, 1500).jpeg().toBuffer());

  expect(media).toMatchObject({ kind: 'image', width: 2048, height: 1024 });
});

test('reports the average color as the placeholder', async () => {
  const { media } = await uploadAndDownload(await createImage(60, 40, '#336699').png().toBuffer());

  expect(media.placeholderColor).toBe('#336699');
});

test.each([
  ['thumbnail', 320],
  ['medium', 1080],
])('serves the %s variant at %i px', async (size, width) => {
  const { storedImage } = await uploadAndDownload(await createImage(1600, 1200).jpeg().toBuffer(), {
    query: `?size=${size}`,
  });

  expect(await storedImage.metadata()).toMatchObject({ format: 'webp', width });
});

test('applies the EXIF orientation', async () => {
  const { media } = await uploadAndDownload(
    await createImage(60, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  );

  expect(media).toMatchObject({ width: 40, height: 60 });
});

test.each(['', '?size=medium', '?size=thumbnail'])(
  'strips the location from the variant %j',
  async (query) => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };

    const { storedImage } = await uploadAndDownload(await createImage().withExif(exif).jpeg().toBuffer(), {
      query,
    });

    expect((await storedImage.metadata()).exif).toBeUndefined();
  },
);

test('converts Display P3 to sRGB', async () => {
  const p3Image = await createImage(60, 40, '#ff0000').withIccProfile('p3').png().toBuffer();

  const { storedImage } = await uploadAndDownload(p3Image);

  const [red, green] = await storedImage.raw().toBuffer();
  expect(red).toBeGreaterThan(250);
  expect(green).toBeLessThan(10);
});

test('accepts a grayscale photo', async () => {
  const { media } = await uploadAndDownload(
    await createImage(60, 40, '#808080').toColorspace('b-w').jpeg().toBuffer(),
  );

  expect(media.placeholderColor).toBe('#808080');
});

test.each([
  { kind: 'image', expectedPixel: [255, 255, 255, 255] },
  { kind: 'drawing', expectedPixel: [0, 0, 0, 0] },
])('stores a transparent pixel of kind $kind as $expectedPixel', async ({ kind, expectedPixel }) => {
  const { storedImage } = await uploadAndDownload(await createImage(1, 1, '#00000000').png().toBuffer(), {
    kind,
  });

  expect([...(await storedImage.ensureAlpha().raw().toBuffer())]).toEqual(expectedPixel);
});

test('stores one file set for concurrent retries', async () => {
  const { server, creatorClient } = await createDraftCalendar();
  const mediaId = randomUUID();
  const bytes = await createImage().jpeg().toBuffer();

  await Promise.all(
    Array.from({ length: 5 }, () => getSuccessBody(creatorClient.uploadMedia('image', bytes, mediaId))),
  );

  expect(await listMediaFiles(server)).toEqual(['full.jpg', 'medium.webp', 'thumbnail.webp']);
});

test.each([
  { name: 'an empty body', createBytes: () => Buffer.alloc(0), code: 'MEDIA_UNDECODABLE', text: 'body' },
  { name: 'text', createBytes: () => Buffer.from('not an image'), code: 'MEDIA_UNDECODABLE', text: 'body' },
  {
    name: 'a truncated JPEG',
    createBytes: async () => (await createImage(800, 800).jpeg().toBuffer()).subarray(0, 2000),
    code: 'MEDIA_UNDECODABLE',
    text: 'body',
  },
  {
    name: 'SVG',
    createBytes: () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    code: 'MEDIA_TYPE_UNSUPPORTED',
    text: 'SVG',
  },
  { name: 'HEIC', createBytes: createHeicHeader, code: 'MEDIA_TYPE_UNSUPPORTED', text: 'HEIC' },
  {
    name: 'more than 25 megapixels',
    createBytes: () => createImage(5001, 5000).jpeg({ optimizeCoding: false }).toBuffer(),
    code: 'IMAGE_TOO_LARGE',
    text: '5001x5000',
  },
  {
    name: 'more than 10 MB',
    createBytes: () => Buffer.alloc(10_485_761),
    code: 'BODY_TOO_LARGE',
    text: '10485760',
  },
])('refuses $name and stores nothing', async ({ createBytes, code, text }) => {
  const { server, creatorClient } = await createDraftCalendar();

  const response = await creatorClient.uploadMedia('image', await createBytes());

  expect(response.body).toEqual({ code, message: expect.stringContaining(text) });
  expect((await creatorClient.getCalendar()).body.media).toEqual([]);
  expect(await listMediaFiles(server)).toEqual([]);
});

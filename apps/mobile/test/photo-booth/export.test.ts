import { Skia } from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import { computeCardLayout } from '../../src/features/photo-booth/model/card-layout';
import { exportComposition } from '../../src/features/photo-booth/scene/export-composition';
import type { Composition } from '../../src/store/composition';
import { host } from '../support/test-host';
import { decodeImage, matchColor } from '../support/test-pixels';
import { createComposition, createPhoto, HEART } from './test-composition';

// Skia's renderer runs outside `act`.
beforeAll(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

const RED = matchColor(255, 0, 0);
const BLUE = matchColor(0, 0, 255);
const PAPER = matchColor(255, 251, 241);
const HEART_LEFT_HALF = matchColor(210, 69, 90);
const HEART_RIGHT_HALF = matchColor(166, 38, 57);

const fontBytes = readFileSync(
  require
    .resolve('@expo-google-fonts/caveat/package.json')
    .replace('package.json', '500Medium/Caveat_500Medium.ttf'),
);
const captionTypeface = Skia.Typeface.MakeFreeTypeFaceFromData(
  Skia.Data.fromBytes(new Uint8Array(fontBytes)),
);

async function createSource(topColor: string, bottomColor = topColor) {
  const bytes = await host
    .sharp({ create: { width: 100, height: 100, channels: 3, background: topColor } })
    .extend({ bottom: 100, background: bottomColor })
    .png()
    .toBuffer();
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(new Uint8Array(bytes)));
  if (!image) throw new Error('Skia cannot decode the test photo');
  return { uri: '', image };
}

/** Returns the decoded export, with accessors in scene units. */
async function exportCard(fields: Partial<Composition> = {}) {
  const composition = createComposition(fields);
  const photoSources = {
    red: await createSource('#f00'),
    blue: await createSource('#00f'),
    redAboveBlue: await createSource('#f00', '#00f'),
  };
  const image = await decodeImage(
    (await exportComposition(composition, { photoSources, captionTypeface })).bytes,
  );
  const scale = image.width / computeCardLayout(composition).width;
  const getColor = (x: number, y: number) => image.getPixel(x * scale, y * scale);

  /** Returns each x at which a pixel between `top` and `bottom` satisfies `isMatch`. */
  function findColumns(top: number, bottom: number, isMatch: (color: number[]) => boolean) {
    const rows = Array.from({ length: bottom - top }, (_, index) => top + index);
    return Array.from({ length: 600 }, (_, x) => x).filter((x) => rows.some((y) => isMatch(getColor(x, y))));
  }
  return { ...image, getColor, findColumns };
}

const isDark = ([red = 0]: number[]) => red < 120;
const isOrange = ([red = 0, green = 0]: number[]) => red > 220 && green > 140 && green < 210;

test.each([
  { name: 'strip', fields: {}, width: 1151, height: 2048 },
  {
    name: 'square single frame',
    fields: { layout: 'single', photos: [createPhoto('red', 1)] },
    width: 1755,
    height: 2048,
  },
  {
    name: 'wide single frame',
    fields: { layout: 'single', photos: [createPhoto('red', 2)] },
    width: 2048,
    height: 1806,
  },
] satisfies { fields: Partial<Composition>; [key: string]: unknown }[])(
  'a $name is a JPEG of $width by $height pixels',
  async ({ fields, width, height }) => {
    expect(await exportCard(fields)).toMatchObject({ format: 'jpeg', width, height });
  },
);

test('a strip shows its photos in order, with paper between them', async () => {
  const { getColor } = await exportCard();

  expect([getColor(300, 250), getColor(300, 484), getColor(300, 700)]).toEqual([RED, PAPER, BLUE]);
});

test('the paper reaches the last pixel', async () => {
  expect((await exportCard()).getPixel(1150, 2047)).toEqual(PAPER);
});

test('the single frame shows the chosen photo', async () => {
  const { getColor } = await exportCard({ layout: 'single', singlePhotoId: 'blue' });

  expect(getColor(300, 250)).toEqual(BLUE);
});

test.each([
  { focusY: 0, expected: RED },
  { focusY: 1, expected: BLUE },
])('a tall photo is cropped to its focus $focusY', async ({ focusY, expected }) => {
  const photo = { id: 'redAboveBlue', aspectRatio: 0.5, focus: { x: 0.5, y: focusY } };

  expect((await exportCard({ photos: [photo] })).getColor(300, 250)).toEqual(expected);
});

test('the frame colors the paper', async () => {
  expect((await exportCard({ frameIndex: 3 })).getColor(300, 1000)).toEqual(matchColor(31, 92, 75));
});

test('a sticker is drawn at its position', async () => {
  const { getColor } = await exportCard({ stickers: [{ ...HEART, center: { x: 200, y: 700 } }] });

  expect([getColor(170, 700), getColor(230, 700), getColor(320, 700)]).toEqual([
    HEART_LEFT_HALF,
    HEART_RIGHT_HALF,
    BLUE,
  ]);
});

test('a sticker is drawn with its size and rotation', async () => {
  const { getColor } = await exportCard({ stickers: [{ ...HEART, size: 400, rotation: Math.PI / 2 }] });

  expect([getColor(330, 130), getColor(330, 370)]).toEqual([HEART_LEFT_HALF, HEART_RIGHT_HALF]);
});

test.each([
  { stampDate: '2026-12-04', hasStamp: true },
  { stampDate: null, hasStamp: false },
])('the last photo has a stamp for the date $stampDate: $hasStamp', async ({ stampDate, hasStamp }) => {
  const { findColumns } = await exportCard({ stampDate });

  expect(findColumns(860, 905, isOrange).length > 0).toBe(hasStamp);
});

test('the caption is centered below the photos', async () => {
  const columns = (await exportCard({ caption: 'us, mostly' })).findColumns(935, 1060, isDark);

  expect((Math.min(...columns) + Math.max(...columns)) / 2).toBeCloseTo(300, -1.3);
});

test('the longest caption shrinks to fit between the margins', async () => {
  const columns = (await exportCard({ caption: 'W'.repeat(40) })).findColumns(935, 1060, isDark);

  expect([Math.min(...columns), Math.max(...columns)]).toEqual([
    expect.closeTo(56, -1.3),
    expect.closeTo(544, -1.3),
  ]);
});

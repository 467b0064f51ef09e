import { createRequire } from 'node:module';
import { drawSamplePhoto } from '@advent/design/artwork/sample-photo';
import { wrapSvg } from '@advent/design/artwork/svg';
import sharp, { type OverlayOptions } from 'sharp';

const HANDWRITING_FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/caveat/500Medium/Caveat_500Medium.ttf',
);
const INK_COLOR = '#24365e';
const TRANSPARENT = '#00000000';

export const HANDWRITTEN_LINES = [
  'Dear Sam,',
  'I tried to type this and',
  'it looked too neat.',
  'You make ordinary days',
  'feel like Fridays.',
  'Always, Alex',
];

function renderScriptText(text: string, fontSize: number, angle: number): Promise<Buffer> {
  const markup = `<span foreground="${INK_COLOR}">${text}</span>`;
  return sharp({
    text: { text: markup, font: `Caveat Medium ${fontSize}`, fontfile: HANDWRITING_FONT_PATH, rgba: true },
  })
    .rotate(angle, { background: TRANSPARENT })
    .png()
    .toBuffer();
}

export function createDemoPhoto(variant: number, width: number, height: number): Promise<Buffer> {
  return sharp(Buffer.from(drawSamplePhoto(variant, width, height)))
    .jpeg({ quality: 92 })
    .toBuffer();
}

/** Returns ink on a transparent background, as the app's canvas exports it. */
export async function createDemoHandwriting(): Promise<Buffer> {
  const lineAngles = [-2.4, -1.1, -1.8, -0.6, -1.5, -3];
  const lineOffsets = [90, 120, 105, 125, 110, 330];
  const lines = await Promise.all(
    HANDWRITTEN_LINES.map(async (line, lineIndex): Promise<OverlayOptions> => ({
      input: await renderScriptText(line, 112, lineAngles[lineIndex] ?? 0),
      left: lineOffsets[lineIndex] ?? 0,
      top: 130 + lineIndex * 190,
    })),
  );
  const heart = wrapSvg(
    '0 0 100 100',
    `<path d="M52 88C24 66 6 44 15 26 24 10 46 16 50 38 57 12 84 10 88 30 91 50 66 70 45 92"
      fill="none" stroke="#b3283f" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round"/>`,
    'width="170" height="170"',
  );
  return sharp({ create: { width: 1200, height: 1440, channels: 4, background: TRANSPARENT } })
    .composite([...lines, { input: Buffer.from(heart), left: 890, top: 1060 }])
    .png()
    .toBuffer();
}

export async function createDemoPhotoStrip(): Promise<Buffer> {
  const frameWidth = 600;
  const frameHeight = 560;
  const margin = 40;
  const frames = await Promise.all(
    [1, 3, 2].map(async (variant, frameIndex): Promise<OverlayOptions> => ({
      input: await createDemoPhoto(variant, frameWidth, frameHeight),
      left: margin,
      top: margin + frameIndex * (frameHeight + margin),
    })),
  );
  const caption = { input: await renderScriptText('our favourite view', 84, -1.5), left: 80, top: 1880 };
  return sharp({
    create: { width: frameWidth + 2 * margin, height: 2048, channels: 3, background: '#fffaf0' },
  })
    .composite([...frames, caption])
    .jpeg({ quality: 92 })
    .toBuffer();
}

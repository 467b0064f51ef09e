import { ImageManipulator, type ImageRef, type ImageResult, SaveFormat } from 'expo-image-manipulator';
import type { ImageEncoder } from '../media';
import { flattenTransparency } from './flatten-transparency';

const JPEG_QUALITY_PERCENT = 85;
const ALPHA_FORMAT_PATTERN = /\.(png|webp|gif)$/i;

async function resizeImage(uri: string, maxSidePixels: number, format: SaveFormat): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const images: ImageRef[] = [];
  try {
    // The first render gives the upright size, which a picker's metadata does not always report.
    let image = await context.renderAsync();
    images.push(image);
    if (Math.max(image.width, image.height) > maxSidePixels) {
      const size = image.width >= image.height ? { width: maxSidePixels } : { height: maxSidePixels };
      image = await context.resize(size).renderAsync();
      images.push(image);
    }
    return await image.saveAsync({ format, compress: JPEG_QUALITY_PERCENT / 100 });
  } finally {
    // Native bitmaps would otherwise stay in memory until the next garbage collection.
    for (const sharedObject of [context, ...images]) sharedObject.release();
  }
}

export const nativeImageEncoder: ImageEncoder = {
  async encodeImage(uri, maxSidePixels, format) {
    if (format === 'png') return resizeImage(uri, maxSidePixels, SaveFormat.PNG);
    if (!ALPHA_FORMAT_PATTERN.test(uri)) return resizeImage(uri, maxSidePixels, SaveFormat.JPEG);

    // ImageManipulator has no background option on a phone, so transparent pixels would become black.
    const png = await resizeImage(uri, maxSidePixels, SaveFormat.PNG);
    return { ...png, uri: await flattenTransparency(png.uri, JPEG_QUALITY_PERCENT) };
  },
};

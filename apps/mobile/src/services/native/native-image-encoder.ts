import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { ImageEncoder } from '../media';

const JPEG_QUALITY = 0.85;

export const nativeImageEncoder: ImageEncoder = {
  async encodeImage(uri, maxSidePixels, format) {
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
      return await image.saveAsync({
        format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
    } finally {
      // Native bitmaps would otherwise stay in memory until the next garbage collection.
      for (const sharedObject of [context, ...images]) sharedObject.release();
    }
  },
};

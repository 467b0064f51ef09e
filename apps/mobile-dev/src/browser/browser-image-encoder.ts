import type { ImageEncoder } from '@advent/mobile/src/services/media';

/** expo-image-manipulator's web build resizes in JavaScript, which takes seconds for one photo. */
export const browserImageEncoder: ImageEncoder = {
  async encodeImage(uri, maxSidePixels, format) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    // JPEG has no alpha channel, so transparent pixels would become black.
    context.fillStyle = format === 'jpeg' ? 'white' : 'transparent';
    context.fillRect(0, 0, width, height);
    context.drawImage(bitmap, 0, 0, width, height);
    return {
      uri: URL.createObjectURL(await canvas.convertToBlob({ type: `image/${format}` })),
      width,
      height,
    };
  },
};

import { drawAsImage, Group, ImageFormat, type SkSize } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

const JPEG_QUALITY = 92;

export interface ImageFile extends SkSize {
  bytes: Uint8Array;
}

/** Draws a Skia `scene` of `sceneSize` into an image file whose long side is `longSidePixels`. */
export async function renderOffscreen(
  scene: ReactElement,
  sceneSize: SkSize,
  longSidePixels: number,
  format: 'JPEG' | 'PNG',
): Promise<ImageFile> {
  const scale = longSidePixels / Math.max(sceneSize.width, sceneSize.height);
  const width = Math.round(sceneSize.width * scale);
  const height = Math.round(sceneSize.height * scale);

  // Each axis has its own scale, because rounding would leave a partly transparent last row or column.
  const transform = [{ scaleX: width / sceneSize.width }, { scaleY: height / sceneSize.height }];
  const image = await drawAsImage(<Group transform={transform}>{scene}</Group>, { width, height });
  if (!image) throw new Error(`drawAsImage returned no image for the size ${width}x${height}`);
  const bytes = image.encodeToBytes(ImageFormat[format], JPEG_QUALITY);
  image.dispose();
  return { bytes, width, height };
}

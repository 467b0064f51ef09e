import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { MAX_IMAGE_SIDE_PIXELS } from '@advent/domain/limits';
import { IMAGE_VARIANT_WIDTHS } from '@advent/domain/options';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../../api-error';
import type { MediaRow } from '../../database/tables';
import { getMediaFileName } from './media-paths';

export type MediaProperties = Pick<
  MediaRow,
  'width' | 'height' | 'bytes' | 'durationSec' | 'placeholderColor'
>;
type ImageKind = 'image' | 'drawing';

const MAX_INPUT_PIXEL_COUNT = 25_000_000;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif'];
export const JPEG_QUALITY = 86;
export const WEBP_OPTIONS = { quality: 78, effort: 2 };

// Each upload is read once, so libvips's cache would only hold memory and deleted files.
sharp.cache(false);

function throwUndecodable(): never {
  throw new ApiError('MEDIA_UNDECODABLE', 'body is not a complete JPEG, PNG, WebP or GIF image');
}

/** Reads only the header, so a refused image is never decoded. */
async function assertImageAccepted(uploadPath: string): Promise<void> {
  const { format, compression, width, height } = await sharp(uploadPath, { limitInputPixels: false })
    .metadata()
    .catch(throwUndecodable);
  if (!ACCEPTED_FORMATS.includes(format)) {
    const formatName = compression === 'hevc' ? 'HEIC' : format.toUpperCase();
    throw new ApiError(
      'MEDIA_TYPE_UNSUPPORTED',
      `body must be JPEG, PNG, WebP or GIF, received ${formatName}`,
    );
  }
  if (width * height > MAX_INPUT_PIXEL_COUNT) {
    throw new ApiError(
      'IMAGE_TOO_LARGE',
      `body must have at most ${MAX_INPUT_PIXEL_COUNT} pixels, received ${width}x${height}`,
    );
  }
}

/** Returns upright sRGB pixels without metadata. Only a drawing keeps its transparency. */
async function decodeImage(uploadPath: string, kind: ImageKind): Promise<() => Sharp> {
  const { data, info } = await sharp(uploadPath, { autoOrient: true, failOn: 'error' })
    .resize(MAX_IMAGE_SIDE_PIXELS, MAX_IMAGE_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten(kind === 'image' && { background: '#ffffff' })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwUndecodable);
  return () => sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

async function computeAverageColor(image: Sharp): Promise<string> {
  const pixel = await image.resize(1, 1, { fit: 'fill', kernel: 'linear' }).raw().toBuffer();
  return `#${pixel.toString('hex', 0, 3)}`;
}

/** Writes the full-size file and each variant to `outputDirectory`. */
export async function processImage(
  uploadPath: string,
  outputDirectory: string,
  kind: ImageKind,
): Promise<MediaProperties> {
  await assertImageAccepted(uploadPath);
  const openPixels = await decodeImage(uploadPath, kind);
  const fullSizeEncoder =
    kind === 'image' ? openPixels().jpeg({ quality: JPEG_QUALITY }) : openPixels().png();

  function encodeVariant(width: number): Promise<Buffer> {
    return openPixels().resize({ width, withoutEnlargement: true }).webp(WEBP_OPTIONS).toBuffer();
  }

  const [fullSize, medium, thumbnail, placeholderColor] = await Promise.all([
    fullSizeEncoder.toBuffer({ resolveWithObject: true }),
    encodeVariant(IMAGE_VARIANT_WIDTHS.medium),
    encodeVariant(IMAGE_VARIANT_WIDTHS.thumbnail),
    kind === 'image' ? computeAverageColor(openPixels()) : null,
  ]);
  // Node writes the files, because libvips reports a full disk without an error code.
  await writeFile(path.join(outputDirectory, getMediaFileName(kind)), fullSize.data);
  await writeFile(path.join(outputDirectory, getMediaFileName(kind, 'medium')), medium);
  await writeFile(path.join(outputDirectory, getMediaFileName(kind, 'thumbnail')), thumbnail);

  const { width, height, size } = fullSize.info;
  return { width, height, bytes: size, durationSec: null, placeholderColor };
}

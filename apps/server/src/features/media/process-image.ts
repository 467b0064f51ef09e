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
function openUpload(uploadPath: string, kind: ImageKind, maxWidth: number): Sharp {
  return sharp(uploadPath, { autoOrient: true, failOn: 'error' })
    .resize(maxWidth, MAX_IMAGE_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten(kind === 'image' && { background: '#ffffff' })
    .toColorspace('srgb');
}

async function computeAverageColor(image: Sharp): Promise<string> {
  const pixel = await image.resize(1, 1, { fit: 'fill', kernel: 'linear' }).raw().toBuffer();
  return `#${pixel.toString('hex', 0, 3)}`;
}

async function encodeVariants(
  mediumImage: Sharp,
  kind: ImageKind,
): Promise<[medium: Buffer, thumbnail: Buffer, placeholderColor: string | null]> {
  const { data, info } = await mediumImage.raw().toBuffer({ resolveWithObject: true });
  const openPixels = (): Sharp =>
    sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  return Promise.all([
    openPixels().webp(WEBP_OPTIONS).toBuffer(),
    openPixels()
      .resize({ width: IMAGE_VARIANT_WIDTHS.thumbnail, withoutEnlargement: true })
      .webp(WEBP_OPTIONS)
      .toBuffer(),
    kind === 'image' ? computeAverageColor(openPixels()) : null,
  ]);
}

/** Writes the full-size file and each variant to `outputDirectory`. */
export async function processImage(
  uploadPath: string,
  outputDirectory: string,
  kind: ImageKind,
): Promise<MediaProperties> {
  await assertImageAccepted(uploadPath);
  const fullSizeImage = openUpload(uploadPath, kind, MAX_IMAGE_SIDE_PIXELS);
  const fullSizeEncoder =
    kind === 'image' ? fullSizeImage.jpeg({ quality: JPEG_QUALITY }) : fullSizeImage.png();
  // The variants decode the upload a second time, so that they need not wait for the full size.
  const [fullSize, [medium, thumbnail, placeholderColor]] = await Promise.all([
    fullSizeEncoder.toBuffer({ resolveWithObject: true }),
    encodeVariants(openUpload(uploadPath, kind, IMAGE_VARIANT_WIDTHS.medium), kind),
  ]).catch(throwUndecodable);
  // Node writes the files, because libvips reports a full disk without an error code.
  await writeFile(path.join(outputDirectory, getMediaFileName(kind)), fullSize.data);
  await writeFile(path.join(outputDirectory, getMediaFileName(kind, 'medium')), medium);
  await writeFile(path.join(outputDirectory, getMediaFileName(kind, 'thumbnail')), thumbnail);

  const { width, height, size } = fullSize.info;
  return { width, height, bytes: size, durationSec: null, placeholderColor };
}

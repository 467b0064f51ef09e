import { drawAppIcon, drawAppMark, drawAppSilhouette } from '@advent/design/artwork/app-icon';
import sharp, { type Sharp } from 'sharp';

const OUTPUT_DIRECTORY = 'apps/mobile/assets';

function rasterizeSvg(svg: string, size: number): Sharp {
  return sharp(Buffer.from(svg)).resize(size, size);
}

// The App Store rejects an icon with an alpha channel.
await rasterizeSvg(drawAppIcon(), 1024).removeAlpha().toFile(`${OUTPUT_DIRECTORY}/icon.png`);
await rasterizeSvg(drawAppMark(), 1024).toFile(`${OUTPUT_DIRECTORY}/adaptive-icon.png`);
await rasterizeSvg(drawAppMark(), 1024).toFile(`${OUTPUT_DIRECTORY}/splash-icon.png`);
await rasterizeSvg(drawAppSilhouette(39), 1024).toFile(`${OUTPUT_DIRECTORY}/monochrome-icon.png`);
await rasterizeSvg(drawAppSilhouette(2), 96).toFile(`${OUTPUT_DIRECTORY}/notification-icon.png`);

import { drawEnvelope } from '@advent/design/artwork/envelope';
import { drawStarField } from '@advent/design/artwork/star-field';
import { wrapSvg } from '@advent/design/artwork/svg';
import { SCENE_THEMES } from '@advent/design/scenes';
import sharp from 'sharp';

function positionSvg(svg: string, x: number, y: number, width: number, height: number): string {
  return `<svg x="${x}" y="${y}" width="${width}" height="${height}">${svg}</svg>`;
}

/** The image that chat apps show for every link. It has no name and no season, and survives a square crop. */
export function renderLinkPreviewImage(): Promise<Buffer> {
  const [zenithColor, horizonColor] = SCENE_THEMES.winter.skyColors;
  const stars = [0, 1].map((index) =>
    positionSvg(drawStarField(300, 315, index + 3), index * 600, 0, 600, 630),
  );
  const svg = wrapSvg(
    '0 0 1200 630',
    `<radialGradient id="sky" r="0.75"><stop stop-color="${horizonColor}"/><stop offset="1" stop-color="${zenithColor}"/></radialGradient>
    <filter id="blur"><feGaussianBlur stdDeviation="14"/></filter>
    <rect width="1200" height="630" fill="url(#sky)"/>${stars.join('')}
    <g transform="rotate(-4 600 315)">
      <rect x="340" y="170" width="520" height="350" opacity="0.5" filter="url(#blur)"/>
      ${positionSvg(drawEnvelope(), 330, 135, 540, 360)}
    </g>`,
  );
  return sharp(Buffer.from(svg)).jpeg({ quality: 85 }).toBuffer();
}

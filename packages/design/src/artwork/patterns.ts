import type { PatternName } from '../scenes';
import { drawFir, drawSparkle } from './shapes';
import { repeatMarkup, wrapSvg } from './svg';

export const PATTERN_TILE_SIZE = 28;
const PATTERN_OPACITY = 0.3;

function drawSnowflake(center: number, color: string): string {
  return repeatMarkup(
    3,
    (index) =>
      `<path d="M${center} ${center - 4}v8" stroke="${color}" stroke-linecap="round" transform="rotate(${index * 60} ${center} ${center})"/>`,
  );
}

function drawFlower(center: number, color: string): string {
  return repeatMarkup(
    5,
    (index) =>
      `<circle cx="${center}" cy="${center - 2.7}" r="1.6" fill="${color}" transform="rotate(${index * 72} ${center} ${center})"/>`,
  );
}

const DRAW_FUNCTIONS: Record<PatternName, (color: string) => string> = {
  stars: (color) =>
    `${drawSparkle(7, 7, 4, color)}${drawSparkle(21, 21, 2.6, color)}<circle cx="21" cy="6" r="0.8" fill="${color}"/>`,
  stripes: (color) =>
    `<path d="M-7 7L7 -7M-7 35L35 -7M21 35L35 21" stroke="${color}" stroke-width="5" opacity="0.6"/><path d="M-7 21L21 -7M7 35L35 7" stroke="${color}"/>`,
  dots: (color) =>
    `<circle cx="7" cy="7" r="2" fill="${color}"/><circle cx="21" cy="21" r="2" fill="${color}"/>`,
  firs: (color) => drawFir(7, 12, 10, color) + drawFir(21, 26, 10, color),
  plaid: (color) =>
    `<path d="M7 0v28M0 7h28" stroke="${color}" stroke-width="8" opacity="0.4"/><path d="M21 0v28M0 21h28" stroke="${color}" stroke-width="0.8"/>`,
  snowflakes: (color) => drawSnowflake(7, color) + drawSnowflake(21, color),
  confetti: (color) =>
    `<path d="M4 5l4 2M20 8l2 -4M10 19l-3 3M20 21l4 1M14 12v0.1" stroke="${color}" stroke-width="2" stroke-linecap="round"/>`,
  pennants: (color) => `<path d="M3 3h8l-4 8ZM17 17h8l-4 8Z" fill="${color}"/>`,
  waves: (color) =>
    `<path d="M0 7q3.5 -4 7 0t7 0t7 0t7 0M0 21q3.5 4 7 0t7 0t7 0t7 0" stroke="${color}" stroke-width="1.2" fill="none"/>`,
  flowers: (color) => drawFlower(7, color) + drawFlower(21, color),
};

/** Returns one seamless translucent tile. */
export function drawPatternTile(name: PatternName, color: string): string {
  const size = PATTERN_TILE_SIZE;
  return wrapSvg(
    `0 0 ${size} ${size}`,
    `<g opacity="${PATTERN_OPACITY}">${DRAW_FUNCTIONS[name](color)}</g>`,
    `width="${size}" height="${size}"`,
  );
}

/** Repeats the tile inside one image with one transparency group, which a PDF stores as compact vectors. */
export function drawPatternSheet(
  name: PatternName,
  color: string,
  columnCount: number,
  rowCount: number,
): string {
  const size = PATTERN_TILE_SIZE;
  const row = repeatMarkup(columnCount, (index) => `<use href="#tile" x="${index * size}"/>`);
  const rows = repeatMarkup(rowCount, (index) => `<use href="#row" y="${index * size}"/>`);
  return wrapSvg(
    `0 0 ${columnCount * size} ${rowCount * size}`,
    `<defs><g id="tile">${DRAW_FUNCTIONS[name](color)}</g><g id="row">${row}</g></defs>
    <g opacity="${PATTERN_OPACITY}">${rows}</g>`,
  );
}

import { DOOR_SHAPE_VIEW_BOX, drawDoorShapeParts } from '@advent/design/artwork/door-shapes';
import { wrapSvg } from '@advent/design/artwork/svg';
import { CARD_PALETTES } from '@advent/design/tokens';
import { CARD_COLORS, DOOR_SHAPES } from '@advent/domain/options';

const CELL_WIDTH = 56;
const CELL_HEIGHT = 64;

function drawCell(column: number, row: number, fragment: string): string {
  const bounds = `x="${column * CELL_WIDTH}" y="${row * CELL_HEIGHT}" width="${CELL_WIDTH}" height="${CELL_HEIGHT}"`;
  return `<svg ${bounds} viewBox="${DOOR_SHAPE_VIEW_BOX}">${fragment}</svg>`;
}

/** One file instead of 36 requests: a column per card color, and two rows (body, top) per shape. */
export function drawDoorSprite(): string {
  const cells = DOOR_SHAPES.flatMap((shape, shapeIndex) =>
    CARD_COLORS.map((color, column) => {
      const { body, top } = drawDoorShapeParts(shape, CARD_PALETTES[color]);
      return drawCell(column, shapeIndex * 2, body) + drawCell(column, shapeIndex * 2 + 1, top);
    }),
  );
  const viewBox = `0 0 ${CARD_COLORS.length * CELL_WIDTH} ${DOOR_SHAPES.length * 2 * CELL_HEIGHT}`;
  return wrapSvg(viewBox, cells.join(''));
}

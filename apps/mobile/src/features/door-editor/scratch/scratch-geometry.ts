export const FOIL_WIDTH = 232;
export const FOIL_HEIGHT = 216;
export const BRUSH_WIDTH = 40;

const REVEAL_COVERAGE = 0.6;
const CELL_SIZE = 8;
const COLUMN_COUNT = FOIL_WIDTH / CELL_SIZE;
const CELL_COUNT = COLUMN_COUNT * (FOIL_HEIGHT / CELL_SIZE);

export interface Point {
  x: number;
  y: number;
}

function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  'worklet';
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const squaredLength = deltaX ** 2 + deltaY ** 2;
  const projection = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const ratio = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, projection / squaredLength));
  return Math.hypot(point.x - start.x - ratio * deltaX, point.y - start.y - ratio * deltaY);
}

/** Returns the centers of the grid cells by which coverage is measured. */
export function createFoilCells(): Point[] {
  return Array.from({ length: CELL_COUNT }, (_, index) => ({
    x: ((index % COLUMN_COUNT) + 0.5) * CELL_SIZE,
    y: (Math.floor(index / COLUMN_COUNT) + 0.5) * CELL_SIZE,
  }));
}

/** Returns the `cells` that remain covered after a brush movement from `start` to `end`. */
export function removeScratchedCells(cells: Point[], start: Point, end: Point): Point[] {
  'worklet';
  return cells.filter((cell) => getDistanceToSegment(cell, start, end) > BRUSH_WIDTH / 2);
}

export function isRevealThresholdPassed(coveredCells: Point[]): boolean {
  'worklet';
  return 1 - coveredCells.length / CELL_COUNT > REVEAL_COVERAGE;
}

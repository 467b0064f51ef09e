/** Coordinates are fractions of the card's width and height, so strokes survive a resize. */
export interface Point {
  x: number;
  y: number;
}

export interface Segment {
  start: Point;
  end: Point;
}

export interface Size {
  width: number;
  height: number;
}

export const BRUSH_RADIUS_PIXELS = 24;
const SAMPLES_PER_SIDE = 24;

function getDistanceToSegment(point: Point, { start, end }: Segment, { width, height }: Size): number {
  const segmentX = (end.x - start.x) * width;
  const segmentY = (end.y - start.y) * height;
  const pointX = (point.x - start.x) * width;
  const pointY = (point.y - start.y) * height;
  const projection = (pointX * segmentX + pointY * segmentY) / (segmentX ** 2 + segmentY ** 2 || 1);
  const ratio = Math.max(0, Math.min(1, projection));
  return Math.hypot(pointX - ratio * segmentX, pointY - ratio * segmentY);
}

/**
 * Returns a function that adds a segment and returns the scratched fraction of the card.
 * It samples the geometry, because some browsers perturb `getImageData` against fingerprinting.
 */
export function createCoverageTracker(): (segment: Segment, size: Size) => number {
  const sampleCount = SAMPLES_PER_SIDE ** 2;
  let coveredPoints = Array.from({ length: sampleCount }, (_, index) => ({
    x: ((index % SAMPLES_PER_SIDE) + 0.5) / SAMPLES_PER_SIDE,
    y: (Math.floor(index / SAMPLES_PER_SIDE) + 0.5) / SAMPLES_PER_SIDE,
  }));
  return (segment, size) => {
    coveredPoints = coveredPoints.filter(
      (point) => getDistanceToSegment(point, segment, size) > BRUSH_RADIUS_PIXELS,
    );
    return 1 - coveredPoints.length / sampleCount;
  };
}

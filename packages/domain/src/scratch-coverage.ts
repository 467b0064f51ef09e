// Coverage is sampled from the geometry, because some browsers perturb `getImageData`.
// The 'worklet' directives let the app call these functions on its UI thread.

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
const REVEAL_COVERAGE = 0.6;
const SAMPLES_PER_SIDE = 24;
const SAMPLE_COUNT = SAMPLES_PER_SIDE ** 2;

function getDistanceToSegment(point: Point, { start, end }: Segment, { width, height }: Size): number {
  'worklet';
  const segmentX = (end.x - start.x) * width;
  const segmentY = (end.y - start.y) * height;
  const pointX = (point.x - start.x) * width;
  const pointY = (point.y - start.y) * height;
  const projection = (pointX * segmentX + pointY * segmentY) / (segmentX ** 2 + segmentY ** 2 || 1);
  const ratio = Math.max(0, Math.min(1, projection));
  return Math.hypot(pointX - ratio * segmentX, pointY - ratio * segmentY);
}

export function createSamplePoints(): Point[] {
  return Array.from({ length: SAMPLE_COUNT }, (_, index) => ({
    x: ((index % SAMPLES_PER_SIDE) + 0.5) / SAMPLES_PER_SIDE,
    y: (Math.floor(index / SAMPLES_PER_SIDE) + 0.5) / SAMPLES_PER_SIDE,
  }));
}

/** Returns the `coveredPoints` that the brush does not touch along `segment`. */
export function removeScratchedPoints(coveredPoints: Point[], segment: Segment, size: Size): Point[] {
  'worklet';
  return coveredPoints.filter((point) => getDistanceToSegment(point, segment, size) > BRUSH_RADIUS_PIXELS);
}

export function isRevealThresholdPassed(coveredPoints: Point[]): boolean {
  'worklet';
  return 1 - coveredPoints.length / SAMPLE_COUNT > REVEAL_COVERAGE;
}

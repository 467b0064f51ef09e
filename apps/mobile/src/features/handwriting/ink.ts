import { getStroke } from 'perfect-freehand';
import type { Stroke } from '../../store/door-draft';

/** Strokes are stored in paper units, so a drawing is the same on every screen size. */
export const PAPER_SIZE = { width: 400, height: 460 };

/** A path that draws nothing. */
export const EMPTY_PATH = 'M0 0';

export const INK_COLORS = [
  { label: 'Black ink', color: '#2A211C' },
  { label: 'Blue ink', color: '#1F4E9C' },
  { label: 'Red ink', color: '#B3243B' },
  { label: 'Green ink', color: '#1F6B54' },
  { label: 'Gold ink', color: '#B57E14' },
  { label: 'Pink ink', color: '#D1558A' },
] as const;

export const PEN_WIDTHS = [
  { label: 'Fine pen', width: 3 },
  { label: 'Medium pen', width: 5 },
  { label: 'Bold pen', width: 10 },
] as const;

export type Pen = Pick<Stroke, 'color' | 'width'>;

export const DEFAULT_PEN: Pen = { color: INK_COLORS[0].color, width: PEN_WIDTHS[1].width };

// Pressure is derived from speed, so slow lines are thick and fast lines are thin, as with a fountain pen.
const STROKE_OPTIONS = { thinning: 0.5, smoothing: 0.5, streamline: 0.4, simulatePressure: true, last: true };
/** The derived pressure of handwriting at a usual speed gives a line narrower than `size`. */
const SIZE_PER_WIDTH = 1.3;

/** Returns SVG path data for the stroke's outline: quadratic curves through the midpoints of its edges. */
export function traceStroke({ points, width }: Stroke): string {
  const outline = getStroke(points, { ...STROKE_OPTIONS, size: width * SIZE_PER_WIDTH });
  const [firstPoint] = outline;
  if (!firstPoint) return EMPTY_PATH;
  const curves = outline.map(([x, y], index) => {
    const [nextX, nextY] = outline[index + 1] ?? firstPoint;
    return `Q${formatPoint(x, y)} ${formatPoint((x + nextX) / 2, (y + nextY) / 2)}`;
  });
  return `M${formatPoint(...firstPoint)}${curves.join('')}Z`;
}

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Converts a touch to paper units, rounded to one decimal to keep the stored draft small. */
export function convertToPaperPoint(touch: { x: number; y: number }, paperScale: number): [number, number] {
  return [Math.round((touch.x / paperScale) * 10) / 10, Math.round((touch.y / paperScale) * 10) / 10];
}

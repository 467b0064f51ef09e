import type { CardPalette } from '@advent/design/tokens';
import { BRUSH_RADIUS_PIXELS, type Segment, type Size } from '@advent/domain/scratch-coverage';

const SPARKLE_SPACING = 44;
const SPARKLE_PATH = 'M0-6Q0 0 6 0Q0 0 0 6Q0 0-6 0Q0 0 0-6Z';
const EDGE_CHIP_SPACING = 3;

function fillDiagonalGradient(context: CanvasRenderingContext2D, size: Size, colors: string[]): void {
  const gradient = context.createLinearGradient(0, 0, size.width, size.height);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  context.fillStyle = gradient;
  context.fillRect(0, 0, size.width, size.height);
}

function drawSparkles(context: CanvasRenderingContext2D, size: Size): void {
  const sparkles = new Path2D();
  const sparkle = new Path2D(SPARKLE_PATH);
  for (let row = 0; row * SPARKLE_SPACING < size.height; row += 1) {
    for (let x = (row % 2) * (SPARKLE_SPACING / 2) + 8; x < size.width; x += SPARKLE_SPACING) {
      sparkles.addPath(sparkle, { e: x, f: (row + 0.5) * SPARKLE_SPACING });
    }
  }
  context.fillStyle = '#FFF8E188';
  context.fill(sparkles);
}

/** Paints the whole foil, and leaves `context` in erase mode. */
export function drawFoil(context: CanvasRenderingContext2D, size: Size, palette: CardPalette): void {
  context.globalCompositeOperation = 'source-over';
  fillDiagonalGradient(context, size, [
    palette.shade,
    palette.base,
    palette.shade,
    palette.base,
    palette.shade,
  ]);
  fillDiagonalGradient(context, size, ['#fff3cf00', '#fff3cf70', '#fff3cf00', '#fff3cf45', '#fff3cf00']);
  drawSparkles(context, size);
  context.globalCompositeOperation = 'destination-out';
  context.fillStyle = '#000';
}

/** Erases along `segment`, with small chips on both sides for a torn edge. */
export function eraseSegment(context: CanvasRenderingContext2D, size: Size, { start, end }: Segment): void {
  const [startX, startY] = [start.x * size.width, start.y * size.height];
  const [deltaX, deltaY] = [end.x * size.width - startX, end.y * size.height - startY];
  const stepCount = Math.ceil(Math.hypot(deltaX, deltaY) / EDGE_CHIP_SPACING) + 1;

  for (let step = 0; step <= stepCount; step += 1) {
    const x = startX + (deltaX * step) / stepCount;
    const y = startY + (deltaY * step) / stepCount;
    context.beginPath();
    context.arc(x, y, BRUSH_RADIUS_PIXELS - 1, 0, Math.PI * 2);
    context.fill();
    // The angle is derived from the position, so a redraw produces the same edge.
    for (const angle of [x * 7 + y * 13, x * 11 - y * 5, x * 3 + y * 17]) {
      context.fillRect(
        x + Math.cos(angle) * BRUSH_RADIUS_PIXELS - 2,
        y + Math.sin(angle) * BRUSH_RADIUS_PIXELS - 2,
        4,
        4,
      );
    }
  }
}

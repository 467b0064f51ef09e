import type { Page } from '@playwright/test';

type Point = [number, number];

function sampleCurve(pointCount: number, getPoint: (angle: number) => Point) {
  return Array.from({ length: pointCount + 1 }, (_, index) => getPoint((2 * Math.PI * index) / pointCount));
}

/** Points are fractions of the paper's width and height. */
export const SAMPLE_STROKES = {
  heart: sampleCurve(48, (angle) => [
    0.5 + 0.22 * Math.sin(angle) ** 3,
    0.3 -
      0.012 *
        (13 * Math.cos(angle) - 5 * Math.cos(2 * angle) - 2 * Math.cos(3 * angle) - Math.cos(4 * angle)),
  ]),
  loops: sampleCurve(90, (angle) => [
    0.12 + 0.12 * angle + 0.05 * Math.sin(6 * angle),
    0.64 + (0.04 + 0.012 * Math.sin(3 * angle)) * Math.cos(6 * angle),
  ]),
  underline: sampleCurve(16, (angle) => [0.2 + 0.095 * angle, 0.8 + 0.015 * Math.sin(angle)]),
};

export async function drawStroke(page: Page, points: Point[]) {
  const paper = await page.getByTestId('paper').boundingBox();
  if (!paper) throw new Error('the paper is not visible');
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(paper.x + x * paper.width, paper.y + y * paper.height);
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

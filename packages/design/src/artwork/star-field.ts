import { createRandom } from '../random';
import { drawSparkle } from './shapes';
import { repeatMarkup, wrapSvg } from './svg';

const DOT_STYLES = [
  { diameter: 1, opacity: 0.5 },
  { diameter: 1.6, opacity: 0.25 },
  { diameter: 2.2, opacity: 0.45 },
];

export function drawStarField(width: number, height: number, seed = 7): string {
  const random = createRandom(seed);
  // One path per brightness, because each SVG element is a native view in the app.
  const dots = DOT_STYLES.map(({ diameter, opacity }) => {
    const path = repeatMarkup(
      Math.round(height / 18),
      () => `M${Math.round(random() * width)} ${Math.round(random() * height)}h0.1`,
    );
    return `<path d="${path}" stroke-width="${diameter}" opacity="${opacity}"/>`;
  }).join('');
  // Sparkles stay in the outer 12% so that they never overlap a title.
  const sparkles = repeatMarkup(6, (index) => {
    const x = Math.round(width * ((index % 2) * 0.86 + 0.02 + random() * 0.1));
    return drawSparkle(x, Math.round(20 + random() * height * 0.7), 3 + Math.round(random() * 3), '#F6D9A0');
  });
  return wrapSvg(
    `0 0 ${width} ${height}`,
    `<g stroke="#fff" stroke-linecap="round">${dots}</g><g opacity="0.8">${sparkles}</g>`,
  );
}

import { createRandom } from '../random';
import { drawSparkle } from './shapes';
import { repeatMarkup, wrapSvg } from './svg';

export function drawStarField(width: number, height: number, seed = 7): string {
  const random = createRandom(seed);
  const dots = repeatMarkup(Math.round(height / 6), () => {
    const center = `cx="${Math.round(random() * width)}" cy="${Math.round(random() * height)}"`;
    return `<circle ${center} r="${(0.4 + random() * 0.9).toFixed(1)}" opacity="${0.15 + random() * 0.45}"/>`;
  });
  // Sparkles stay in the outer 12% so that they never overlap a title.
  const sparkles = repeatMarkup(6, (index) => {
    const x = Math.round(width * ((index % 2) * 0.86 + 0.02 + random() * 0.1));
    return drawSparkle(x, Math.round(20 + random() * height * 0.7), 3 + Math.round(random() * 3), '#F6D9A0');
  });
  return wrapSvg(`0 0 ${width} ${height}`, `<g fill="#fff">${dots}</g><g opacity="0.8">${sparkles}</g>`);
}

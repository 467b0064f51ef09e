import { drawSparkle } from './shapes';
import { wrapSvg } from './svg';

export function drawMoon(): string {
  return wrapSvg(
    '0 0 110 110',
    `<path d="M70 8A50 50 0 1 0 101 74A41 41 0 0 1 70 8Z" fill="#F6D9A0"/>${drawSparkle(91, 32, 10, '#F6D9A0')}`,
  );
}

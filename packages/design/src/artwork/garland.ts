import { getCyclicItem } from '../cyclic-item';
import { drawGlow } from './shapes';
import { repeatMarkup } from './svg';

export interface Cord {
  start: readonly [x: number, y: number];
  end: readonly [x: number, y: number];
  /** Vertical distance from the straight line to the cord's midpoint. */
  sag: number;
}

const FESTIVE_COLORS = ['#D8485B', '#F3C96F', '#5FB59A', '#F3B8A8', '#7FA8DC', '#FBF1DE'];

/** Draws a cord with `itemCount` evenly spaced items. */
export function drawGarland(
  { start: [startX, startY], end: [endX, endY], sag }: Cord,
  itemCount: number,
  drawItem: (x: number, y: number, index: number) => string,
): string {
  const controlPoint = `${(startX + endX) / 2} ${(startY + endY) / 2 + sag * 2}`;
  const items = repeatMarkup(itemCount, (index) => {
    const ratio = (index + 0.5) / itemCount;
    const y = startY + (endY - startY) * ratio + 4 * sag * ratio * (1 - ratio);
    return drawItem(startX + (endX - startX) * ratio, y, index);
  });
  return `<path d="M${startX} ${startY}Q${controlPoint} ${endX} ${endY}" stroke="#F6D9A0" stroke-opacity="0.7" stroke-width="0.8" fill="none"/>${items}`;
}

export function drawPennant(x: number, y: number, index: number): string {
  return `<path d="M${x - 4} ${y - 0.4}h8l-4 10Z" fill="${getCyclicItem(FESTIVE_COLORS, index)}"/>`;
}

export function drawLantern(x: number, y: number, index: number): string {
  return `${drawGlow(x, y + 9, 19)}
    <path d="M${x} ${y}v21" stroke="#E8B85C" stroke-width="0.9"/>
    <ellipse cx="${x}" cy="${y + 9.5}" rx="7.5" ry="6.5" fill="${getCyclicItem(['#EE6F62', '#F6B95B', '#F3B8A8'], index)}"/>
    <ellipse cx="${x}" cy="${y + 9.5}" rx="3.6" ry="6.3" fill="#FFF1C9" opacity="0.6"/>
    <path d="M${x - 3} ${y + 3}h6M${x - 3} ${y + 16}h6" stroke="#6B3418" stroke-width="1.6"/>`;
}

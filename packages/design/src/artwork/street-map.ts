import { drawFir, drawStar } from './shapes';
import { wrapSvg } from './svg';

const TREE_POSITIONS = [
  [30, 28],
  [140, 108],
  [280, 48],
  [292, 148],
  [318, 156],
] as const;

/** A decorative map for invites; it shows no real place, so it needs no tile server. */
export function drawStreetMap(): string {
  return wrapSvg(
    '0 0 350 170',
    `<rect width="350" height="170" fill="#E6EBD9"/>
    <path d="M-10 122Q40 108 90 130T200 118T360 90" stroke="#B3D3E2" stroke-width="26" fill="none"/>
    <path d="M0 40L350 62M70 0L100 170M250 0L220 170M0 92L175 0M290 0L350 44" stroke="#FFFBF1" stroke-width="7"/>
    ${TREE_POSITIONS.map(([x, y]) => drawFir(x, y, 24, '#6E9C80')).join('')}
    <ellipse cx="175" cy="98" rx="13" ry="4" fill="#000" opacity="0.2"/>
    <path d="M175 98C160 80 153 70 153 58a22 22 0 0 1 44 0c0 12 -7 22 -22 40Z" fill="#A62639"/>
    ${drawStar(175, 58, 9, '#FFF4DF')}`,
    'preserveAspectRatio="xMidYMid slice"',
  );
}

import { drawGlow, drawSparkle, drawStar, GLOW_DEFINITION } from './shapes';
import { wrapSvg } from './svg';

// An arched door, ajar, in a 100 x 100 box.
const DOORWAY_PATH = 'M29 80V44a23 23 0 0 1 46 0V80Z';
const DOOR_PATH = 'M29 80V44C29 30 35 21 42 21C47 21 49 32 49 44V87Z';

function drawMark(): string {
  return `${GLOW_DEFINITION}${drawGlow(54, 52, 48)}
    <path d="${DOORWAY_PATH}" fill="#FFE1A1"/>
    <path d="M49 80H75L82 87H49Z" fill="#FFE1A1" opacity="0.3"/>
    ${drawStar(62, 52, 8.5, '#D9962B')}
    <path d="${DOOR_PATH}" fill="#B92F45"/>
    <path d="M32 78V44C32 33 36 25 41.5 25C45 25 46 34 46 44V83Z" fill="none" stroke="#F6D9A0" stroke-width="0.8" opacity="0.7"/>
    <circle cx="42.5" cy="58" r="1.7" fill="#F6D9A0"/>`;
}

/** The opaque store icon. */
export function drawAppIcon(): string {
  return wrapSvg(
    '2 3 100 100',
    `<rect width="104" height="104" fill="#12294A"/>${drawMark()}
    ${drawSparkle(18, 26, 4.5, '#F6D9A0')}${drawSparkle(84, 20, 3.2, '#F6D9A0')}${drawSparkle(88, 58, 2.2, '#F6D9A0')}`,
  );
}

/** The mark on a transparent background, inside the safe zone of an Android adaptive icon. */
export function drawAppMark(): string {
  return wrapSvg('-23 -22 150 150', drawMark());
}

/** White on transparent, as Android requires of themed and notification icons. `padding` is in mark units. */
export function drawAppSilhouette(padding: number): string {
  const size = 72 + padding * 2;
  return wrapSvg(
    `${16 - padding} ${18 - padding} ${size} ${size}`,
    `<path d="${DOORWAY_PATH}" fill="none" stroke="#fff" stroke-width="4" stroke-linejoin="round"/>
    <path d="${DOOR_PATH}" fill="#fff"/>${drawStar(61, 53, 7.5, '#fff')}`,
  );
}

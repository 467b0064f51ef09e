import type { Scene } from '@advent/domain/options';
import { getCyclicItem } from '../cyclic-item';
import { createRandom } from '../random';
import { drawGarland, drawLantern, drawPennant } from './garland';
import { drawBulb, drawGlow, drawStar, GLOW_DEFINITION } from './shapes';
import { repeatMarkup, wrapSvg } from './svg';

const CENTER_X = 195;
const TIER_HEIGHT = 73;
const FOLIAGE_COLORS = ['#0F3B31', '#124438', '#154C3E', '#185545', '#1B5E4C', '#1F6854'];

/** The far and near hill of each scene. */
export const TREE_GROUND_COLORS: Record<Scene, readonly [string, string]> = {
  winter: ['#C5D8E8', '#F4F1EA'],
  celebration: ['#8A5680', '#3A2752'],
  summer: ['#2F7A5C', '#17463A'],
};

function drawFirTier(tier: number): string {
  const bottom = 520 - tier * TIER_HEIGHT;
  const halfWidth = 190 - tier * 25.5;
  const top = Math.max(40, bottom - 190);
  const scallopCount = 8 - tier;
  const scallopWidth = (halfWidth * 2) / scallopCount;
  const hem = repeatMarkup(scallopCount, () => `q${-scallopWidth / 2} 24 ${-scallopWidth} 0`);
  const rightSide = `Q${CENTER_X + halfWidth * 0.45} ${bottom - 52} ${CENTER_X + halfWidth} ${bottom - 8}`;
  const leftSide = `Q${CENTER_X - halfWidth * 0.45} ${bottom - 52} ${CENTER_X} ${top}`;
  const outline = `M${CENTER_X} ${top}${rightSide}${hem}${leftSide}Z`;
  return `<path d="${outline}" transform="translate(0 6)" fill="#04140F" opacity="0.35"/>
    <path d="${outline}" fill="${getCyclicItem(FOLIAGE_COLORS, tier)}"/>`;
}

function drawLeafCluster(x: number, y: number, fill: string, random: () => number): string {
  const radius = Math.round(38 + random() * 9);
  const leaves = repeatMarkup(3, (index) => {
    const angle = Math.round(index * 120 + random() * 70);
    return `<path d="M12 8q10 -7 17 3q-10 6 -17 -3Z" transform="rotate(${angle})"/>`;
  });
  return `<g transform="translate(${x} ${y})">
    <circle cy="4" r="${radius}" fill="#04140F" opacity="0.28"/><circle r="${radius}" fill="${fill}"/>
    <g fill="#7CC49A" opacity="0.2">${leaves}</g>
  </g>`;
}

// The clusters cover the whole area of the fir, so the same door positions suit both trees.
function drawLeafTier(tier: number): string {
  const random = createRandom(tier + 3);
  const clusterCount = getCyclicItem([6, 7, 6, 6, 4, 3], tier);
  const halfSpan = getCyclicItem([122, 146, 144, 124, 92, 48], tier);
  return repeatMarkup(clusterCount, (index) => {
    const ratio = index / (clusterCount - 1);
    const x = Math.round(CENTER_X - halfSpan + ratio * halfSpan * 2);
    const y = Math.round(462 - tier * 67 + (10 - tier * 6) * Math.sin(ratio * Math.PI) + random() * 10);
    return drawLeafCluster(x, y, getCyclicItem(FOLIAGE_COLORS, Math.min(5, tier + (index % 2))), random);
  });
}

function drawLeafCrown(scene: Scene): string {
  const backdrop = '<path d="M195 90L320 240L350 400L310 480H80L40 400L70 240Z" fill="#0F3B31"/>';
  return backdrop + repeatMarkup(6, drawLeafTier) + repeatMarkup(6, (tier) => drawLeafGarland(scene, tier));
}

function drawFirLights(tier: number): string {
  const halfWidth = 168 - tier * 25;
  const bulbCount = 13 - tier * 2;
  return repeatMarkup(bulbCount, (index) => {
    const ratio = index / (bulbCount - 1);
    const x = Math.round(CENTER_X - halfWidth + ratio * halfWidth * 2);
    return drawBulb(x, Math.round(506 - tier * TIER_HEIGHT + Math.sin(ratio * Math.PI) * 7));
  });
}

function drawLeafGarland(scene: Scene, tier: number): string {
  const halfWidth = getCyclicItem([146, 178, 176, 156, 124, 80], tier);
  const y = 500 - tier * TIER_HEIGHT;
  const cord = { start: [CENTER_X - halfWidth, y], end: [CENTER_X + halfWidth, y], sag: 10 } as const;
  const lanterns =
    drawLantern(CENTER_X - halfWidth, y, tier) + drawLantern(CENTER_X + halfWidth, y, tier + 1);
  if (scene === 'celebration') return drawGarland(cord, Math.round(halfWidth / 7), drawPennant) + lanterns;
  return drawGarland(cord, Math.round(halfWidth / 14), (x, bulbY) => drawBulb(x, bulbY + 2)) + lanterns;
}

function drawHills(scene: Scene, middleLayer = ''): string {
  const [farGround, nearGround] = TREE_GROUND_COLORS[scene];
  return `<path d="M0 542Q110 520 200 540T390 542V620H0Z" fill="${farGround}"/>${middleLayer}
    <path d="M0 566Q120 545 230 560T390 566V621H0Z" fill="${nearGround}"/>`;
}

/** 390 x 620: the ground of `drawTree` alone, which tiles horizontally. */
export function drawTreeGround(scene: Scene): string {
  return wrapSvg('0 0 390 620', drawHills(scene));
}

/** 390 x 620: a fir in winter, otherwise a tree in leaf. Door rows are centered at y = 116 + 73n. */
export function drawTree(scene: Scene): string {
  const crown =
    scene === 'winter' ? repeatMarkup(6, drawFirTier) + repeatMarkup(6, drawFirLights) : drawLeafCrown(scene);
  return wrapSvg(
    '0 0 390 620',
    `${GLOW_DEFINITION}
    ${drawHills(scene, '<rect x="178" y="490" width="34" height="72" rx="4" fill="#4A2E22"/>')}
    ${crown}${drawGlow(CENTER_X, 42, 42)}${drawStar(CENTER_X, 40, 23, '#F3C96F')}`,
  );
}

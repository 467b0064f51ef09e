import { getCyclicItem } from '../cyclic-item';
import { createRandom } from '../random';
import { drawGarland, drawLantern, drawPennant } from './garland';
import { drawBulb, drawForeground, drawGlow, drawLeafyTree, drawStar, GLOW_DEFINITION } from './shapes';
import { repeatMarkup } from './svg';

const BASELINE = 128;
const CANVAS_COLOR = '#F7ECD6';

function drawFirework(x: number, y: number, radius: number, color: string): string {
  const rays = repeatMarkup(12, (index) => {
    const length = index % 2 ? radius * 0.75 : radius;
    return `<path d="M0 ${-radius * 0.3}V${-length * 0.8}M0 ${-length}v-0.1" transform="rotate(${index * 30})"/>`;
  });
  return `<g transform="translate(${x} ${y})" stroke="${color}" stroke-width="1.3" stroke-linecap="round">${rays}</g>`;
}

function drawFerrisWheel(x: number, y: number, radius: number): string {
  const cabinCount = 10;
  const spokes = repeatMarkup(cabinCount, (index) => {
    const angle = (index * 2 * Math.PI) / cabinCount;
    const rimX = Math.round(x + radius * Math.cos(angle));
    const rimY = Math.round(y + radius * Math.sin(angle));
    const cabinFill = getCyclicItem(['#D8485B', '#E3B04F', '#5FB59A', '#EDBDB0', '#7FA8DC'], index);
    return `<path d="M${x} ${y}L${rimX} ${rimY}" stroke="#D9BFD6" stroke-width="0.8"/>
      <path d="M${rimX - 4} ${rimY + 6}l4 -6l4 6" stroke="#D9BFD6" stroke-width="0.8" fill="none"/>
      <path d="M${rimX - 5.5} ${rimY + 5}h11a5.5 6 0 0 1 -11 0Z" fill="${cabinFill}"/>${drawBulb(rimX, rimY, 1.5)}`;
  });
  return `<g fill="none" stroke="#D9BFD6">
      <circle cx="${x}" cy="${y}" r="${radius}" stroke-width="1.6"/>
      <circle cx="${x}" cy="${y}" r="${radius * 0.6}" stroke-width="0.8"/>
    </g>${spokes}
    <path d="M${x - 19} ${BASELINE}L${x} ${y}L${x + 19} ${BASELINE}" fill="none" stroke="${CANVAS_COLOR}" stroke-width="2.6" stroke-linejoin="round"/>
    ${drawGlow(x, y, 20)}${drawStar(x, y, 7, '#F3C96F')}`;
}

function drawTent(center: number, width: number, height: number, stripeColor: string): string {
  const stripeCount = 9;
  const stripeWidth = width / stripeCount;
  const left = center - width / 2;
  const eave = BASELINE - height * 0.5;
  const peak = BASELINE - height;
  const getFill = (index: number): string => (index % 2 ? CANVAS_COLOR : stripeColor);
  const walls = repeatMarkup(stripeCount, (index) => {
    const x = left + 3 + (index * (width - 6)) / stripeCount;
    return `<rect x="${x}" y="${eave}" width="${(width - 6) / stripeCount + 0.2}" height="${height * 0.5 + 4}" fill="${getFill(index)}"/>`;
  });
  const roof = repeatMarkup(stripeCount, (index) => {
    const x = left + index * stripeWidth;
    const controlY = eave - height * 0.16;
    const scallop = `a${stripeWidth / 2} ${stripeWidth / 2.2} 0 0 0 ${stripeWidth} 0`;
    return `<path d="M${center} ${peak}Q${(center * 2 + x) / 3} ${controlY} ${x} ${eave}${scallop}Q${(center * 2 + x + stripeWidth) / 3} ${controlY} ${center} ${peak}Z" fill="${getFill(index)}"/>`;
  });
  const entranceHalfWidth = width * 0.16;
  return `${walls}
    <rect x="${left + 3}" y="${eave}" width="${width - 6}" height="${height * 0.5 + 4}" fill="#2A1238" opacity="0.25"/>
    ${drawGlow(center, BASELINE - height * 0.15, width * 0.42)}
    <path d="M${center} ${eave + 3}q-2 ${height * 0.3} ${-entranceHalfWidth} ${height * 0.5}h${entranceHalfWidth * 2}Q${center + 2} ${eave + height * 0.3} ${center} ${eave + 3}Z" fill="#FFD98A"/>
    <path d="M${center} ${peak + 2}v-13" stroke="#E8B85C" stroke-width="1.2"/>
    <path d="M${center} ${peak - 11}l11 3.5l-11 3.5Z" fill="#F3C96F"/>${roof}`;
}

function drawBalloons(x: number, y: number): string {
  const balloons = [
    { offsetX: -7, offsetY: 2, fill: '#5FB59A' },
    { offsetX: 7, offsetY: 1, fill: '#F3C96F' },
    { offsetX: 0, offsetY: -6, fill: '#D8485B' },
  ];
  return balloons
    .map(
      ({ offsetX, offsetY, fill }) =>
        `<path d="M${x + offsetX} ${y + offsetY}L${x} ${BASELINE}" stroke="#F6D9A0" stroke-width="0.5"/>
        <ellipse cx="${x + offsetX}" cy="${y + offsetY}" rx="5.5" ry="6.8" fill="${fill}"/>
        <circle cx="${x + offsetX - 2}" cy="${y + offsetY - 2.5}" r="1.2" fill="#fff" opacity="0.55"/>`,
    )
    .join('');
}

export function drawFairground(groundFill: string): string {
  const random = createRandom(17);
  const distantTrees = repeatMarkup(14, (index) =>
    drawLeafyTree(13 + index * 28, 124, 44 + Math.round(random() * 22), '#3A2752'),
  );
  return `${GLOW_DEFINITION}
    ${drawFirework(58, 24, 17, '#F3B8A8')}${drawFirework(122, 17, 11, '#F3C96F')}${drawFirework(244, 19, 14, '#8FD3B6')}
    <path d="M0 72Q60 48 130 68T270 66T390 72V140H0Z" fill="#74457A" opacity="0.5"/>
    ${distantTrees}
    <rect y="106" width="390" height="34" fill="#3A2752"/>
    ${drawFerrisWheel(316, 66, 44)}
    ${drawGarland({ start: [0, 46], end: [180, 40], sag: 14 }, 6, drawLantern)}
    ${drawGarland({ start: [180, 40], end: [264, 84], sag: 7 }, 8, drawPennant)}
    ${drawTent(72, 62, 46, '#2F7A66')}${drawTent(264, 50, 42, '#3F6590')}${drawTent(180, 104, 88, '#B92F45')}
    <path d="M0 124Q90 131 195 128T390 124V146H0Z" fill="#8A5680"/>
    ${drawBalloons(114, 98)}${drawBalloons(366, 104)}
    ${drawLeafyTree(22, 133, 50, '#27594F')}
    ${drawBulb(14, 108, 1.3)}${drawBulb(29, 104, 1.3)}${drawBulb(21, 92, 1.3)}
    ${drawForeground(groundFill)}`;
}

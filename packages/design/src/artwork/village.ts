import { createRandom } from '../random';
import { drawArchedWindow, drawFir, drawForeground, GLOW_DEFINITION } from './shapes';
import { repeatMarkup } from './svg';

interface House {
  x: number;
  width: number;
  height: number;
  fill: string;
  roof: 'gable' | 'stepped' | 'bell' | 'spire';
}

const BASELINE = 124;
const SNOW_COLOR = '#F4F8FB';

const HOUSES: readonly House[] = [
  { x: 40, width: 40, height: 42, fill: '#B9705A', roof: 'gable' },
  { x: 82, width: 44, height: 60, fill: '#8E2A3A', roof: 'stepped' },
  { x: 128, width: 42, height: 44, fill: '#D2A55A', roof: 'bell' },
  { x: 182, width: 26, height: 62, fill: '#DCCDB2', roof: 'spire' },
  { x: 220, width: 44, height: 46, fill: '#2F6B5A', roof: 'gable' },
  { x: 266, width: 42, height: 60, fill: '#C98F82', roof: 'bell' },
  { x: 310, width: 40, height: 42, fill: '#3F6590', roof: 'stepped' },
];

const FOREGROUND_FIRS = [
  { x: 12, baseline: 130, height: 70, fill: '#17493C' },
  { x: 36, baseline: 134, height: 40, fill: '#1F5C4B' },
  { x: 378, baseline: 130, height: 74, fill: '#17493C' },
  { x: 355, baseline: 134, height: 38, fill: '#1F5C4B' },
  { x: 175, baseline: 129, height: 26, fill: '#1F5C4B' },
  { x: 214, baseline: 129, height: 22, fill: '#1F5C4B' },
];

function getRoofPath({ x, width, height, roof }: House): string {
  const top = BASELINE - height;
  const center = x + width / 2;
  const step = width / 6;
  switch (roof) {
    case 'gable':
      return `M${x - 2} ${top + 2}L${center} ${top - width * 0.58}L${x + width + 2} ${top + 2}`;
    case 'stepped':
      return `M${x} ${top}h${step * 0.8}v-8h${step * 0.8}v-8h${step * 0.7}v-8h${step * 1.4}v8h${step * 0.7}v8h${step * 0.8}v8h${step * 0.8}`;
    case 'bell':
      return `M${x} ${top}q${step * 1.6} -1 ${step * 1.7} -15a${step * 1.3} ${step * 1.3} 0 0 1 ${step * 2.6} 0q${step * 0.1} 14 ${step * 1.7} 15`;
    case 'spire':
      return `M${x - 2} ${top + 1}Q${center - 3} ${top - 14} ${center} ${top - 40}Q${center + 3} ${top - 14} ${x + width + 2} ${top + 1}`;
  }
}

function drawWindows({ x, width, height }: House, random: () => number): string {
  const columnCount = Math.floor(width / 14);
  const rowCount = Math.floor((height - 20) / 17);
  const gap = (width - columnCount * 7) / (columnCount + 1);
  return repeatMarkup(rowCount * columnCount, (index) => {
    const windowX = x + gap + (index % columnCount) * (7 + gap);
    const windowY = BASELINE - height + 6 + Math.floor(index / columnCount) * 17;
    return drawArchedWindow(windowX, windowY, random() > 0.2);
  });
}

function drawChimney({ x, width, height, fill }: House): string {
  const left = x + width * 0.7;
  const top = BASELINE - height - width * 0.5;
  return `<rect x="${left}" y="${top}" width="6" height="18" fill="${fill}"/>
    <rect x="${left - 1}" y="${top - 2}" width="8" height="3" rx="1.5" fill="${SNOW_COLOR}"/>`;
}

function drawHouse(house: House, random: () => number): string {
  const { x, width, height, fill, roof } = house;
  const top = BASELINE - height;
  const center = x + width / 2;
  return `${roof === 'gable' ? drawChimney(house) : ''}
    <rect x="${x}" y="${top - 0.5}" width="${width}" height="${height + 10}" fill="${fill}"/>
    <rect x="${x + width - 4}" y="${top + 2}" width="4" height="${height}" fill="#000" opacity="0.13"/>
    <path d="${getRoofPath(house)}" fill="${fill}" stroke="${SNOW_COLOR}" stroke-width="3" stroke-linejoin="round" stroke-linecap="round"/>
    <circle cx="${center}" cy="${top - 7}" r="2.8" fill="#FFD98A"/>
    ${drawWindows(house, random)}
    <path d="M${center - 4.5} ${BASELINE + 4}v-13a4.5 4.5 0 0 1 9 0v13Z" fill="#2A1A14" opacity="0.8"/>`;
}

export function drawVillage(groundFill: string): string {
  const random = createRandom(53);
  const distantFirs = repeatMarkup(17, (index) =>
    drawFir(index * 24 + Math.round(random() * 10), 112, 46 + Math.round(random() * 26), '#1B3E5C'),
  );
  return `${GLOW_DEFINITION}
    <path d="M0 60Q50 34 110 58T230 56T390 60V140H0Z" fill="#35608A" opacity="0.5"/>
    ${distantFirs}
    <rect y="105" width="390" height="35" fill="#1B3E5C"/>
    ${HOUSES.map((house) => drawHouse(house, random)).join('')}
    <path d="M0 120Q90 130 195 126T390 120V146H0Z" fill="#C5D8E8"/>
    ${FOREGROUND_FIRS.map(({ x, baseline, height, fill }) => drawFir(x, baseline, height, fill, '#EAF2F8')).join('')}
    ${drawForeground(groundFill)}`;
}

import { getCyclicItem } from '../cyclic-item';
import { createRandom } from '../random';
import { drawGarland } from './garland';
import {
  drawArchedWindow,
  drawBulb,
  drawFir,
  drawForeground,
  drawGlow,
  drawLeafyTree,
  GLOW_DEFINITION,
} from './shapes';
import { repeatMarkup } from './svg';

const MOON_X = 214;

function drawMoon(): string {
  return `${drawGlow(MOON_X, 46, 46)}
    <circle cx="${MOON_X}" cy="46" r="21" fill="#FBE8B6"/>
    <g fill="#EED293">
      <circle cx="${MOON_X - 7}" cy="40" r="4"/><circle cx="${MOON_X + 8}" cy="51" r="3"/><circle cx="${MOON_X + 6}" cy="35" r="1.8"/>
    </g>`;
}

function drawLake(): string {
  const reflection = repeatMarkup(6, (index) => {
    const halfWidth = 17 - index * 2.2;
    return `M${MOON_X - halfWidth + (index % 2 ? 3 : -3)} ${101 + index * 5}h${halfWidth * 2}`;
  });
  return `<rect y="96" width="390" height="46" fill="#2B7585"/>
    <path d="${reflection}" stroke="#FBE8B6" stroke-width="1.8" stroke-linecap="round" opacity="0.85"/>
    <path d="M140 103h14M248 106h16M176 122h10M240 122h12" stroke="#8CC7C8" stroke-linecap="round" opacity="0.6"/>`;
}

function drawSailboat(): string {
  return `<path d="M168 108V76L151 108Z" fill="#F7ECD6"/>
    <path d="M170 108V82q10 12 11 26Z" fill="#EDBDB0"/>
    <path d="M169 74v38" stroke="#4A2E22" stroke-width="1.2"/>
    <path d="M150 111h34q-3 7 -9 7h-17q-6 0 -8 -7Z" fill="#A62639"/>${drawBulb(169, 74, 1.3)}`;
}

function drawCottage(): string {
  return `<rect x="86" y="56" width="7" height="20" fill="#C9B797"/>
    <path d="M46 120V84L74 58L102 84V120Z" fill="#A8443F"/>
    <rect x="97" y="84" width="5" height="36" fill="#000" opacity="0.13"/>
    <path d="M42 87L74 57L106 87" fill="none" stroke="#F7ECD6" stroke-width="3.4" stroke-linecap="round" stroke-linejoin="round"/>
    ${drawArchedWindow(70.5, 70, true)}${drawArchedWindow(53, 94, true)}${drawArchedWindow(87, 94, true)}
    <path d="M68.5 120v-17a5.5 5.5 0 0 1 11 0v17Z" fill="#2A1A14" opacity="0.85"/>`;
}

function drawCampsite(): string {
  return `<path d="M306 88h26l22 33h-28Z" fill="#C08C2C"/>
    <path d="M284 121L306 88L328 121Z" fill="#E3B04F"/>
    ${drawGlow(306, 112, 22)}<path d="M306 97q-2 16 -10 24h20q-8 -8 -10 -24Z" fill="#FFF1C9"/>
    ${drawGlow(270, 119, 17)}
    <path d="M270 110q7 7 5 12q-5 4 -10 0q-2 -4 2 -7l1 2q2 -3 2 -7Z" fill="#F08A4B"/>
    <path d="M270 117q4 5 0 7q-4 -2 0 -7Z" fill="#FFE9B0"/>
    <path d="M263 124l14 3M277 124l-14 3" stroke="#4A2E22" stroke-width="2.2" stroke-linecap="round"/>`;
}

function drawWildflowers(random: () => number): string {
  return repeatMarkup(22, (index) => {
    const x = index < 12 ? 6 + index * 12 : 146 + index * 11;
    const y = 124 + Math.round(random() * 6);
    return `<path d="M${x} ${y}q1 6 0 14" stroke="#4E9A74" stroke-width="0.8" fill="none"/>
      <circle cx="${x}" cy="${y}" r="2.1" fill="${getCyclicItem(['#F7ECD6', '#EE8B7E', '#F3C96F'], index)}"/>`;
  });
}

export function drawLakeside(groundFill: string): string {
  const random = createRandom(29);
  const distantFirs = repeatMarkup(24, (index) =>
    drawFir(6 + index * 16.4, 96, 12 + Math.round(random() * 12), '#17454F'),
  );
  const fireflies = repeatMarkup(9, (index) =>
    drawBulb(14 + index * 44 + Math.round(random() * 14), 56 + Math.round(random() * 40), 1),
  );
  const drawHangingBulb = (x: number, y: number): string => drawBulb(x, y + 2, 1.6);
  return `${GLOW_DEFINITION}${drawMoon()}
    <path d="M0 66L44 40L84 60L132 42L186 74L236 68L292 38L340 62L362 54L390 66V100H0Z" fill="#357585"/>
    <path d="M0 80Q70 58 150 80T290 76T390 80V100H0Z" fill="#215866"/>
    ${distantFirs}${drawLake()}${drawSailboat()}
    <path d="M0 110Q90 106 132 120T176 140H0ZM390 110Q300 108 264 120T222 140H390Z" fill="#24644F"/>
    ${drawLeafyTree(25, 122, 62, '#1B5444')}${drawLeafyTree(128, 124, 42, '#2F7A5C')}${drawLeafyTree(361, 124, 70, '#1B5444')}
    ${drawCottage()}${drawCampsite()}
    ${drawGarland({ start: [102, 84], end: [130, 92], sag: 5 }, 3, drawHangingBulb)}
    ${drawGarland({ start: [306, 87], end: [368, 70], sag: 7 }, 6, drawHangingBulb)}
    ${fireflies}${drawWildflowers(random)}${drawForeground(groundFill)}`;
}

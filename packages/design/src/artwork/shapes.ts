// Fragments shared by the illustrations; none is a standalone document.
import { repeatMarkup } from './svg';

export const GLOW_DEFINITION = `<defs><radialGradient id="glow">
  <stop offset="0" stop-color="#FFCF70" stop-opacity="0.55"/>
  <stop offset="1" stop-color="#FFCF70" stop-opacity="0"/>
</radialGradient></defs>`;

/** The document must contain `GLOW_DEFINITION`. */
export function drawGlow(x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="url(#glow)"/>`;
}

export function drawBulb(x: number, y: number, radius = 1.9): string {
  return `${drawGlow(x, y, radius * 5)}<circle cx="${x}" cy="${y}" r="${radius}" fill="#FFE9B0"/>`;
}

export function drawSparkle(x: number, y: number, radius: number, fill: string): string {
  const curve = `Q${x} ${y} `;
  const path = `M${x} ${y - radius}${curve}${x + radius} ${y}${curve}${x} ${y + radius}${curve}${x - radius} ${y}${curve}${x} ${y - radius}Z`;
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawStar(x: number, y: number, radius: number, fill: string): string {
  const points = repeatMarkup(10, (index) => {
    const distance = index % 2 ? radius * 0.46 : radius;
    const angle = (index * Math.PI) / 5 - Math.PI / 2;
    return `${(x + distance * Math.cos(angle)).toFixed(1)},${(y + distance * Math.sin(angle)).toFixed(1)} `;
  });
  return `<polygon points="${points.trim()}" fill="${fill}" stroke="${fill}" stroke-width="${radius / 7}" stroke-linejoin="round"/>`;
}

export function drawFir(
  x: number,
  baseline: number,
  height: number,
  fill: string,
  snowFill?: string,
): string {
  return repeatMarkup(3, (tier) => {
    const halfWidth = height * (0.33 - tier * 0.075);
    const bottom = baseline - tier * height * 0.25;
    const top = bottom - height * 0.5;
    const waist = bottom - height * 0.16;
    const rightSide = `Q${x + halfWidth * 0.4} ${waist} ${x + halfWidth} ${bottom}`;
    const hem = `Q${x} ${bottom + height * 0.06} ${x - halfWidth} ${bottom}`;
    const leftSide = `Q${x - halfWidth * 0.4} ${waist} ${x} ${top}`;
    const branches = `<path d="M${x} ${top}${rightSide}${hem}${leftSide}Z" fill="${fill}"/>`;
    if (!snowFill) return branches;
    const snowLine = `M${x - halfWidth * 0.9} ${bottom - 0.5}Q${x} ${bottom + height * 0.05} ${x + halfWidth * 0.9} ${bottom - 0.5}`;
    return `${branches}<path d="${snowLine}" stroke="${snowFill}" stroke-width="${height * 0.035}" stroke-linecap="round" fill="none"/>`;
  });
}

export function drawLeafyTree(x: number, baseline: number, height: number, fill: string): string {
  const radius = height * 0.26;
  return `<g fill="${fill}">
    <rect x="${x - height * 0.035}" y="${baseline - height * 0.4}" width="${height * 0.07}" height="${height * 0.4}"/>
    <circle cx="${x}" cy="${baseline - height + radius}" r="${radius}"/>
    <circle cx="${x - radius * 0.7}" cy="${baseline - height * 0.48}" r="${radius * 0.9}"/>
    <circle cx="${x + radius * 0.7}" cy="${baseline - height * 0.5}" r="${radius * 0.95}"/>
  </g>`;
}

export function drawArchedWindow(x: number, y: number, isLit: boolean): string {
  const paneFill = isLit ? 'fill="#FFD98A"' : 'fill="#0E2238" opacity="0.6"';
  return `${isLit ? drawGlow(x + 3.5, y + 5, 11) : ''}
    <path d="M${x} ${y + 11}v-7.5a3.5 3.5 0 0 1 7 0v7.5Z" ${paneFill}/>
    <path d="M${x + 3.5} ${y}v11M${x} ${y + 5.5}h7" stroke="#3A2410" stroke-opacity="0.35" stroke-width="0.7"/>`;
}

/** The strip that joins a 390 x 150 illustration to the surface below it. */
export function drawForeground(fill: string): string {
  return `<path d="M0 136Q100 129 200 137T390 136V151H0Z" fill="${fill}"/>`;
}

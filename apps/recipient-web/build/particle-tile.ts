import { drawBulb, GLOW_DEFINITION } from '@advent/design/artwork/shapes';
import { repeatMarkup, wrapSvg } from '@advent/design/artwork/svg';
import { getCyclicItem } from '@advent/design/cyclic-item';
import { createRandom } from '@advent/design/random';
import type { SceneTheme } from '@advent/design/scenes';

const TILE_SIZE = 400;
/** No particle crosses the tile's edge, so the tile repeats without a seam. */
const EDGE_MARGIN = 12;
const CONFETTI_COLORS = ['#E8B85C', '#EDBDB0', '#E2566B', '#8FD3B6', '#8FB4E8'];

function drawSnowflake(x: number, y: number, index: number): string {
  return `<circle cx="${x}" cy="${y}" r="${1 + (index % 3) * 0.45}" fill="#fff" opacity="0.7"/>`;
}

function drawConfetti(x: number, y: number, index: number): string {
  const fill = getCyclicItem(CONFETTI_COLORS, index);
  return `<rect x="${x}" y="${y}" width="3" height="6" rx="1" fill="${fill}" transform="rotate(${index * 47} ${x} ${y})"/>`;
}

const PARTICLE_STYLES = {
  snow: { count: 16, drawParticle: drawSnowflake },
  confetti: { count: 11, drawParticle: drawConfetti },
  fireflies: { count: 6, drawParticle: (x: number, y: number) => drawBulb(x, y, 1.4) },
};

export function drawParticleTile(particles: SceneTheme['particles']): string {
  const { count, drawParticle } = PARTICLE_STYLES[particles];
  const random = createRandom(11);
  const span = TILE_SIZE - 2 * EDGE_MARGIN;
  const markup = repeatMarkup(count, (index) =>
    drawParticle(
      Math.round(EDGE_MARGIN + random() * span),
      Math.round(EDGE_MARGIN + (index / count) * span),
      index,
    ),
  );
  return wrapSvg(`0 0 ${TILE_SIZE} ${TILE_SIZE}`, GLOW_DEFINITION + markup);
}

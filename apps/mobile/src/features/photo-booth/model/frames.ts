import { traceCircle, traceHeart, traceRectangle, traceSparkle } from '@advent/design/stickers/shapes';
import { CARD_PALETTES, MATERIAL_COLORS } from '@advent/design/tokens';
import { CARD_MARGIN } from './card-layout';

const MOTIF_SPACING = 56;

export interface Frame {
  label: string;
  paperColor: string;
  captionColor: string;
  motifColor: string;
  /** Returns the SVG path data of one motif of the side margins. */
  traceMotif: (x: number, y: number, rowIndex: number) => string;
}

export const FRAMES: readonly [Frame, ...Frame[]] = [
  {
    label: 'Classic',
    paperColor: MATERIAL_COLORS.paper,
    captionColor: MATERIAL_COLORS.ink,
    motifColor: MATERIAL_COLORS.paper,
    traceMotif: (x, y) => `M${x} ${y}`,
  },
  {
    label: 'Film',
    paperColor: '#1B1715',
    captionColor: MATERIAL_COLORS.lamplight,
    motifColor: CARD_PALETTES.cream.base,
    traceMotif: (x, y) => traceRectangle(x - 10, y - 14, 20, 28, 5),
  },
  {
    label: 'Candy',
    paperColor: CARD_PALETTES.cranberry.base,
    captionColor: CARD_PALETTES.cranberry.text,
    motifColor: CARD_PALETTES.cranberry.text,
    traceMotif: (x, y) => `M${x - 22} ${y + 4}l44 -30v22l-44 30Z`,
  },
  {
    label: 'Forest',
    paperColor: CARD_PALETTES.pine.base,
    captionColor: CARD_PALETTES.pine.text,
    motifColor: CARD_PALETTES.pine.accent,
    traceMotif: (x, y, rowIndex) =>
      rowIndex % 2 === 0 ? `M${x} ${y - 18}l9 15h-4l8 14h-11v6h-4v-6h-11l8 -14h-4Z` : traceCircle(x, y, 4),
  },
  {
    label: 'Starry',
    paperColor: CARD_PALETTES.midnight.shade,
    captionColor: CARD_PALETTES.midnight.text,
    motifColor: CARD_PALETTES.midnight.accent,
    traceMotif: (x, y, rowIndex) => traceSparkle(x, y, rowIndex % 2 === 0 ? 16 : 8),
  },
  {
    label: 'Hearts',
    paperColor: CARD_PALETTES.blush.base,
    captionColor: CARD_PALETTES.blush.text,
    motifColor: CARD_PALETTES.blush.accent,
    traceMotif: (x, y, rowIndex) => traceHeart(x, y, rowIndex % 2 === 0 ? 12 : 7),
  },
  {
    label: 'Sunny',
    paperColor: CARD_PALETTES.gold.base,
    captionColor: CARD_PALETTES.gold.text,
    motifColor: CARD_PALETTES.gold.accent,
    traceMotif: (x, y, rowIndex) => traceCircle(x, y, rowIndex % 2 === 0 ? 10 : 5),
  },
];

/** Returns SVG path data that repeats the motif down both margins of a card of `width` by `height`. */
export function traceFrameMotifs(frame: Frame, width: number, height: number): string {
  const rowCount = Math.round(height / MOTIF_SPACING);
  return Array.from({ length: rowCount }, (_, rowIndex) => {
    const y = Math.round(((rowIndex + 0.5) * height) / rowCount);
    return (
      frame.traceMotif(CARD_MARGIN / 2, y, rowIndex) + frame.traceMotif(width - CARD_MARGIN / 2, y, rowIndex)
    );
  }).join('');
}

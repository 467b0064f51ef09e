/** Side of the square view box of every sticker. Artwork stays 6 units inside it, for the border. */
export const STICKER_SIZE = 100;

/** SVG path data, filled unless it has a `strokeWidth`. Strokes have round caps and joins. */
export interface StickerLayer {
  path: string;
  color: string;
  strokeWidth?: number;
  offsetY?: number;
}

export interface Sticker {
  label: string;
  /** Bottom layer first. */
  layers: StickerLayer[];
}

const BORDER_WIDTH = 4;
const BORDER_COLOR = '#FFFDF8';
const EDGE_COLOR = '#D8C7A6';
const EDGE_OFFSET = 1.6;

export function fillPath(color: string, ...paths: string[]): StickerLayer {
  return { path: paths.join(''), color };
}

export function strokePath(color: string, strokeWidth: number, ...paths: string[]): StickerLayer {
  return { path: paths.join(''), color, strokeWidth };
}

/** Puts `artwork` on a die-cut border, which keeps it legible on any photo. */
export function createSticker(label: string, artwork: StickerLayer[]): Sticker {
  const strokeWidths = new Set(artwork.map((layer) => layer.strokeWidth ?? 0));
  const border = Array.from(strokeWidths, (strokeWidth) => {
    const layers = artwork.filter((layer) => (layer.strokeWidth ?? 0) === strokeWidth);
    return strokePath(BORDER_COLOR, strokeWidth + 2 * BORDER_WIDTH, ...layers.map((layer) => layer.path));
  });
  const edge = border.map((layer) => ({ ...layer, color: EDGE_COLOR, offsetY: EDGE_OFFSET }));
  return { label, layers: [...edge, ...border, ...artwork] };
}

import type { DoorShape } from '@advent/domain/options';
import type { CardPalette } from '../tokens';
import { wrapSvg } from './svg';

/** `top` is the part that moves when the door opens: the cap, the tie or the lid. */
export interface DoorShapeParts {
  body: string;
  top: string;
}

export const DOOR_SHAPE_VIEW_BOX = '-28 -36 56 64';

function drawBauble({ base, shade, accent }: CardPalette): DoorShapeParts {
  return {
    body: `<circle r="23" fill="${shade}"/><circle cx="-1.5" cy="-1.5" r="21" fill="${base}"/>
      <path d="M-19 13Q0 21 19 13M-18 -14Q0 -9 18 -14" stroke="${accent}" stroke-width="1.8" stroke-dasharray="0.1 4" stroke-linecap="round" fill="none"/>
      <path d="M-17 -6a18 18 0 0 1 8 -10" stroke="#fff" stroke-opacity="0.5" stroke-width="2.4" stroke-linecap="round" fill="none"/>`,
    top: '<path d="M0 -36v8" stroke="#E8B85C"/><rect x="-5" y="-29" width="10" height="7" rx="2" fill="#D9A441"/>',
  };
}

function drawPouch({ base, shade, accent }: CardPalette): DoorShapeParts {
  return {
    body: `<path d="M0 -36v10" stroke="#E8B85C"/>
      <path d="M-8 -17L-14 -28q5 -3 9 0q5 -4 10 0q4 -3 9 0L8 -17Z" fill="${shade}"/>
      <path d="M-8 -18C-22 -10 -26 6 -23 16Q-21 24 -10 24H10Q21 24 23 16C26 6 22 -10 8 -18Z" fill="${base}"/>
      <path d="M8 -18C22 -10 26 6 23 16Q21 24 10 24H2C20 20 20 -4 8 -18Z" fill="${shade}" opacity="0.7"/>
      <path d="M-17 18H17" stroke="${accent}" stroke-dasharray="2.5 2.5"/>`,
    top: '<path d="M-10 -18H10M7 -18q9 -7 10 -1t-10 1q7 3 8 9" stroke="#E8B85C" stroke-width="2" stroke-linecap="round" fill="none"/>',
  };
}

function drawGift({ base, shade, accent }: CardPalette): DoorShapeParts {
  return {
    body: `<rect x="-22" y="-14" width="44" height="38" rx="3" fill="${base}"/>
      <rect x="-22" y="-12" width="44" height="4" fill="${shade}"/>
      <rect x="-3.5" y="18" width="7" height="6" fill="${accent}"/>`,
    top: `<rect x="-25" y="-21" width="50" height="10" rx="2.5" fill="${base}"/>
      <rect x="-3.5" y="-21" width="7" height="10" fill="${accent}"/>
      <path d="M0 -22C-6 -36 -19 -31 -13 -24Q-9 -21 0 -22C6 -36 19 -31 13 -24Q9 -21 0 -22Z" fill="none" stroke="${accent}" stroke-width="2.6" stroke-linejoin="round"/>`,
  };
}

const DRAW_FUNCTIONS: Record<DoorShape, (palette: CardPalette) => DoorShapeParts> = {
  bauble: drawBauble,
  pouch: drawPouch,
  gift: drawGift,
};

/** Returns fragments in the coordinates of `DOOR_SHAPE_VIEW_BOX`. */
export function drawDoorShapeParts(shape: DoorShape, palette: CardPalette): DoorShapeParts {
  return DRAW_FUNCTIONS[shape](palette);
}

export function drawDoorShape(shape: DoorShape, palette: CardPalette): string {
  const { body, top } = drawDoorShapeParts(shape, palette);
  return wrapSvg(DOOR_SHAPE_VIEW_BOX, body + top);
}

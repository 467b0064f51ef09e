import { CELEBRATION_STICKERS } from './celebration';
import { LOVE_STICKERS } from './love';
import type { Sticker } from './sticker';
import { SUMMER_STICKERS } from './summer';
import { WINTER_STICKERS } from './winter';

export const STICKERS: Sticker[] = [
  ...LOVE_STICKERS,
  ...WINTER_STICKERS,
  ...CELEBRATION_STICKERS,
  ...SUMMER_STICKERS,
];

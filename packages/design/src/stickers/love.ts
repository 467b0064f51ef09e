import { PALETTE } from './palette';
import {
  traceCheeks,
  traceCircle,
  traceFace,
  traceHalfHeart,
  traceHeart,
  traceRectangle,
  traceSparkle,
} from './shapes';
import { createSticker, fillPath, strokePath } from './sticker';

const heart = createSticker('Heart', [
  fillPath(PALETTE.red, traceHeart(50, 50, 41)),
  fillPath(PALETTE.redShade, traceHalfHeart(50, 50, 41)),
  strokePath(PALETTE.pink, 3.6, 'M18 40Q18 28 28 25'),
]);

const loveLetter = createSticker('Love letter', [
  fillPath(PALETTE.pink, traceRectangle(10, 24, 80, 54, 5)),
  strokePath(PALETTE.pinkShade, 2, 'M14 74L40 50M86 74L60 50'),
  fillPath(PALETTE.pinkShade, 'M11 26Q12 24 15 24H85Q88 24 89 26L50 59Z'),
  fillPath(PALETTE.red, traceHeart(50, 55, 13)),
  fillPath(PALETTE.redShade, traceHalfHeart(50, 55, 13)),
]);

const kiss = createSticker('Kiss', [
  fillPath(PALETTE.red, 'M8 50Q50 42 92 50Q76 77 50 77Q24 77 8 50Z'),
  fillPath(
    PALETTE.redShade,
    'M8 50Q22 42 32 29Q41 22 50 33Q59 22 68 29Q78 42 92 50Q70 49 62 51Q50 55 38 51Q30 49 8 50Z',
  ),
  fillPath(PALETTE.white, 'M30 51Q41 46 50 50Q59 46 70 51Q50 60 30 51Z'),
  strokePath(PALETTE.pink, 3, 'M34 65Q40 69 48 69'),
]);

const tulips = createSticker('Tulips', [
  strokePath(PALETTE.greenShade, 3.4, 'M50 36V91M27 46Q46 60 56 90M73 46Q54 60 44 90'),
  fillPath(PALETTE.green, 'M48 76Q24 78 16 58Q40 56 48 76Z', 'M52 76Q76 78 84 58Q60 56 52 76Z'),
  fillPath(PALETTE.pinkShade, 'M11 30L20 32L21 22L29 28L33 20Q44 42 30 48Q16 51 11 30Z'),
  fillPath(PALETTE.gold, 'M89 30L80 32L79 22L71 28L67 20Q56 42 70 48Q84 51 89 30Z'),
  fillPath(PALETTE.red, 'M37 12L45 18L50 8L55 18L63 12Q67 40 50 40Q33 40 37 12Z'),
  fillPath(PALETTE.redShade, 'M50 8L55 18L63 12Q67 40 50 40Z'),
  strokePath(PALETTE.red, 4.5, 'M45 78H55'),
]);

const moon = createSticker('Sleepy moon', [
  fillPath(PALETTE.goldShade, 'M52 9A41 41 0 1 0 90 64A33 33 0 0 1 52 9Z'),
  fillPath(PALETTE.gold, 'M52 9A38.5 38.5 0 0 0 42 85Q74 90 90 64A33 33 0 0 1 52 9Z'),
  fillPath(PALETTE.pinkShade, traceCheeks(37, 64)),
  strokePath(PALETTE.ink, 2.2, traceFace(37, 64)),
  fillPath(PALETTE.red, traceHeart(73, 36, 12)),
  fillPath(PALETTE.cream, traceSparkle(27, 38, 6), traceCircle(35, 25, 1.8)),
]);

const paperPlane = createSticker('Paper plane', [
  strokePath(PALETTE.red, 2.4, 'M35 68l-3 4M28 76l-4 3'),
  fillPath(PALETTE.navy, 'M92 14L40 50L43 72L58 58Z'),
  fillPath(PALETTE.blueShade, 'M92 14L34 48L43 72L46 54Z'),
  fillPath(PALETTE.blue, 'M92 14L10 38L34 48Z', 'M92 14L46 54L74 70Z'),
  fillPath(PALETTE.red, traceHeart(16, 83, 9)),
]);

export const LOVE_STICKERS = [heart, loveLetter, kiss, tulips, moon, paperPlane];

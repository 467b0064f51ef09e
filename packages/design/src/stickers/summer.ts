import { PALETTE } from './palette';
import { traceCheeks, traceCircle, traceEllipse, traceFace, traceRadialPattern } from './shapes';
import { createSticker, fillPath, strokePath } from './sticker';

const sun = createSticker('Sun', [
  fillPath(
    PALETTE.orange,
    traceRadialPattern(12, [
      [26, -17],
      [44, 0],
      [26, 17],
    ]),
  ),
  fillPath(PALETTE.goldShade, traceCircle(50, 50, 29)),
  fillPath(PALETTE.gold, traceCircle(48.5, 48.5, 26.5)),
  fillPath(PALETTE.pinkShade, traceCheeks(49, 50)),
  strokePath(PALETTE.ink, 2.2, traceFace(49, 50)),
]);

const iceCream = createSticker('Ice cream', [
  fillPath(PALETTE.gold, 'M31 56H69L50 93Z'),
  strokePath(PALETTE.goldShade, 1.8, 'M38 62L55 79M50 61L59 70M62 62L45 79M50 61L41 70'),
  fillPath(PALETTE.mint, 'M29 52Q28 32 50 32Q72 32 71 52Q77 61 66 61Q60 66 54 61Q47 67 41 61Q23 64 29 52Z'),
  fillPath(PALETTE.brownShade, traceCircle(38, 53, 1.6), traceCircle(51, 55, 1.6), traceCircle(63, 51, 1.6)),
  fillPath(
    PALETTE.pinkShade,
    'M32 36Q32 17 50 17Q68 17 68 36Q72 45 62 44Q56 49 50 44Q43 49 38 44Q28 45 32 36Z',
  ),
  strokePath(PALETTE.pink, 3, 'M38 32Q39 26 44 24'),
  fillPath(PALETTE.redShade, traceCircle(52, 13, 6)),
]);

const watermelon = createSticker('Watermelon', [
  fillPath(PALETTE.greenShade, 'M7 32H93A43 43 0 0 1 7 32Z'),
  fillPath(PALETTE.mint, 'M12 32H88A38 38 0 0 1 12 32Z'),
  fillPath(PALETTE.red, 'M16 32H84A34 34 0 0 1 16 32Z'),
  strokePath(PALETTE.ink, 3, 'M28 40l-2 2M36 51l-2 3M50 55v3M64 51l2 3M43 41l-1 3M55 42l1 3'),
]);

const sunglasses = createSticker('Sunglasses', [
  strokePath(PALETTE.redShade, 4.5, 'M43 44Q50 39 57 44'),
  fillPath(
    PALETTE.red,
    'M6 34Q32 31 44 39Q49 66 28 67Q10 67 6 34Z',
    'M94 34Q68 31 56 39Q51 66 72 67Q90 67 94 34Z',
  ),
  fillPath(
    PALETTE.navy,
    'M13 40Q30 38 39 43Q41 61 28 62Q16 62 13 40Z',
    'M87 40Q70 38 61 43Q59 61 72 62Q84 62 87 40Z',
  ),
  strokePath(PALETTE.blue, 2.4, 'M21 51L27 45M26 55L33 48M67 51L73 45M72 55L79 48'),
]);

const sailboat = createSticker('Sailboat', [
  fillPath(PALETTE.creamShade, 'M53 19Q76 36 82 62H53Z'),
  fillPath(PALETTE.red, 'M53 35H68.5L73.5 43H53ZM53 51H78L81.5 60V62H53Z'),
  fillPath(PALETTE.gold, 'M47 28V62H20Q30 42 47 28Z'),
  fillPath(PALETTE.red, 'M50 8L66 12L50 17Z'),
  strokePath(PALETTE.brownShade, 2.6, 'M50 9V68'),
  fillPath(PALETTE.navy, 'M14 67H86Q81 84 68 85H32Q19 84 14 67Z'),
  fillPath(PALETTE.cream, traceCircle(38, 74, 2), traceCircle(50, 74, 2), traceCircle(62, 74, 2)),
  strokePath(PALETTE.blue, 6, 'M11 86q6.5 -5 13 0t13 0t13 0t13 0t13 0t13 0'),
]);

const rainbow = createSticker('Rainbow', [
  strokePath(PALETTE.red, 8, 'M15 62A35 35 0 0 1 85 62'),
  strokePath(PALETTE.gold, 8, 'M22.5 62A27.5 27.5 0 0 1 77.5 62'),
  strokePath(PALETTE.green, 8, 'M30 62A20 20 0 0 1 70 62'),
  fillPath(PALETTE.iceShade, traceEllipse(23, 69, 17, 7), traceEllipse(77, 69, 17, 7)),
  fillPath(PALETTE.ice, traceCircle(14, 66, 7), traceCircle(23, 63, 10), traceCircle(32, 66, 7)),
  fillPath(PALETTE.ice, traceCircle(86, 66, 7), traceCircle(77, 63, 10), traceCircle(68, 66, 7)),
]);

export const SUMMER_STICKERS = [sun, iceCream, watermelon, sunglasses, sailboat, rainbow];

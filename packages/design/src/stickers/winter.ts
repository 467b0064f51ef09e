import { PALETTE } from './palette';
import {
  traceCircle,
  traceEllipse,
  traceHeart,
  traceRadialPattern,
  traceRectangle,
  traceSparkle,
  traceStar,
} from './shapes';
import { createSticker, fillPath, strokePath } from './sticker';

const firTree = createSticker('Fir tree', [
  fillPath(PALETTE.brownShade, traceRectangle(44, 78, 12, 14, 2)),
  fillPath(PALETTE.green, 'M50 18L68 44H61L76 62H67L84 80Q50 88 16 80L33 62H24L39 44H32Z'),
  fillPath(PALETTE.greenShade, 'M50 18L68 44H61L76 62H67L84 80Q67 84 50 84Z'),
  strokePath(PALETTE.cream, 2.2, 'M40 45Q51 51 61 45M33 63Q51 72 67 63'),
  fillPath(PALETTE.red, traceCircle(46, 37, 3), traceCircle(58, 57, 3.4), traceCircle(35, 75, 3.4)),
  fillPath(PALETTE.gold, traceCircle(41, 57, 3), traceCircle(64, 75, 3), traceStar(50, 18, 12)),
]);

const snowman = createSticker('Snowman', [
  strokePath(PALETTE.brownShade, 3, 'M31 64L13 52M20 56L19 48M69 64L87 50M81 55L89 58'),
  fillPath(PALETTE.iceShade, traceEllipse(50, 71, 24, 21), traceCircle(50, 39, 17)),
  fillPath(PALETTE.ice, traceEllipse(47, 69.5, 20.5, 19), traceCircle(48, 38, 15)),
  fillPath(PALETTE.redShade, 'M55 55L64 53L69 72L60 74Z'),
  strokePath(PALETTE.red, 7, 'M36 52Q50 59 64 52'),
  fillPath(PALETTE.navy, 'M37 26L37 10Q48 6 59 8L62 24Z'),
  fillPath(PALETTE.gold, 'M37 20L61 18L62 24L37 26Z'),
  strokePath(PALETTE.navy, 4, 'M31 28L68 24'),
  fillPath(PALETTE.pink, traceCircle(39, 43, 3)),
  fillPath(PALETTE.ink, traceCircle(43, 36, 2), traceCircle(55, 35, 2)),
  fillPath(PALETTE.navy, traceCircle(49, 68, 2.4), traceCircle(49, 78, 2.4)),
  fillPath(PALETTE.orange, 'M49 38L63 42L49 44Q46 41 49 38Z'),
]);

const robin = createSticker('Robin', [
  strokePath(PALETTE.brownShade, 2.6, 'M49 78V90H55M61 76V90H67'),
  fillPath(PALETTE.brownShade, 'M32 66L7 48L12 40L36 52Z'),
  fillPath(PALETTE.brown, 'M22 52Q36 52 41 40Q46 25 62 26Q80 28 81 48Q84 80 54 82Q28 82 22 52Z'),
  fillPath(PALETTE.cream, 'M36 77Q52 62 78 66Q72 81 54 82Q43 82 36 77Z'),
  fillPath(PALETTE.red, 'M61 44Q66 34 77 36Q81 42 81 48Q82 60 77 68Q54 70 61 44Z'),
  fillPath(PALETTE.brownShade, 'M28 56Q42 46 52 53Q57 62 48 68Q36 71 28 56Z'),
  strokePath(PALETTE.brown, 1.6, 'M38 58Q43 59 48 57M40 63Q44 64 48 62'),
  fillPath(PALETTE.goldShade, 'M80 41L93 45L81 50Z'),
  fillPath(PALETTE.ink, traceCircle(70, 42, 2.6)),
  fillPath(PALETTE.green, 'M48 30Q48 13 62 13Q73 15 74 29Z'),
  strokePath(PALETTE.mint, 5.5, 'M47 32Q60 25 75 30'),
  fillPath(PALETTE.red, traceCircle(60, 11, 4.6)),
]);

const cocoa = createSticker('Mug of cocoa', [
  strokePath(PALETTE.creamShade, 3, 'M35 27Q30 22 35 17Q39 13 36 10M54 25Q49 20 54 15Q57 12 55 9'),
  strokePath(PALETTE.redShade, 7, 'M70 52Q88 50 87 63Q86 76 68 76'),
  fillPath(PALETTE.red, 'M16 42H74V72Q74 91 55 91H35Q16 91 16 72Z'),
  fillPath(PALETTE.redShade, 'M64 42H74V72Q74 91 55 91H48Q64 88 64 70Z'),
  fillPath(PALETTE.pink, traceEllipse(45, 42, 29, 8)),
  fillPath(PALETTE.brownShade, traceEllipse(45, 42.5, 25, 5.5)),
  fillPath(PALETTE.white, 'M29 36L38 33L41 43L32 45Z', 'M51 34L60 37L57 46L48 44Z'),
  fillPath(PALETTE.cream, traceSparkle(41, 68, 13), traceCircle(24, 68, 2), traceCircle(58, 68, 2)),
]);

const mitten = createSticker('Mitten', [
  fillPath(PALETTE.greenShade, 'M62 48Q72 30 82 38Q90 46 68 70Z'),
  fillPath(PALETTE.green, 'M28 76Q18 50 21 32Q25 8 46 9Q68 11 68 38L70 62L66 76Z'),
  strokePath(PALETTE.mint, 2.2, 'M27 62L32 67L37 62L42 67L47 62L52 67L57 62L62 67'),
  fillPath(
    PALETTE.cream,
    traceHeart(45, 40, 12),
    traceCircle(35, 21, 1.8),
    traceCircle(45, 18, 1.8),
    traceCircle(55, 21, 1.8),
  ),
  fillPath(PALETTE.red, traceRectangle(24, 73, 46, 18, 5)),
  strokePath(PALETTE.redShade, 2.2, 'M33 77V87M40 77V87M47 77V87M54 77V87M61 77V87'),
]);

const snowflake = createSticker('Snowflake', [
  fillPath(PALETTE.ice, traceCircle(50, 50, 28)),
  strokePath(
    PALETTE.blue,
    4.5,
    traceRadialPattern(6, [
      [36, -16],
      [26, 0],
      [36, 16],
    ]),
  ),
  strokePath(
    PALETTE.blueShade,
    5,
    traceRadialPattern(6, [
      [0, 0],
      [40, 0],
    ]),
  ),
  strokePath(
    PALETTE.blue,
    3.5,
    traceRadialPattern(6, [
      [14, 0],
      [21, 30],
      [14, 60],
    ]),
  ),
  fillPath(PALETTE.white, traceCircle(50, 50, 4)),
]);

const gingerbread = createSticker('Gingerbread man', [
  strokePath(PALETTE.brown, 18, 'M20 46L50 52L80 46M35 82L50 58L65 82'),
  fillPath(PALETTE.brown, traceCircle(50, 26, 18), traceRectangle(34, 40, 32, 32, 8)),
  strokePath(
    PALETTE.white,
    2,
    'M25 41q-3 3 -1 6t-1 6M75 41q3 3 1 6t1 6M31 76q2 4 6 3t5 4M69 76q-2 4 -6 3t-5 4',
  ),
  strokePath(PALETTE.white, 2.2, 'M44 31Q50 37 56 31'),
  fillPath(PALETTE.ink, traceCircle(43, 24, 2.2), traceCircle(57, 24, 2.2)),
  fillPath(PALETTE.pinkShade, traceCircle(38, 30, 2.8), traceCircle(62, 30, 2.8)),
  fillPath(PALETTE.redShade, 'M50 46L40 41V51ZM50 46L60 41V51Z'),
  fillPath(PALETTE.red, traceCircle(50, 46, 3)),
  fillPath(PALETTE.mint, traceCircle(50, 57, 2.8), traceCircle(50, 66, 2.8)),
]);

const santaHat = createSticker('Santa hat', [
  fillPath(PALETTE.redShade, 'M54 17Q80 18 86 50L78 52Q72 40 62 38Z'),
  fillPath(PALETTE.red, 'M14 70Q20 20 50 17Q62 16 66 34Q68 52 74 70Z'),
  fillPath(PALETTE.redShade, 'M58 20Q64 24 66 34Q68 52 74 70H60Q63 44 58 20Z'),
  fillPath(
    PALETTE.creamShade,
    'M14 66Q44 56 74 66Q82 74 75 84Q44 76 13 84Q5 75 14 66Z',
    traceCircle(83, 54, 10),
  ),
  fillPath(
    PALETTE.cream,
    'M14 66Q44 56 74 66Q79 72 76 78Q44 70 11 79Q7 73 14 66Z',
    traceCircle(81.5, 52.5, 8),
  ),
  fillPath(PALETTE.gold, traceSparkle(38, 44, 8)),
]);

export const WINTER_STICKERS = [firTree, snowman, robin, santaHat, cocoa, mitten, snowflake, gingerbread];

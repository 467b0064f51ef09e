import { PALETTE } from './palette';
import {
  traceCheeks,
  traceCircle,
  traceEllipse,
  traceFace,
  traceRectangle,
  traceSparkle,
  traceStar,
} from './shapes';
import { createSticker, fillPath, strokePath } from './sticker';

const star = createSticker('Smiling star', [
  strokePath(PALETTE.goldShade, 7, traceStar(50, 54, 41)),
  strokePath(PALETTE.gold, 7, traceStar(49, 52.5, 39)),
  fillPath(PALETTE.gold, traceStar(49, 52.5, 39)),
  fillPath(PALETTE.pinkShade, traceCheeks(49, 53)),
  strokePath(PALETTE.ink, 2.2, traceFace(49, 53)),
]);

const gift = createSticker('Gift', [
  strokePath(PALETTE.goldShade, 5.5, 'M50 33C38 8 20 14 28 27Q33 33 50 33C62 8 80 14 72 27Q67 33 50 33'),
  fillPath(PALETTE.red, traceRectangle(18, 46, 64, 44, 4)),
  fillPath(PALETTE.redShade, 'M18 48H82V55H18Z'),
  fillPath(PALETTE.red, traceRectangle(13, 34, 74, 16, 4)),
  fillPath(PALETTE.pink, traceCircle(27, 64, 2.4), traceCircle(35, 73, 2.4), traceCircle(27, 82, 2.4)),
  fillPath(PALETTE.pink, traceCircle(73, 64, 2.4), traceCircle(65, 73, 2.4), traceCircle(73, 82, 2.4)),
  fillPath(PALETTE.gold, 'M43 34H57V90H43Z', traceEllipse(50, 31, 7, 6)),
  fillPath(PALETTE.goldShade, 'M43 50H57V55H43Z'),
]);

const bauble = createSticker('Bauble', [
  strokePath(PALETTE.goldShade, 2.6, traceCircle(50, 13, 5)),
  fillPath(PALETTE.gold, traceRectangle(41, 17, 18, 12, 2)),
  fillPath(PALETTE.pinkShade, traceCircle(50, 59, 33)),
  fillPath(PALETTE.pink, traceCircle(47, 56.5, 29)),
  fillPath(PALETTE.redShade, 'M18.3 50Q50 60 81.7 50Q84 59 81.7 68Q50 79 18.3 68Q16 59 18.3 50Z'),
  fillPath(PALETTE.cream, traceSparkle(50, 64, 7), traceSparkle(31, 62, 5.5), traceSparkle(69, 62, 5.5)),
  strokePath(PALETTE.white, 3, 'M29 43Q33 36 41 34'),
]);

const partyHat = createSticker('Party hat', [
  fillPath(PALETTE.blue, 'M50 18L78 82Q50 94 22 82Z'),
  fillPath(PALETTE.blueShade, 'M50 18L78 82Q70 86 60 87Z'),
  fillPath(PALETTE.gold, 'M41 38.5L56 32L59.5 40L37 48ZM31.5 60L64 50L68 59L27 71Z'),
  strokePath(PALETTE.red, 7, 'M22 82q5 8 11 3q5 7 11 2q6 6 12 0q6 5 11 -2q6 5 11 -3'),
  fillPath(PALETTE.red, traceCircle(50, 16, 8)),
  fillPath(PALETTE.cream, traceSparkle(53, 73, 6)),
]);

const cake = createSticker('Cake', [
  strokePath(PALETTE.blue, 4.5, 'M34 44V30M50 44V26M66 44V30'),
  fillPath(
    PALETTE.orange,
    'M34 13q9 11 0 13q-9 -2 0 -13ZM50 8q9 11 0 13q-9 -2 0 -13ZM66 13q9 11 0 13q-9 -2 0 -13Z',
  ),
  fillPath(PALETTE.creamShade, traceRectangle(18, 44, 64, 41, 7)),
  fillPath(PALETTE.redShade, 'M18 70H82V75H18Z'),
  fillPath(
    PALETTE.pinkShade,
    'M16 50Q16 42 25 42H75Q84 42 84 50V57q-6 11 -13 0q-7 13 -14 0q-7 13 -14 0q-7 13 -14 0q-7 11 -13 0Z',
  ),
  strokePath(PALETTE.white, 2.2, 'M25 51l3 -2M38 50l2 3M50 52l3 -2M62 49l2 3M73 52l3 -2'),
  strokePath(PALETTE.navy, 5.5, 'M12 87H88'),
]);

const balloons = createSticker('Balloons', [
  fillPath(PALETTE.white, 'M30 56L50 84L70 58L50 40Z'),
  strokePath(PALETTE.brownShade, 1.6, 'M29 60L50 83L44 92M71 62L50 83L56 92M50 48V83'),
  fillPath(PALETTE.green, traceEllipse(27, 40, 17, 20), 'M29 57L34 63H25Z'),
  fillPath(PALETTE.gold, traceEllipse(73, 42, 17, 20), 'M71 59L75 65H66Z'),
  fillPath(PALETTE.redShade, traceEllipse(50, 29, 19, 22), 'M50 48L55 55H45Z'),
  fillPath(PALETTE.red, traceEllipse(48, 27.5, 16.5, 20)),
  strokePath(PALETTE.white, 2.6, 'M39 24Q40 17 46 14M16 38Q17 31 21 28M79 30Q84 34 84 41'),
]);

const crown = createSticker('Paper crown', [
  fillPath(PALETTE.goldShade, 'M22 66L30 30L50 56L70 30L78 66Z'),
  fillPath(PALETTE.gold, 'M19 78L12 36L34 54L50 24L66 54L88 36L81 78Q50 85 19 78Z'),
  fillPath(PALETTE.goldShade, 'M17.5 69Q50 76 82.5 69L81 78Q50 85 19 78Z'),
  fillPath(PALETTE.red, traceCircle(50, 22, 5.5), 'M50 50L57 59L50 68L43 59Z'),
  fillPath(
    PALETTE.green,
    traceCircle(12, 35, 5),
    traceCircle(88, 35, 5),
    traceCircle(29, 62, 3.4),
    traceCircle(71, 62, 3.4),
  ),
]);

export const CELEBRATION_STICKERS = [star, gift, bauble, partyHat, cake, balloons, crown];

import { expect, test } from 'vitest';
import { normalizeAnswer } from '../../src/features/gate/normalize-answer';

test.each([
  ['Paris', ' paris. '],
  ["Joe's", 'joe’s'],
  ["Joe's", 'joe´s'],
  ['Café', 'cafe'],
  ['Straße', 'STRASSE'],
  ['İzmir', 'izmir'],
  ['New  York', 'new york'],
  ['❤️', '❤'],
  ['Αθήνα', 'ΑΘΗΝΑ'],
  ['Москва', 'москва!'],
  ['２０１９', '2019'],
])('%s matches %s', (storedAnswer, typedAnswer) => {
  expect(normalizeAnswer(typedAnswer)).toBe(normalizeAnswer(storedAnswer));
});

test.each([
  ['Paris', 'Rome'],
  ['🎄', '🎁'],
  ['#️⃣', '*️⃣'],
  ['東京', '京都'],
  ['かき', 'かぎ'],
  ['कल', 'काल'],
  ['?', '!'],
])('%s does not match %s', (storedAnswer, typedAnswer) => {
  expect(normalizeAnswer(typedAnswer)).not.toBe(normalizeAnswer(storedAnswer));
});

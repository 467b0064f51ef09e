const APOSTROPHE_PATTERN = /[`´ʼ]/gu;
// Marks in other scripts distinguish letters, as in か and が, so they stay.
const ACCENT_PATTERN = /(?<=[\p{Script=Latin}\p{Script=Greek}])\p{Mark}+/gu;
// `#` and `*` before U+20E3 are keycap emoji, not punctuation.
const PUNCTUATION_PATTERN = /\p{Punctuation}(?!\u20E3)/gu;
const INVISIBLE_PATTERN = /[\s\p{Variation_Selector}]/gu;

/** Removes differences of case, accent, spacing and punctuation. */
export function normalizeAnswer(answer: string): string {
  const foldedAnswer = answer
    .replace(APOSTROPHE_PATTERN, "'")
    .normalize('NFKD')
    // The round trip through upper case folds ẞ and ß to ss, and ı to i.
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(INVISIBLE_PATTERN, '');
  // An answer of punctuation alone must not match every other such answer.
  return foldedAnswer.replace(PUNCTUATION_PATTERN, '') || foldedAnswer;
}

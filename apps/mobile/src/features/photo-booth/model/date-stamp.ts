import { formatPlainDate } from '@advent/domain/plain-date';

// The stamp imitates the seven-segment display of a film camera, so it needs no font.

const CHARACTER_WIDTH = 26;
const SPACE_WIDTH = 16;

/** Start point and relative line of the segments `a` to `g`, and of the apostrophe `h`. */
const SEGMENTS = {
  a: { x: 3, y: 0, line: 'h9' },
  b: { x: 15, y: 3, line: 'v9' },
  c: { x: 15, y: 18, line: 'v9' },
  d: { x: 3, y: 30, line: 'h9' },
  e: { x: 0, y: 18, line: 'v9' },
  f: { x: 0, y: 3, line: 'v9' },
  g: { x: 3, y: 15, line: 'h9' },
  h: { x: 15, y: 0, line: 'v7' },
};

const CHARACTER_SEGMENTS: Record<string, string> = {
  0: 'abcdef',
  1: 'bc',
  2: 'abdeg',
  3: 'abcdg',
  4: 'bcfg',
  5: 'acdfg',
  6: 'acdefg',
  7: 'abc',
  8: 'abcdefg',
  9: 'abcdfg',
  "'": 'h',
};

/** Returns SVG path data for `date` as `'26 12 4`, to the left of and below the origin. */
export function traceDateStamp(date: string): string {
  let path = '';
  let left = 0;
  for (const character of Array.from(formatPlainDate(date, "[']YY M D")).reverse()) {
    left -= character === ' ' ? SPACE_WIDTH : CHARACTER_WIDTH;
    for (const [name, { x, y, line }] of Object.entries(SEGMENTS)) {
      if (CHARACTER_SEGMENTS[character]?.includes(name)) path += `M${left + x} ${y}${line}`;
    }
  }
  return path;
}

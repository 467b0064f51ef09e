import { expect, test } from 'vitest';
import { doorContentSchema } from './door';

const INVITE = {
  type: 'invite',
  placeName: 'The ice rink',
  eventDateTime: '2026-12-12T18:30',
  eventTimeZone: 'Europe/London',
};

function getInvalidFields(door) {
  return [...new Set(doorContentSchema.safeParse(door).error?.issues.map((issue) => issue.path.join('.')))];
}

test.each([
  ['  example.com/track?id=1 ', 'https://example.com/track?id=1'],
  ['http://example.com/a', 'https://example.com/a'],
  ['HTTPS://example.com/A', 'https://example.com/A'],
  ['example.com:8443/a', 'https://example.com:8443/a'],
])('normalizes the song link %j', (songUrl, expected) => {
  expect(doorContentSchema.parse({ type: 'song', title: 'Waltz', songUrl }).songUrl).toBe(expected);
});

test.each([
  'javascript:alert(1)',
  'data:text/html,hello',
  'ftp://example.com',
  'not a link',
  'https://a.com@b.com',
])('rejects the song link %j', (songUrl) => {
  expect(getInvalidFields({ type: 'song', title: 'Waltz', songUrl })).toEqual(['songUrl']);
});

test('counts an emoji as one character', () => {
  expect(getInvalidFields({ type: 'question', text: '🎄'.repeat(1000) })).toEqual([]);
});

test.each([
  ['1,001 characters', { type: 'question', text: 'a'.repeat(1001) }, 'text'],
  ['text of only spaces', { type: 'question', text: '   ' }, 'text'],
  ['NUL', { type: 'question', text: 'a\0b' }, 'text'],
  ['a lone surrogate', { type: 'question', text: 'a\ud83c' }, 'text'],
  ['a photo door without a photo', { type: 'photo', text: 'Hello', mediaIds: [] }, 'mediaIds'],
  ['a scratch card that hides nothing', { type: 'scratch' }, 'text'],
  ['an invite on 31 February', { ...INVITE, eventDateTime: '2027-02-31T18:30' }, 'eventDateTime'],
  ['an invite in an unknown zone', { ...INVITE, eventTimeZone: 'Mars/Olympus' }, 'eventTimeZone'],
  ['a latitude without a longitude', { ...INVITE, lat: 51.5 }, 'lng'],
])('rejects %s', (_description, door, expectedField) => {
  expect(getInvalidFields(door)).toEqual([expectedField]);
});

test('accepts an invite without coordinates', () => {
  expect(getInvalidFields(INVITE)).toEqual([]);
});

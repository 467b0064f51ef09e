import type { CalendarSettings } from '@advent/domain/schemas/calendar';
import { convertDraft } from '../../src/features/door-editor/type-change';
import { createDoorDraft } from '../../src/store/door-draft';

const settings = { length: 24, mode: 'end', anchorDate: '2026-12-24', timeZone: 'UTC' } as CalendarSettings;
const door = { calendarId: 'calendar', doorIndex: 3, settings };
const stroke = { color: '#000', width: 2, points: [[0, 0]] };

test('a photo moves to another type that holds photos', () => {
  const { draft, lostContent } = convertDraft(
    door,
    createDoorDraft({ type: 'photo', mediaIds: ['photo'] }),
    'clue',
  );

  expect(draft).toMatchObject({ type: 'clue', mediaIds: ['photo'] });
  expect(lostContent).toEqual([]);
});

test('the door style moves to every type', () => {
  const previous = createDoorDraft({ type: 'question', doorStyle: { color: 'pine' } });

  expect(convertDraft(door, previous, 'invite').draft.doorStyle).toEqual({ color: 'pine' });
});

test('a recording does not become the media of a photo door', () => {
  const { draft } = convertDraft(door, createDoorDraft({ type: 'voice', mediaIds: ['audio'] }), 'photo');

  expect(draft).toMatchObject({ mediaIds: [] });
});

test.each([
  [{ type: 'voice', mediaIds: ['audio'] }, ['the recording']],
  [{ type: 'photo', mediaIds: ['photo'], text: 'Hello' }, ['the photo']],
  [{ type: 'handwriting', strokes: [stroke] }, ['the drawing']],
  [{ type: 'song', title: 'A', artist: 'B', songUrl: 'c.com' }, ['the title', 'the artist', 'the link']],
  [{ type: 'invite', placeName: 'The rink' }, ['the place', 'the date']],
  [{ type: 'coupon', title: '  ' }, []],
] as [Parameters<typeof createDoorDraft>[0], string[]][])(
  '%j loses %j as a question',
  (fields, expectedContent) => {
    expect(convertDraft(door, createDoorDraft(fields), 'question').lostContent).toEqual(expectedContent);
  },
);

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, countDaysBetween, getDateInZone } from './plain-date';
import {
  applyStartToday,
  canStartLate,
  computeDoorDates,
  countFirstDayDoors,
  getDefaultAnchor,
  getDefaultScene,
  getPresetDate,
  hasPastDates,
} from './schedule';

const PROPERTY_OPTIONS = { seed: 20261201, numRuns: 300 };
const NEW_YEARS_EVE = { length: 24, mode: 'end', anchorDate: '2026-12-31' } as const;

const dateArbitrary = fc.integer({ min: 0, max: 3000 }).map((dayCount) => addDays('2026-01-01', dayCount));
const scheduleArbitrary = fc.record({
  length: fc.constantFrom(24, 30),
  mode: fc.constantFrom('start', 'end'),
  anchorDate: dateArbitrary,
});

describe('computeDoorDates', () => {
  test('starts on 1 December when 24 doors end on Christmas Eve', () => {
    const dates = computeDoorDates({ length: 24, mode: 'end', anchorDate: '2026-12-24' });

    expect([dates[0], dates[23]]).toEqual(['2026-12-01', '2026-12-24']);
  });

  test('includes a leap day', () => {
    const dates = computeDoorDates({ length: 30, mode: 'start', anchorDate: '2028-02-28' });

    expect(dates.slice(0, 3)).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  });

  test('gives consecutive dates without a late start', () => {
    fc.assert(
      fc.property(scheduleArbitrary, (schedule) => {
        const dates = computeDoorDates(schedule);
        const offsets = dates.map((date) => countDaysBetween(dates[0], date));

        expect(offsets).toEqual([...Array(schedule.length).keys()]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('late start', () => {
  test('dates doors 1 to 13 on 20 December and the rest one a day', () => {
    const dates = computeDoorDates(applyStartToday(NEW_YEARS_EVE, '2026-12-20'));

    expect([dates[0], dates[12], dates[13], dates[23]]).toEqual([
      '2026-12-20',
      '2026-12-20',
      '2026-12-21',
      '2026-12-31',
    ]);
  });

  test('counts the doors that unlock on the first day', () => {
    expect(countFirstDayDoors({ ...NEW_YEARS_EVE, lateStartDate: '2026-12-20' })).toBe(13);
  });

  test.each([
    ['2026-12-08', false],
    ['2026-12-09', true],
    ['2026-12-31', true],
    ['2027-01-01', false],
  ])('availability on %s is %s', (today, expected) => {
    expect(canStartLate(NEW_YEARS_EVE, today)).toBe(expected);
  });

  test('starting today leaves no date in the past', () => {
    fc.assert(
      fc.property(scheduleArbitrary, fc.integer({ min: -40, max: 40 }), (schedule, dayOffset) => {
        const today = addDays(schedule.anchorDate, dayOffset);

        expect(hasPastDates(applyStartToday(schedule, today), today)).toBe(false);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('preserves any end date that has not passed', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: 0, max: 22 }), (anchorDate, daysLeft) => {
        const schedule = applyStartToday(
          { length: 24, mode: 'end', anchorDate },
          addDays(anchorDate, -daysLeft),
        );

        expect(computeDoorDates(schedule).at(-1)).toBe(anchorDate);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test.each([
  ['2026-12-24', '2026-12-24'],
  ['2026-12-25', '2027-12-24'],
])('the Christmas Eve preset on %s is %s', (today, expected) => {
  expect(getPresetDate('christmasEve', today)).toBe(expected);
});

test.each([
  ['2026-09-30', { mode: 'start', anchorDate: '2026-10-01' }],
  ['2026-10-01', { mode: 'end', anchorDate: '2026-12-24' }],
  ['2026-12-24', { mode: 'end', anchorDate: '2026-12-24' }],
  ['2026-12-25', { mode: 'start', anchorDate: '2026-12-26' }],
])('the default anchor on %s is %o', (today, expected) => {
  expect(getDefaultAnchor(today)).toEqual(expected);
});

test.each([
  ['2026-12-24', 'winter'],
  ['2027-04-10', 'celebration'],
  ['2027-06-21', 'summer'],
])('the default scene for a last door on %s is %s', (anchorDate, expected) => {
  expect(getDefaultScene({ length: 24, mode: 'end', anchorDate })).toBe(expected);
});

test.each([
  ['Pacific/Auckland', '2026-12-02'],
  ['America/Los_Angeles', '2026-12-01'],
])('the date in %s at noon UTC on 1 December is %s', (timeZone, expected) => {
  expect(getDateInZone(new Date('2026-12-01T12:00:00Z'), timeZone)).toBe(expected);
});

import { Temporal } from '@js-temporal/polyfill';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { computeUnlockInstants, resolveLocalDateTime } from './unlock-instants';

const TIME_ZONES = Intl.supportedValuesOf('timeZone');

function resolveWithTemporal(localDateTime, timeZone) {
  return Temporal.PlainDateTime.from(localDateTime).toZonedDateTime(timeZone).epochMilliseconds;
}

test('moves a time in a DST gap forward', () => {
  expect(resolveLocalDateTime('2027-03-28T02:30', 'Europe/Berlin')).toBe(Date.parse('2027-03-28T01:30Z'));
});

test('uses the first instant of a DST overlap', () => {
  expect(resolveLocalDateTime('2027-10-31T02:30', 'Europe/Berlin')).toBe(Date.parse('2027-10-31T00:30Z'));
});

test('caches no second formatter for another spelling of a zone', () => {
  resolveLocalDateTime('2027-01-01T00:00', 'Europe/Berlin');
  const formatterSpy = vi.spyOn(Intl, 'DateTimeFormat');
  onTestFinished(() => formatterSpy.mockRestore());

  resolveLocalDateTime('2027-01-01T00:00', 'eUROPE/bERLIN');

  expect(formatterSpy).not.toHaveBeenCalled();
});

test('preserves the local unlock time across a DST change', () => {
  const instants = computeUnlockInstants({
    length: 24,
    mode: 'start',
    anchorDate: '2027-03-13',
    unlockTime: '08:00',
    timeZone: 'America/New_York',
  });

  expect(instants.slice(0, 2)).toEqual([Date.parse('2027-03-13T13:00Z'), Date.parse('2027-03-14T12:00Z')]);
});

test('matches Temporal at random times in random zones', () => {
  const dateArbitrary = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2032-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dateArbitrary, fc.constantFrom(...TIME_ZONES), (date, timeZone) => {
      const localDateTime = date.toISOString().slice(0, 16);

      expect(resolveLocalDateTime(localDateTime, timeZone)).toBe(
        resolveWithTemporal(localDateTime, timeZone),
      );
    }),
    { seed: 20261201, numRuns: 500 },
  );
});

test.each([
  'Europe/London',
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'America/Havana',
  'Africa/Cairo',
  'Australia/Lord_Howe',
  'Pacific/Chatham',
])('matches Temporal around both DST transitions of %s', (timeZone) => {
  const first = Temporal.ZonedDateTime.from(`2027-01-01T00:00[${timeZone}]`).getTimeZoneTransition('next');
  const localDateTimes = [first, first.getTimeZoneTransition('next')].flatMap((transition) =>
    [-90, -60, -30, -1, 0, 30, 60, 90].map((minutes) =>
      transition.toPlainDateTime().add({ minutes }).toString({ smallestUnit: 'minute' }),
    ),
  );

  const instants = localDateTimes.map((localDateTime) => resolveLocalDateTime(localDateTime, timeZone));

  expect(instants).toEqual(
    localDateTimes.map((localDateTime) => resolveWithTemporal(localDateTime, timeZone)),
  );
});

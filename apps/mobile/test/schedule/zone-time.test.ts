import { formatUnlockTimeInZone } from '../../src/features/schedule/zone-time';

test.each([
  ['2026-12-01', '00:00', 'Asia/Tokyo', 'Europe/London', '15:00 the day before'],
  ['2026-12-01', '20:00', 'America/New_York', 'Europe/London', '01:00 the day after'],
  ['2026-12-01', '00:00', 'Europe/London', 'Asia/Kolkata', '05:30'],
  ['2026-12-01', '01:00', 'Europe/Berlin', 'Europe/London', '00:00'],
  // New York changes to daylight saving time at 02:00 on this date.
  ['2027-03-14', '04:00', 'America/New_York', 'Europe/London', '08:00'],
])(
  'formats %s %s in %s for a viewer in %s as "%s"',
  (anchorDate, unlockTime, timeZone, viewerTimeZone, expectedText) => {
    expect(formatUnlockTimeInZone({ anchorDate, unlockTime, timeZone }, viewerTimeZone)).toBe(expectedText);
  },
);

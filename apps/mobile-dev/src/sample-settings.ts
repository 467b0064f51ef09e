import type { CalendarSettings } from '@advent/domain/schemas/calendar';

/** A blank calendar for 1 to 24 December 2026. */
export const SAMPLE_SETTINGS = {
  title: 'Our December',
  recipientName: 'Sam',
  length: 24,
  template: 'blank',
  style: 'grid',
  mode: 'end',
  anchorDate: '2026-12-24',
  unlockTime: '00:00',
  timeZone: 'Europe/London',
} satisfies Partial<CalendarSettings>;

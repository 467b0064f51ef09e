import type { CalendarLength, Scene } from './options';
import { addDays } from './plain-date';

export interface Schedule {
  length: CalendarLength;
  mode: 'start' | 'end';
  anchorDate: string;
  unlockTime: string;
  timeZone: string;
  lateStartDate?: string | null;
}

export type ScheduleDates = Pick<Schedule, 'length' | 'mode' | 'anchorDate' | 'lateStartDate'>;

const PRESET_MONTH_DAYS = { christmasEve: '12-24', newYearsEve: '12-31' } as const;
export type SchedulePreset = keyof typeof PRESET_MONTH_DAYS;

export function computeDoorDate(schedule: ScheduleDates, doorIndex: number): string {
  const anchorIndex = schedule.mode === 'start' ? 1 : schedule.length;
  const nominalDate = addDays(schedule.anchorDate, doorIndex - anchorIndex);
  const { lateStartDate } = schedule;
  return lateStartDate && lateStartDate > nominalDate ? lateStartDate : nominalDate;
}

/** Returns one plain date per door, door 1 first. */
export function computeDoorDates(schedule: ScheduleDates): string[] {
  return Array.from({ length: schedule.length }, (_, offset) => computeDoorDate(schedule, offset + 1));
}

/** Returns how many doors unlock together on the first day: more than 1 after a late start. */
export function countFirstDayDoors(schedule: ScheduleDates): number {
  const dates = computeDoorDates(schedule);
  return dates.filter((date) => date === dates[0]).length;
}

export function hasPastDates(schedule: ScheduleDates, today: string): boolean {
  return computeDoorDate(schedule, 1) < today;
}

/** A late start preserves the end date, so that date must not have passed. */
export function canStartLate(schedule: ScheduleDates, today: string): boolean {
  return schedule.mode === 'end' && schedule.anchorDate >= today && hasPastDates(schedule, today);
}

/** Moves door 1 to `today`, preserving the end date when a late start is possible. */
export function applyStartToday<T extends ScheduleDates>(schedule: T, today: string): T {
  if (canStartLate(schedule, today)) return { ...schedule, lateStartDate: today };
  return { ...schedule, mode: 'start', anchorDate: today, lateStartDate: null };
}

/** Returns the next occurrence of `preset`, `today` included. */
export function getPresetDate(preset: SchedulePreset, today: string): string {
  const year = Number(today.slice(0, 4));
  const dateThisYear = `${year}-${PRESET_MONTH_DAYS[preset]}`;
  return dateThisYear >= today ? dateThisYear : `${year + 1}-${PRESET_MONTH_DAYS[preset]}`;
}

export function getDefaultAnchor(today: string): Pick<Schedule, 'mode' | 'anchorDate'> {
  const monthDay = today.slice(5);
  if (monthDay >= '10-01' && monthDay <= PRESET_MONTH_DAYS.christmasEve) {
    return { mode: 'end', anchorDate: getPresetDate('christmasEve', today) };
  }
  return { mode: 'start', anchorDate: addDays(today, 1) };
}

/** Chooses by the last door's date. Celebration is the default outside both seasons. */
export function getDefaultScene(schedule: ScheduleDates): Scene {
  const monthDay = computeDoorDate(schedule, schedule.length).slice(5);
  if (monthDay >= '12-01' || monthDay <= '01-31') return 'winter';
  if (monthDay >= '06-01' && monthDay <= '08-31') return 'summer';
  return 'celebration';
}

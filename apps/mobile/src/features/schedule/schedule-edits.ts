import { addDays } from '@advent/domain/plain-date';
import { computeDoorDate, getDefaultScene, getPresetDate, type Schedule } from '@advent/domain/schedule';
import type { CalendarSettings } from '@advent/domain/schemas/calendar';
import type { CalendarSummary } from '../../store/selectors';

export function listPresets(mode: Schedule['mode'], today: string): { label: string; date: string }[] {
  if (mode === 'start') {
    return [
      { label: 'Today', date: today },
      { label: 'Tomorrow', date: addDays(today, 1) },
    ];
  }
  return [
    { label: 'Christmas Eve', date: getPresetDate('christmasEve', today) },
    { label: 'New Year’s Eve', date: getPresetDate('newYearsEve', today) },
  ];
}

export function changeAnchorDate(schedule: Schedule, anchorDate: string): Schedule {
  return { ...schedule, anchorDate, lateStartDate: null };
}

/** Anchors on the current first or last door, so that switching `mode` does not move the doors. */
export function changeMode(schedule: Schedule, mode: Schedule['mode'], today: string): Schedule {
  const doorDate = computeDoorDate(schedule, mode === 'start' ? 1 : schedule.length);
  return changeAnchorDate({ ...schedule, mode }, doorDate < today ? today : doorDate);
}

/** A draft that still has the default scene of its old dates gets the default scene of the new ones. */
export function buildSettingsChange(
  { settings, status }: CalendarSummary,
  schedule: Schedule,
): Partial<CalendarSettings> {
  const { mode, anchorDate, unlockTime, timeZone, lateStartDate = null } = schedule;
  const hasDefaultScene = status === 'draft' && settings.scene === getDefaultScene(settings);
  const scene = hasDefaultScene ? getDefaultScene(schedule) : settings.scene;
  return { mode, anchorDate, unlockTime, timeZone, lateStartDate, scene };
}

import type { CalendarLength } from '@advent/domain/options';
import { applyStartToday, hasPastDates } from '@advent/domain/schedule';
import { useServices } from '../../services/use-services';
import { useActions, useDoorSummaries, useToday } from '../../store/hooks';
import type { CalendarSummary } from '../../store/selectors';

/** Returns a function that changes the length. A filled last door stays last, as it is the finale. */
export function useLengthChange(calendar: CalendarSummary): (length: CalendarLength) => Promise<void> {
  const { id, settings } = calendar;
  const { dialogs } = useServices();
  const { updateSettings, swapDoors } = useActions();
  const doors = useDoorSummaries(id);
  const today = useToday(settings.timeZone);
  const shouldMoveLastDoor = doors.at(-1)?.status === 'filled';

  async function shortenCalendar(length: CalendarLength): Promise<void> {
    const removedDoors = shouldMoveLastDoor ? doors.slice(length - 1, -1) : doors.slice(length);
    const contentCount = removedDoors.filter(
      ({ status }) => status === 'filled' || status === 'incomplete',
    ).length;
    const isConfirmed =
      contentCount === 0 ||
      (await dialogs.confirm({
        title: `Set aside ${contentCount} ${contentCount === 1 ? 'door' : 'doors'}?`,
        message: `Not everything fits in ${length} doors. What you set aside comes back if you switch to ${settings.length} again on this phone.`,
        confirmLabel: `Use ${length} doors`,
      }));
    if (!isConfirmed) return;
    if (shouldMoveLastDoor) swapDoors(id, length, settings.length);
    updateSettings(id, { length });
  }

  async function lengthenCalendar(length: CalendarLength): Promise<void> {
    const lengthened = { ...settings, length };
    const startsNow = calendar.status !== 'draft' && hasPastDates(lengthened, today);
    const isConfirmed =
      !startsNow ||
      (await dialogs.confirm({
        title: 'Start today?',
        message: `To fit ${length} doors before the end date, the first ones unlock today. After that the dates can’t change.`,
        confirmLabel: 'Start today',
      }));
    if (!isConfirmed) return;
    updateSettings(id, startsNow ? applyStartToday(lengthened, today) : { length });
    if (shouldMoveLastDoor) swapDoors(id, settings.length, length);
  }

  return (length) => (length < settings.length ? shortenCalendar(length) : lengthenCalendar(length));
}

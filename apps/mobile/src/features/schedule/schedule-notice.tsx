import { computeDoorDate, countFirstDayDoors, type Schedule } from '@advent/domain/schedule';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { Banner } from '../../components/banner';
import { useServices } from '../../services/use-services';
import { estimateUnlockInstant } from './zone-time';

interface ScheduleNoticeProps {
  /** The schedule as it would be saved. */
  schedule: Schedule;
  /** True when the chosen dates have passed and `schedule` starts today instead. */
  isMovedToToday: boolean;
  isSent: boolean;
}

export function ScheduleNotice({
  schedule,
  isMovedToToday,
  isSent,
}: ScheduleNoticeProps): ReactElement | null {
  const { clock } = useServices();
  const firstDayDoorCount = countFirstDayDoors(schedule);
  const firstUnlockMs = estimateUnlockInstant({ ...schedule, anchorDate: computeDoorDate(schedule, 1) });
  const isFirstDoorDue = firstUnlockMs <= clock.now();
  const lockWarning = isSent && isFirstDoorDue ? ' After that the dates can’t change.' : '';

  if (firstDayDoorCount > 1) {
    const remainder = firstDayDoorCount < schedule.length ? ', then one a day' : '';
    return (
      <Banner
        icon={Sparkles}
        title="Starting late is fine."
        message={`Doors 1–${firstDayDoorCount} unlock together today${remainder}.${lockWarning}`}
      />
    );
  }
  if (isMovedToToday) {
    return (
      <Banner
        icon={CalendarClock}
        title="The start date has passed."
        message={`Start today, or pick a new date.${lockWarning}`}
      />
    );
  }
  if (isFirstDoorDue) {
    return (
      <Banner
        icon={Sparkles}
        message={`Door 1 unlocks as soon as you ${isSent ? 'save' : 'send the calendar'}.${lockWarning}`}
      />
    );
  }
  return null;
}

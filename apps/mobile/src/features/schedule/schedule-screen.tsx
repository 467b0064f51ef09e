import { applyStartToday, hasPastDates, type Schedule } from '@advent/domain/schedule';
import { timeZoneSchema } from '@advent/domain/schemas/fields';
import { router, useLocalSearchParams } from 'expo-router';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { getErrorCodeText } from '../../api/error-text';

import { Button } from '../../components/button';
import { createCalendarRoute, type CalendarProps } from '../../components/calendar-route';
import { List, ListRow } from '../../components/list';
import { MessageState } from '../../components/message-state';
import { navigateBack } from '../../components/navigate-back';
import { useActions, useToday } from '../../store/hooks';
import { buildSettingsChange } from './schedule-edits';
import { ScheduleFields } from './schedule-fields';
import { ScheduleNotice } from './schedule-notice';
import { ScheduleSummary } from './schedule-summary';
import { Sheet } from './sheet';
import { useIsScheduleLocked } from './use-is-schedule-locked';
import { getZoneCity } from './zone-search';

function LockedSchedule({ calendar: { settings } }: CalendarProps): ReactElement {
  const today = useToday(settings.timeZone);
  return (
    <Sheet title="Schedule" footer={<Button label="Done" onPress={navigateBack} />}>
      <MessageState
        icon={LockKeyhole}
        title="The countdown has begun"
        message={`${getErrorCodeText('SCHEDULE_LOCKED')} You can still edit every unopened door.`}
      />
      <ScheduleSummary schedule={settings} today={today} />
      <List>
        <ListRow label="Doors unlock at" value={settings.unlockTime} />
        <ListRow label="Time zone" value={getZoneCity(settings.timeZone)} />
      </List>
    </Sheet>
  );
}

/** Saves only on request: an intermediate value could unlock the doors of a sent calendar. */
function EditableSchedule({ calendar }: CalendarProps): ReactElement {
  const { updateSettings } = useActions();
  const [editedSchedule, setEditedSchedule] = useState<Schedule>(calendar.settings);
  // The zone picker returns its choice as a route parameter.
  const pickedTimeZone = timeZoneSchema.safeParse(useLocalSearchParams().timeZone).data;
  const chosenSchedule = { ...editedSchedule, timeZone: pickedTimeZone ?? editedSchedule.timeZone };
  const today = useToday(chosenSchedule.timeZone);
  const isMovedToToday = hasPastDates(chosenSchedule, today);
  const schedule = isMovedToToday ? applyStartToday(chosenSchedule, today) : chosenSchedule;

  function openZonePicker(): void {
    const { anchorDate, unlockTime, timeZone } = schedule;
    router.navigate({
      pathname: `/calendars/${calendar.id}/time-zone`,
      params: { anchorDate, unlockTime, timeZone },
    });
  }

  function saveSchedule(): void {
    updateSettings(calendar.id, buildSettingsChange(calendar, schedule));
    navigateBack();
  }

  return (
    <Sheet
      title="Schedule"
      footer={<Button label={isMovedToToday ? 'Start today' : 'Save'} onPress={saveSchedule} />}
    >
      <ScheduleFields
        schedule={chosenSchedule}
        today={today}
        onChange={setEditedSchedule}
        onTimeZonePress={openZonePicker}
      />
      <ScheduleSummary schedule={schedule} today={today} />
      <ScheduleNotice
        schedule={schedule}
        isMovedToToday={isMovedToToday}
        isSent={calendar.status !== 'draft'}
      />
    </Sheet>
  );
}

function CalendarSchedule({ calendar }: CalendarProps): ReactElement {
  const isLocked = useIsScheduleLocked(calendar);
  return isLocked ? <LockedSchedule calendar={calendar} /> : <EditableSchedule calendar={calendar} />;
}

export const ScheduleScreen = createCalendarRoute(CalendarSchedule);

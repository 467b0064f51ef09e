import type { Schedule } from '@advent/domain/schedule';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../components/chip';
import { List, ListRow } from '../../components/list';
import { Segmented } from '../../components/segmented';
import { useServices } from '../../services/use-services';
import { changeAnchorDate, changeMode, listPresets } from './schedule-edits';
import { getZoneCity } from './zone-search';
import { formatUnlockTimeInZone } from './zone-time';

const MODE_OPTIONS = [
  { value: 'start', label: 'Start on' },
  { value: 'end', label: 'End on' },
] as const;

interface ScheduleFieldsProps {
  schedule: Schedule;
  today: string;
  onChange: (schedule: Schedule) => void;
  onTimeZonePress: () => void;
}

export function ScheduleFields({
  schedule,
  today,
  onChange,
  onTimeZonePress,
}: ScheduleFieldsProps): ReactElement {
  const { DateTimePicker, clock } = useServices();
  const dateLabel = schedule.mode === 'start' ? 'Start date' : 'End date';
  const deviceTime = formatUnlockTimeInZone(schedule, clock.getTimeZone());

  function selectDate(anchorDate: string): void {
    onChange(changeAnchorDate(schedule, anchorDate));
  }

  return (
    <>
      <Segmented
        accessibilityLabel="Fix the start or the end"
        options={MODE_OPTIONS}
        value={schedule.mode}
        onChange={(mode) => {
          onChange(changeMode(schedule, mode, today));
        }}
      />
      <ChipRow>
        {listPresets(schedule.mode, today).map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            isSelected={date === schedule.anchorDate}
            onPress={() => {
              selectDate(date);
            }}
          />
        ))}
      </ChipRow>
      <List>
        <ListRow
          label={dateLabel}
          trailing={
            <DateTimePicker
              mode="date"
              accessibilityLabel={dateLabel}
              value={schedule.anchorDate}
              minimumDate={today}
              onChange={selectDate}
            />
          }
        />
        <ListRow
          label="Doors unlock at"
          detail={deviceTime === schedule.unlockTime ? undefined : `${deviceTime} for you`}
          trailing={
            <DateTimePicker
              mode="time"
              accessibilityLabel="Doors unlock at"
              value={schedule.unlockTime}
              onChange={(unlockTime) => {
                onChange({ ...schedule, unlockTime });
              }}
            />
          }
        />
        <ListRow label="Time zone" value={getZoneCity(schedule.timeZone)} onPress={onTimeZonePress} />
      </List>
    </>
  );
}

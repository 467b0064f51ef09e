import { RETENTION_DAYS } from '@advent/domain/limits';
import { computeDoorDate } from '@advent/domain/schedule';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { List, ListRow } from '../../components/list';
import { Text } from '../../components/text';
import type { CalendarSummary } from '../../store/selectors';
import { formatDay } from '../activity/date-text';
import { getZoneCity } from '../schedule/zone-search';

export function SendSummary({ calendar }: { calendar: CalendarSummary }): ReactElement {
  const { id, settings, secret, filledDoorCount } = calendar;

  function openSchedule(): void {
    router.navigate(`/calendars/${id}/schedule`);
  }

  return (
    <>
      <List>
        <ListRow label="Doors filled" value={`${filledDoorCount} of ${settings.length}`} />
        <ListRow label="First door" value={formatDay(computeDoorDate(settings, 1))} onPress={openSchedule} />
        <ListRow
          label="Last door"
          value={formatDay(computeDoorDate(settings, settings.length))}
          onPress={openSchedule}
        />
        <ListRow
          label="Unlocks at"
          value={`${settings.unlockTime}, ${getZoneCity(settings.timeZone)}`}
          onPress={openSchedule}
        />
        <ListRow
          label="Secret question"
          value={secret ? 'On' : 'Off'}
          onPress={() => router.navigate(`/calendars/${id}/secret`)}
        />
      </List>
      <Text variant="caption" color="textMuted" isCentered>
        You get a private link to share. The calendar is deleted {RETENTION_DAYS} days after its last door,
        unless you keep it.
      </Text>
    </>
  );
}

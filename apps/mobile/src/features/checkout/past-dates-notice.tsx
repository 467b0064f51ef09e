import { applyStartToday, computeDoorDate, countFirstDayDoors } from '@advent/domain/schedule';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { useActions } from '../../store/hooks';
import type { CalendarSummary } from '../../store/selectors';
import { formatDay } from '../activity/date-text';

export function PastDatesNotice({
  calendar,
  today,
}: {
  calendar: CalendarSummary;
  today: string;
}): ReactElement {
  const { updateSettings } = useActions();
  const settings = applyStartToday(calendar.settings, today);
  const firstDayDoorCount = countFirstDayDoors(settings);
  const firstDayText =
    firstDayDoorCount > 1 ? `doors 1–${firstDayDoorCount} unlock together` : 'door 1 unlocks first';
  const lastDay = formatDay(computeDoorDate(settings, settings.length));

  return (
    <Card isPadded>
      <Text role="heading" variant="heading">
        The first day has passed
      </Text>
      <Text color="textMuted">
        Start today and {firstDayText}, then one a day until {lastDay}.
      </Text>
      <View style={styles.buttons}>
        <Button
          label="Start today"
          isCompact
          style={styles.button}
          onPress={() => updateSettings(calendar.id, settings)}
        />
        <Button
          label="Pick new dates"
          variant="secondary"
          isCompact
          style={styles.button}
          onPress={() => router.navigate(`/calendars/${calendar.id}/schedule`)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});

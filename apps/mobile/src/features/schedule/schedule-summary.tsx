import { countDaysBetween, formatPlainDate } from '@advent/domain/plain-date';
import { computeDoorDate, type Schedule } from '@advent/domain/schedule';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { Text } from '../../components/text';
import { useTheme } from '../../theme/use-theme';

const MAX_DAYS_WITHOUT_YEAR = 180;

function describeDay(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Tomorrow';
  return formatPlainDate(date, Math.abs(dayCount) > MAX_DAYS_WITHOUT_YEAR ? 'ddd · YYYY' : 'dddd');
}

function DateTile({ label, date, today }: { label: string; date: string; today: string }): ReactElement {
  return (
    <View
      accessible
      role="summary"
      aria-label={`${label}, ${formatPlainDate(date, 'dddd D MMMM')}`}
      aria-live="polite"
      style={styles.tile}
    >
      <Text variant="eyebrow" color="textMuted" isCentered>
        {label}
      </Text>
      <Text variant="hero" isCentered style={styles.date}>
        {formatPlainDate(date, 'D MMM')}
      </Text>
      <Text variant="caption" color="textMuted" isCentered>
        {describeDay(date, today)}
      </Text>
    </View>
  );
}

export function ScheduleSummary({ schedule, today }: { schedule: Schedule; today: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <DateTile label="First door" date={computeDoorDate(schedule, 1)} today={today} />
      <ArrowRight size={20} color={colors.primary} />
      <DateTile label="Last door" date={computeDoorDate(schedule, schedule.length)} today={today} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 8, paddingVertical: 16 },
  tile: { flex: 1 },
  date: { fontSize: 32 },
});

import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { DoorProgress } from '../../components/door-progress';
import { Text } from '../../components/text';
import { formatDuration } from './date-text';

const SHORTCUTS = [
  { label: 'Edit doors', icon: Pencil, path: '' },
  { label: 'Share link', icon: Share, path: '/send' },
  { label: 'View', icon: Eye, path: '/preview' },
  { label: 'Album', icon: BookOpen, path: '/preview?view=album' },
];

function describeNextDoor({ doors }: CreatorCalendar, now: number): string {
  const nextDoor = doors.find((door) => Date.parse(door.unlockAt) > now);
  if (!nextDoor) return 'All unlocked';
  return `${nextDoor.index === 1 ? 'Starts' : 'Next'} in ${formatDuration(Date.parse(nextDoor.unlockAt) - now)}`;
}

export function ProgressCard({ calendar, now }: { calendar: CreatorCalendar; now: number }): ReactElement {
  const openedCount = calendar.doors.filter((door) => door.openedAt).length;
  return (
    <Card isPadded>
      <View style={styles.countLine}>
        <Text variant="hero" aria-hidden style={styles.count}>
          {openedCount}
        </Text>
        <Text color="textMuted" aria-hidden style={styles.total}>
          of {calendar.length} opened
        </Text>
        <Text variant="caption" color="textMuted">
          {describeNextDoor(calendar, now)}
        </Text>
      </View>
      <DoorProgress
        doneCount={openedCount}
        totalCount={calendar.length}
        accessibilityLabel={`${openedCount} of ${calendar.length} doors opened`}
      />
      <View style={styles.shortcuts}>
        {SHORTCUTS.map(({ path, ...shortcut }) => (
          <Button
            key={path}
            variant="secondary"
            isCompact
            style={styles.shortcut}
            onPress={() => router.push(`/calendars/${calendar.id}${path}`)}
            {...shortcut}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  countLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  count: { fontSize: 42, lineHeight: 46 },
  total: { flexGrow: 1 },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4 },
  shortcut: { flexGrow: 1, minWidth: '45%' },
});

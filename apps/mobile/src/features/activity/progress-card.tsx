import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { DoorProgress } from '../../components/door-progress';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { createStyles } from '../../theme/create-styles';
import { RADII } from '../../theme/metrics';
import { useTheme } from '../../theme/use-theme';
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
  const styles = useStyles();
  const { colors } = useTheme();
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
        {SHORTCUTS.map(({ label, icon: Icon, path }) => (
          <Touchable
            key={label}
            accessibilityLabel={label}
            style={styles.shortcut}
            onPress={() => router.navigate(`/calendars/${calendar.id}${path}`)}
          >
            <Icon size={20} color={colors.text} />
            <Text variant="bodyStrong" isCentered maxFontSizeMultiplier={1.4} style={styles.shortcutLabel}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  countLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  count: { fontSize: 42, lineHeight: 46 },
  total: { flexGrow: 1 },
  shortcuts: { flexDirection: 'row', gap: 6, marginTop: 4 },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 2,
    paddingTop: 10,
    paddingBottom: 8,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceVariant,
  },
  shortcutLabel: { fontSize: 12.5, lineHeight: 16 },
}));

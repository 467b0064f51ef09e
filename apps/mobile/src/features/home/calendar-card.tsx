import { CARD_PALETTES, MATERIAL_COLORS } from '@advent/design/tokens';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CalendarProps } from '../../components/calendar-route';
import { Card } from '../../components/card';
import { DoorProgress } from '../../components/door-progress';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { useToday } from '../../store/hooks';
import { createStyles } from '../../theme/create-styles';
import { useLastActivity, useUnreadCount } from '../activity/use-activity-summary';
import { CalendarCover } from './calendar-cover';
import { countOpenedDoors, formatTimeLeft, getStatusLabel } from './calendar-status';

export const CalendarCard = memo(function CalendarCard({ calendar }: CalendarProps): ReactElement {
  const styles = useStyles();
  const { title, recipientName, length, timeZone } = calendar.settings;
  const today = useToday(timeZone);
  const unreadCount = useUnreadCount(calendar.id);
  const lastActivity = useLastActivity(calendar.id);

  const isDraft = calendar.status === 'draft';
  const doneCount = isDraft ? calendar.filledDoorCount : countOpenedDoors(calendar);
  const progressText = `${doneCount} of ${length} ${isDraft ? 'filled' : 'opened'}`;
  const detail = lastActivity ?? progressText;
  const statusLabel = getStatusLabel(calendar);
  const timeLeft = formatTimeLeft(calendar, today);
  const unreadLabel = unreadCount > 0 ? `${unreadCount} new` : null;
  const labelParts = [title, `for ${recipientName}`, statusLabel, detail, timeLeft, unreadLabel];

  return (
    <Touchable
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={() => {
        router.navigate(isDraft ? `/calendars/${calendar.id}` : `/calendars/${calendar.id}/activity`);
      }}
    >
      <Card importantForAccessibility="no-hide-descendants">
        <CalendarCover calendar={calendar} />
        <View style={styles.chips}>
          <View style={styles.chip}>
            <Text variant="label" style={styles.statusText}>
              {statusLabel}
            </Text>
          </View>
          {unreadLabel && (
            <View style={[styles.chip, styles.unreadChip]}>
              <Text variant="label" color="onPrimary">
                {unreadLabel}
              </Text>
            </View>
          )}
        </View>
        <View style={styles.body}>
          <Text variant="heading" numberOfLines={2}>
            {title}
          </Text>
          <View style={styles.details}>
            <Text variant="caption" color="textMuted" style={styles.detail}>
              For {recipientName} · {detail}
            </Text>
            <Text variant="label">{timeLeft}</Text>
          </View>
          <DoorProgress doneCount={doneCount} totalCount={length} accessibilityLabel={progressText} />
        </View>
      </Card>
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  chips: {
    position: 'absolute',
    top: 12,
    left: 12,
    right: 12,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  chip: {
    paddingHorizontal: 13,
    paddingVertical: 6,
    borderRadius: 24,
    backgroundColor: MATERIAL_COLORS.paper,
  },
  unreadChip: { backgroundColor: colors.primary },
  statusText: { color: CARD_PALETTES.cream.text },
  body: { paddingHorizontal: 18, paddingTop: 12, paddingBottom: 18, gap: 3 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    rowGap: 2,
    marginBottom: 8,
  },
  detail: { flexShrink: 1 },
}));

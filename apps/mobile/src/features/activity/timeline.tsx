import { getDateInZone } from '@advent/domain/plain-date';
import type { Activity } from '@advent/domain/schemas/activity';
import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { List } from '../../components/list';
import { MessageState } from '../../components/message-state';
import { Skeleton } from '../../components/skeleton';
import { Text } from '../../components/text';
import { useServices } from '../../services/use-services';
import { RADII } from '../../theme/metrics';
import { formatDay } from './date-text';
import { getRelativeDayName } from './entry-text';
import { groupEntriesByDay } from './timeline-days';
import { TimelineRow } from './timeline-row';

const COLLAPSED_DAY_COUNT = 2;

function TimelineDays({
  activity,
  recipientName,
}: {
  activity: Activity;
  recipientName: string;
}): ReactElement {
  const timeZone = useServices().clock.getTimeZone();
  const [isExpanded, setIsExpanded] = useState(false);
  const today = getDateInZone(Date.parse(activity.serverNow), timeZone);
  const days = groupEntriesByDay(activity.entries, timeZone);
  const visibleDays = isExpanded ? days : days.slice(0, COLLAPSED_DAY_COUNT);

  return (
    <>
      {visibleDays.map(({ date, entries }) => (
        <View key={date} style={styles.day}>
          <Text role="heading" variant="eyebrow" color="textMuted">
            {getRelativeDayName(date, today) ?? formatDay(date)}
          </Text>
          <List>
            {entries.map((entry) => (
              <TimelineRow
                key={`${entry.kind}/${entry.doorIndex}`}
                entry={entry}
                recipientName={recipientName}
                timeZone={timeZone}
              />
            ))}
          </List>
        </View>
      ))}
      {visibleDays.length < days.length && (
        <Button
          label="Show earlier days"
          variant="plain"
          isCompact
          style={styles.expandButton}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

interface TimelineProps {
  query: UseQueryResult<Activity>;
  recipientName: string;
}

export function Timeline({ query, recipientName }: TimelineProps): ReactElement {
  if (query.data?.entries.length) return <TimelineDays activity={query.data} recipientName={recipientName} />;
  if (query.data) {
    const message = `When ${recipientName} opens a door, reacts or uses a coupon, you’ll see it here.`;
    return <MessageState icon={DoorClosed} title="All quiet so far" message={message} />;
  }
  if (query.isError) {
    const action = { label: 'Try again', onPress: () => void query.refetch() };
    return (
      <MessageState
        icon={CloudOff}
        title="We couldn’t load the activity"
        message="Nothing is lost. Check your connection and try again."
        action={action}
      />
    );
  }
  return (
    <View accessible aria-label="Loading the activity" aria-busy style={styles.day}>
      <Skeleton height={16} width={72} />
      <Skeleton height={200} borderRadius={RADII.card} />
    </View>
  );
}

const styles = StyleSheet.create({ day: { gap: 10, paddingTop: 2 }, expandButton: { marginVertical: -10 } });

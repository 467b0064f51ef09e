import type { ActivityEntry } from '@advent/domain/schemas/activity';
import { countCodePoints } from '@advent/domain/text';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/text';
import { createStyles } from '../../theme/create-styles';
import { useTheme } from '../../theme/use-theme';
import { formatInstantTime } from './date-text';
import { describeEntry } from './entry-text';

const ICONS = { open: DoorOpen, reply: MessageCircleHeart, redeem: Ticket };
const MAX_SCRIPT_REPLY_LENGTH = 160;

interface TimelineRowProps {
  entry: ActivityEntry;
  recipientName: string;
  timeZone: string;
}

export function TimelineRow({ entry, recipientName, timeZone }: TimelineRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const Icon = entry.kind === 'react' ? null : ICONS[entry.kind];
  const reply = entry.kind === 'reply' ? entry.detail : null;
  const isLongReply = countCodePoints(reply ?? '') > MAX_SCRIPT_REPLY_LENGTH;

  return (
    <View accessible style={styles.row}>
      <View style={styles.symbol}>
        {Icon ? (
          <Icon size={20} color={colors.primary} />
        ) : (
          <Text allowFontScaling={false} style={styles.emoji}>
            {entry.detail}
          </Text>
        )}
      </View>
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <Text variant="bodyStrong" style={styles.title}>
            {recipientName} {describeEntry(entry)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatInstantTime(entry.createdAt, timeZone)}
          </Text>
        </View>
        {reply ? (
          <Text
            variant={isLongReply ? 'serif' : 'script'}
            style={isLongReply ? styles.longReply : styles.reply}
          >
            {reply}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 16, paddingVertical: 13 },
  symbol: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
  emoji: { fontSize: 18, lineHeight: 24 },
  content: { flex: 1, gap: 4, paddingTop: 9 },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: 10 },
  title: { flex: 1, fontSize: 15.5 },
  reply: { fontSize: 24, lineHeight: 28 },
  longReply: { fontSize: 16, lineHeight: 23 },
}));

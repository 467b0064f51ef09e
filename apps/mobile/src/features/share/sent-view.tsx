import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef } from 'react';
import { type ScaledSize, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import { useServices } from '../../services/use-services';
import { SCREEN_PADDING } from '../../theme/metrics';
import { formatInstantDay } from '../activity/date-text';
import { RecipientKeepSwitch } from '../activity/recipient-keep-switch';
import { RecoveryOffer } from '../settings/recovery-offer';
import { GIFT_CARD_WIDTH, GiftCard } from './gift-card';
import { GiftCardButton } from './gift-card-button';
import { LinkField } from './link-field';

const CARD_MARGIN = 44;
const CARD_ASPECT_RATIO = 0.75;
const MIN_CARD_WIDTH = 220;
// The height of everything but the card, with and without the recipient switch.
const SURROUNDING_HEIGHTS = { kept: 545, unkept: 455 };

function computeCardWidth({ width, height }: ScaledSize, isKept: boolean): number {
  const availableHeight = height - SURROUNDING_HEIGHTS[isKept ? 'kept' : 'unkept'];
  const fittingWidth = Math.min(
    GIFT_CARD_WIDTH,
    width - 2 * CARD_MARGIN,
    availableHeight * CARD_ASPECT_RATIO,
  );
  return Math.max(MIN_CARD_WIDTH, fittingWidth);
}

function describeFirstDoor({ doors, recipientName, serverNow, timeZone }: CreatorCalendar): string {
  const unlockAt = doors[0]?.unlockAt ?? serverNow;
  if (unlockAt <= serverNow) return `${recipientName} can open it right away.`;
  return `${recipientName}’s first door unlocks on ${formatInstantDay(unlockAt, timeZone)}.`;
}

interface SentViewProps {
  calendar: CreatorCalendar;
  shareToken: string;
  onDone: () => void;
}

export function SentView({ calendar, shareToken, onDone }: SentViewProps): ReactElement {
  const { apiUrl, sharing } = useServices();
  const windowSize = useWindowDimensions();
  const cardRef = useRef<View>(null);
  const url = `${apiUrl}/c/${shareToken}`;
  useAnnouncement('Wrapped and ready');

  function shareLink(): void {
    void sharing.shareText(
      `I made you something, ${calendar.recipientName}. One little surprise a day: ${url}`,
    );
  }

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <View style={styles.header}>
          <View style={styles.offer}>
            <RecoveryOffer isCompact />
          </View>
          <IconButton icon={X} accessibilityLabel="Done" onPress={onDone} />
        </View>
      }
      footer={
        <>
          <LinkField url={url} />
          <Button label="Share the link" icon={Share} onPress={shareLink} />
          <GiftCardButton cardRef={cardRef} />
        </>
      }
    >
      <View style={styles.introduction}>
        <Text
          role="heading"

          variant={windowSize.width < 360 ? 'title' : 'hero'}
          isCentered
        >
          Wrapped and ready
        </Text>
        <Text color="textMuted" isCentered>
          {describeFirstDoor(calendar)}
        </Text>
      </View>
      <Animated.View entering={FadeInDown.duration(500)} style={styles.cardArea}>
        <View style={styles.card}>
          <GiftCard
            ref={cardRef}
            url={url}
            recipientName={calendar.recipientName}
            scene={calendar.scene}
            width={computeCardWidth(windowSize, calendar.keptByCreator)}
          />
        </View>
      </Animated.View>
      <RecipientKeepSwitch calendar={calendar} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: 12, paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
  offer: { flex: 1, alignItems: 'flex-start' },
  content: { paddingTop: 0 },
  introduction: { gap: 6 },
  cardArea: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  card: {
    borderRadius: 24,
    boxShadow: '0 0 0 1px #FFFFFF24, 0 6px 16px #00000040',
    transform: [{ rotate: '-1.5deg' }],
  },
});

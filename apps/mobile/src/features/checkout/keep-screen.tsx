import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import BookOpen from 'lucide-react-native/icons/book-open';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { ConnectionBanner } from '../../components/connection-banner';
import { Header } from '../../components/header';
import { List, ListRow } from '../../components/list';
import { navigateBack } from '../../components/navigate-back';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useAnnouncement } from '../../components/use-announcement';
import { useServices } from '../../services/use-services';
import { formatInstantDay } from '../activity/date-text';
import { RecipientKeepSwitch } from '../activity/recipient-keep-switch';
import { createSentCalendarRoute } from '../activity/sent-calendar-route';
import { RecoveryOffer } from '../settings/recovery-offer';
import { AlbumCover } from './album-cover';
import { PaymentFooter } from './payment-footer';
import { SceneBanner } from './scene-banner';

function KeepBenefits({ recipientName }: { recipientName: string }): ReactElement {
  return (
    <List>
      <ListRow icon={Mic} label="Every door stays" detail="Photos, voice notes, reactions and replies" />
      <ListRow icon={BookOpen} label="The album, any time" detail="Turn its pages or save it as a PDF" />
      <ListRow
        icon={HeartHandshake}
        label={`A copy for ${recipientName} too`}
        detail="If you choose, at no extra cost"
      />
    </List>
  );
}

function KeepContent({ calendar }: { calendar: CreatorCalendar }): ReactElement {
  const timeZone = useServices().clock.getTimeZone();
  const { id, title, keptByCreator: isKept, purgeAt } = calendar;
  const heading = isKept ? 'Yours to keep' : 'Too good to lose';
  useAnnouncement(heading);
  return (
    <Screen
      header={<Header title="Keep forever" subtitle={title} />}
      footer={
        isKept ? (
          <Button label="Done" onPress={navigateBack} />
        ) : (
          <PaymentFooter product="keep" calendarId={id} />
        )
      }
    >
      <ConnectionBanner />
      <SceneBanner scene={calendar.scene}>
        <AlbumCover title={title} />
      </SceneBanner>
      <View aria-live="polite" style={styles.introduction}>
        <Text role="heading" variant="title" isCentered>
          {heading}
        </Text>
        <Text color="textMuted" isCentered>
          {purgeAt
            ? `Unless you keep it, this calendar is deleted on ${formatInstantDay(purgeAt, timeZone)}.`
            : 'This calendar and its album stay until you delete them.'}
        </Text>
      </View>
      {isKept ? (
        <RecipientKeepSwitch calendar={calendar} />
      ) : (
        <KeepBenefits recipientName={calendar.recipientName} />
      )}
      {isKept && <RecoveryOffer />}
    </Screen>
  );
}

export const KeepScreen = createSentCalendarRoute(KeepContent);

const styles = StyleSheet.create({ introduction: { gap: 6, paddingHorizontal: 12, paddingVertical: 4 } });

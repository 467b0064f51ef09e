import type { CreatorCalendar } from '@advent/domain/schemas/calendar';
import type { ReactElement } from 'react';
import { ConnectionBanner } from '../../components/connection-banner';
import { Header } from '../../components/header';
import { Screen } from '../../components/screen';
import { useServices } from '../../services/use-services';
import { useDoorSummaries } from '../../store/hooks';
import { EmptyDoorsNotice } from '../checkout/empty-doors-notice';
import { RecoveryOffer } from '../settings/recovery-offer';
import { KeepCard } from './keep-card';
import { ProgressCard } from './progress-card';
import { RecipientKeepSwitch } from './recipient-keep-switch';
import { createSentCalendarRoute } from './sent-calendar-route';
import { Timeline } from './timeline';
import { useActivity } from './use-activity';
import { useActivityMenu } from './use-activity-menu';

// Long enough to include every door that the evening reminder names.
const EMPTY_DOOR_NOTICE_MS = 48 * 60 * 60 * 1000;

function ActivityContent({ calendar }: { calendar: CreatorCalendar }): ReactElement {
  const { id, title, recipientName } = calendar;
  const { clock } = useServices();
  const query = useActivity(id);
  const menuItems = useActivityMenu(calendar);
  const localDoors = useDoorSummaries(id);
  const now = query.isSuccess ? Date.parse(query.data.serverNow) : clock.now();
  const isDeletionNext = calendar.status === 'finished' && calendar.purgeAt !== null;
  const upcomingEmptyDoors = calendar.doors.filter((door) => {
    const remainingMs = Date.parse(door.unlockAt) - now;
    const isUpcoming = remainingMs > 0 && remainingMs <= EMPTY_DOOR_NOTICE_MS;
    return isUpcoming && localDoors[door.index - 1]?.status !== 'filled';
  });

  return (
    <Screen header={<Header title={title} subtitle={`For ${recipientName}`} menuItems={menuItems} />}>
      <ConnectionBanner />
      <ProgressCard calendar={calendar} now={now} />
      <EmptyDoorsNotice
        calendarId={id}
        doorIndexes={upcomingEmptyDoors.map((door) => door.index)}
        message={`There’s still time before ${recipientName} gets there.`}
      />
      {isDeletionNext && <KeepCard calendar={calendar} />}
      <Timeline query={query} recipientName={recipientName} />
      {!isDeletionNext && <KeepCard calendar={calendar} />}
      <RecipientKeepSwitch calendar={calendar} />
      <RecoveryOffer />
    </Screen>
  );
}

export const ActivityScreen = createSentCalendarRoute(ActivityContent);

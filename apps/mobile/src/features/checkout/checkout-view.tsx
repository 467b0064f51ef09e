import { hasPastDates } from '@advent/domain/schedule';
import type { ReactElement } from 'react';
import { ConnectionBanner } from '../../components/connection-banner';
import { Header } from '../../components/header';
import { Screen } from '../../components/screen';
import { useCalendarSyncState, useDoorSummaries, useToday } from '../../store/hooks';
import type { CalendarSummary } from '../../store/selectors';
import { EmptyDoorsNotice } from './empty-doors-notice';
import { EnvelopeBanner } from './envelope-banner';
import { PastDatesNotice } from './past-dates-notice';
import { PaymentFooter } from './payment-footer';
import { SendSummary } from './send-summary';
import { SyncFailureNotice } from './sync-failure-notice';
import { getSyncReason } from './sync-text';

export function CheckoutView({ calendar }: { calendar: CalendarSummary }): ReactElement {
  const { id, settings } = calendar;
  const syncState = useCalendarSyncState(id);
  const today = useToday(settings.timeZone);
  const emptyDoors = useDoorSummaries(id).filter((door) => door.status !== 'filled');
  const needsNewDates = hasPastDates(settings, today);

  function getDisabledReason(): string | null {
    if (calendar.filledDoorCount === 0) return 'Fill at least one door first.';
    if (needsNewDates) return 'Start today or pick new dates first.';
    return getSyncReason(syncState);
  }

  return (
    <Screen
      header={<Header title="Ready to send?" subtitle={settings.title} />}
      footer={<PaymentFooter product="send" calendarId={id} disabledReason={getDisabledReason()} />}
    >
      <ConnectionBanner />
      {'errorCode' in syncState && <SyncFailureNotice calendarId={id} errorCode={syncState.errorCode} />}
      {needsNewDates && <PastDatesNotice calendar={calendar} today={today} />}
      <EnvelopeBanner settings={settings} />
      <EmptyDoorsNotice
        calendarId={id}
        doorIndexes={emptyDoors.map((door) => door.index)}
        message="An empty door says “nothing here today”. You can also fill it after sending."
      />
      <SendSummary calendar={calendar} />
    </Screen>
  );
}

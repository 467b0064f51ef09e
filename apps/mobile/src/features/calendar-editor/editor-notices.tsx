import { hasPastDates } from '@advent/domain/schedule';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import DoorOpen from 'lucide-react-native/icons/door-open';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { getErrorCodeText } from '../../api/error-text';
import { Banner } from '../../components/banner';
import type { CalendarProps } from '../../components/calendar-route';
import { ConnectionBanner } from '../../components/connection-banner';
import { useRuntime } from '../../runtime-context';
import {
  useAppState,
  useCalendarSyncState,
  useConnection,
  useDoorSummaries,
  useToday,
} from '../../store/hooks';
import { findDoorBySyncState } from '../../store/selectors';

export function EditorNotices({ calendar }: CalendarProps): ReactElement {
  const { id, settings, revertReason } = calendar;
  const { sync, actions } = useRuntime();
  const syncState = useCalendarSyncState(id);
  const isOffline = useConnection() === 'offline';
  const today = useToday(settings.timeZone);
  const retainedDoor = useDoorSummaries(id).find((door) => door.hasRetainedDraft);
  const unfinishedDoor = useAppState((state) =>
    findDoorBySyncState(state, id, ({ status }) => status === 'unfinished'),
  );

  return (
    <>
      <ConnectionBanner />
      {'errorCode' in syncState && !isOffline && (
        <Banner
          tone="danger"
          icon={CloudAlert}
          title={
            syncState.status === 'needs-upload'
              ? 'Something still needs uploading.'
              : 'A change wasn’t saved.'
          }
          message={getErrorCodeText(syncState.errorCode)}
          action={{ label: 'Try again', onPress: sync.retry }}
        />
      )}
      {revertReason && (
        <Banner
          icon={Undo2}
          title="Your last change was undone."
          message={getErrorCodeText(revertReason)}
          action={{
            label: 'Dismiss',
            onPress: () => {
              actions.dismissRevertReason(id);
            },
          }}
        />
      )}
      {unfinishedDoor && (
        <Banner
          icon={PencilLine}
          title={`Your edit to door ${unfinishedDoor.index} isn’t finished.`}
          message={`${settings.recipientName} won’t see it until you save it.`}
          action={{
            label: 'Finish the edit',
            onPress: () => {
              router.navigate(`/calendars/${id}/doors/${unfinishedDoor.index}`);
            },
          }}
        />
      )}
      {retainedDoor && (
        <Banner
          icon={DoorOpen}
          title={
            retainedDoor.isOpened
              ? `Door ${retainedDoor.index} was opened before your edit arrived.`
              : `Door ${retainedDoor.index} was changed on another phone.`
          }
          message="We kept the edit, so you can use it in another door."
          action={{
            label: 'See the edit',
            onPress: () => {
              router.navigate(`/calendars/${id}/doors/${retainedDoor.index}`);
            },
          }}
        />
      )}
      {calendar.status === 'draft' && hasPastDates(settings, today) && (
        <Banner
          icon={CalendarClock}
          title="The first date has passed."
          message="You can still start today."
          action={{
            label: 'Choose dates',
            onPress: () => {
              router.navigate(`/calendars/${id}/schedule`);
            },
          }}
        />
      )}
    </>
  );
}

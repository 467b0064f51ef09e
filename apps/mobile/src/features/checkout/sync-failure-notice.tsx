import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { type ApiErrorCode, isTransientCode } from '../../api/api-error';
import { getErrorCodeText } from '../../api/error-text';
import { Banner } from '../../components/banner';
import { useRuntime } from '../../runtime-context';
import { useAppState } from '../../store/hooks';
import { findDoorBySyncState } from '../../store/selectors';

/** Offers a retry, or the door itself when the server has refused its content. */
export function SyncFailureNotice({
  calendarId,
  errorCode,
}: {
  calendarId: string;
  errorCode: ApiErrorCode;
}): ReactElement {
  const { sync } = useRuntime();
  const door = useAppState((state) =>
    findDoorBySyncState(state, calendarId, (syncState) => 'errorCode' in syncState),
  );
  const shownErrorCode = door && 'errorCode' in door.syncState ? door.syncState.errorCode : errorCode;
  const needsEdit = door && !isTransientCode(shownErrorCode);
  return (
    <Banner
      icon={CloudAlert}
      tone="danger"
      title={door ? `Door ${door.index} isn’t saved yet.` : 'Your calendar isn’t saved yet.'}
      message={getErrorCodeText(shownErrorCode)}
      action={
        needsEdit
          ? {
              label: `Open door ${door.index}`,
              onPress: () => router.navigate(`/calendars/${calendarId}/doors/${door.index}`),
            }
          : { label: 'Try saving again', onPress: sync.retry }
      }
    />
  );
}

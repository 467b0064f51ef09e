import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';
import { type ApiErrorCode, isTransientCode } from '../../api/api-error';
import { getErrorCodeText } from '../../api/error-text';
import { Banner } from '../../components/banner';
import { useRuntime } from '../../runtime-context';
import type { AppState } from '../../store/app-store';
import { useAppState } from '../../store/hooks';
import { getDoorSyncState } from '../../store/selectors';

function findFailedDoor(
  state: AppState,
  calendarId: string,
): { index: number; errorCode: ApiErrorCode } | null {
  const doorCount = state.calendars[calendarId]?.doors.length ?? 0;
  for (let index = 1; index <= doorCount; index += 1) {
    const syncState = getDoorSyncState(state, calendarId, index);
    if ('errorCode' in syncState) return { index, errorCode: syncState.errorCode };
  }
  return null;
}

/** Offers a retry, or the door itself when the server has refused its content. */
export function SyncFailureNotice({
  calendarId,
  errorCode,
}: {
  calendarId: string;
  errorCode: ApiErrorCode;
}): ReactElement {
  const { sync } = useRuntime();
  const door = useAppState((state) => findFailedDoor(state, calendarId));
  const needsEdit = door && !isTransientCode(door.errorCode);
  return (
    <Banner
      icon={CloudAlert}
      tone="danger"
      title={door ? `Door ${door.index} isn’t saved yet.` : 'Your calendar isn’t saved yet.'}
      message={getErrorCodeText(door?.errorCode ?? errorCode)}
      action={
        needsEdit
          ? {
              label: `Open door ${door.index}`,
              onPress: () => router.push(`/calendars/${calendarId}/doors/${door.index}`),
            }
          : { label: 'Try saving again', onPress: sync.retry }
      }
    />
  );
}

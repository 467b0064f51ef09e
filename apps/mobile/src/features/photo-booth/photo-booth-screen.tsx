import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingCalendar } from '../../components/missing-calendar';
import { useRuntime } from '../../runtime-context';
import { getMediaIds } from '../../store/door-draft';
import { useDoor, useMedia } from '../../store/hooks';
import { BoothEditor } from './booth-editor';
import { canHoldPhoto, storeOnDoor } from './store-on-door';

export function PhotoBoothScreen(): ReactElement {
  const params = useLocalSearchParams<{ calendarId: string; doorIndex: string }>();
  const { calendarId } = params;
  const doorIndex = Number(params.doorIndex);
  const runtime = useRuntime();
  const door = useDoor(calendarId, doorIndex);
  const doorPhoto = useMedia(calendarId, getMediaIds(door?.draft ?? null)[0]);

  if (!door) return <MissingCalendar />;
  if (!canHoldPhoto(door.draft)) return <Redirect href={`/calendars/${calendarId}/doors/${doorIndex}`} />;
  return (
    <BoothEditor
      doorPhotoUri={doorPhoto?.uri ?? null}
      onExport={(file) => storeOnDoor(runtime, calendarId, doorIndex, file)}
    />
  );
}

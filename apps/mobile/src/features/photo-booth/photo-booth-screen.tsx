import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingCalendar } from '../../components/missing-calendar';
import { useAppState } from '../../store/hooks';
import { BoothEditor } from './booth-editor';
import { canHoldPhoto } from './door-composition';

export function PhotoBoothScreen(): ReactElement {
  const params = useLocalSearchParams<{ calendarId: string; doorIndex: string }>();
  const { calendarId } = params;
  const doorIndex = Number(params.doorIndex);
  const doorState = useAppState(({ calendars }) => {
    const door = calendars[calendarId]?.doors[doorIndex - 1];
    return door && { canHoldPhoto: canHoldPhoto(door.draft) };
  });

  if (!doorState) return <MissingCalendar />;
  if (!doorState.canHoldPhoto) return <Redirect href={`/calendars/${calendarId}/doors/${doorIndex}`} />;
  return <BoothEditor door={{ calendarId, doorIndex }} />;
}

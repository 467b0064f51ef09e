import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { MissingCalendar } from '../../components/missing-calendar';
import { useAppState } from '../../store/hooks';
import { isDoorOpened } from '../../store/local-calendar';
import { EditableDoor } from './editable-door';
import { OpenedDoor } from './opened-door';

export function DoorEditorScreen(): ReactElement {
  const params = useLocalSearchParams<{ calendarId: string; doorIndex: string }>();
  const { calendarId } = params;
  const doorIndex = Number(params.doorIndex);

  const target = useAppState(({ calendars }) => {
    const calendar = calendars[calendarId];
    if (!calendar?.doors[doorIndex - 1]) return null;
    return {
      door: { calendarId, doorIndex, settings: calendar.settings },
      isOpened: isDoorOpened(calendar, doorIndex),
    };
  });

  if (!target) return <MissingCalendar />;
  if (target.isOpened) return <OpenedDoor key={doorIndex} door={target.door} />;
  return <EditableDoor key={doorIndex} door={target.door} />;
}

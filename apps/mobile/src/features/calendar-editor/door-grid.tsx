import { getDoorColor } from '@advent/design/door-appearance';
import { computeDoorDate } from '@advent/domain/schedule';
import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import type { CalendarProps } from '../../components/calendar-route';
import { useDoorSummaries } from '../../store/hooks';
import { DoorTile } from './door-tile';
import type { DoorMove } from './use-door-move';

const TILE_GAP = 9;
const LARGE_FONT_SCALE = 1.3;

export function DoorGrid({ calendar, move }: CalendarProps & { move: DoorMove }): ReactElement {
  const { id, settings } = calendar;
  const doors = useDoorSummaries(id);
  const { fontScale } = useWindowDimensions();
  const cellWidth = fontScale > LARGE_FONT_SCALE ? '33.33%' : '25%';

  // `navigate` ignores the second tap of a double tap, where `push` would open the door twice.
  const openDoor = useCallback(
    (doorIndex: number) => {
      router.navigate(`/calendars/${id}/doors/${doorIndex}`);
    },
    [id],
  );

  return (
    <View style={styles.grid}>
      {doors.map((door) => (
        <View key={door.index} style={[styles.cell, { width: cellWidth }]}>
          <DoorTile
            calendarId={id}
            door={door}
            date={computeDoorDate(settings, door.index)}
            color={getDoorColor(settings.cardColor, door.index, door.doorStyle ?? undefined)}
            isSent={calendar.status !== 'draft'}
            isMoving={move.isActive}
            isSelected={move.selectedIndex === door.index}
            onPress={move.isActive ? move.selectDoor : openDoor}
            onLongPress={move.startWithDoor}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2 },
  cell: { padding: TILE_GAP / 2 },
});

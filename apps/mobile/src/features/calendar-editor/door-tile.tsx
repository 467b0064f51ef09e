import type { CardColor } from '@advent/domain/options';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/touchable';
import { useRuntime } from '../../runtime-context';
import { useDoorSyncState } from '../../store/hooks';
import type { DoorSummary, SyncState } from '../../store/selectors';
import { createStyles } from '../../theme/create-styles';
import { DISABLED_OPACITY, RADII } from '../../theme/metrics';
import { getDoorLabel } from './door-label';
import { DoorTileBadge } from './door-tile-badge';
import { DoorTileFace } from './door-tile-face';

interface DoorTileProps {
  calendarId: string;
  door: DoorSummary;
  date: string;
  color: CardColor;
  isSent: boolean;
  isMoving: boolean;
  isSelected: boolean;
  onPress: (doorIndex: number) => void;
  onLongPress: (doorIndex: number) => void;
}

export const DoorTile = memo(function DoorTile(props: DoorTileProps): ReactElement {
  const { calendarId, door, date, color, isMoving, isSelected } = props;
  const styles = useStyles();
  const { sync } = useRuntime();
  const storedState = useDoorSyncState(calendarId, door.index);
  // Nobody can open a draft's door, so a pending write matters only after sending.
  const syncState: SyncState =
    storedState.status === 'pending' && !props.isSent ? { status: 'synced' } : storedState;
  const isDisabled = isMoving && door.isOpened;

  function handlePress(): void {
    if (syncState.status === 'needs-upload') sync.retry();
    props.onPress(door.index);
  }

  return (
    <Touchable
      accessibilityLabel={getDoorLabel(door, date, syncState.status)}
      accessibilityHint={door.status === 'prompt' ? (door.prompt ?? undefined) : undefined}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      haptic={isMoving ? 'selection' : undefined}
      onPress={handlePress}
      onLongPress={
        door.isOpened
          ? undefined
          : () => {
              props.onLongPress(door.index);
            }
      }
      style={isDisabled && styles.disabled}
    >
      <DoorTileFace calendarId={calendarId} door={door} date={date} color={color} />
      <DoorTileBadge door={door} syncState={syncState} />
      {isSelected && <View style={styles.selectionRing} />}
    </Touchable>
  );
});

const useStyles = createStyles((colors) => ({
  disabled: { opacity: DISABLED_OPACITY },
  selectionRing: {
    position: 'absolute',
    inset: -5,
    borderRadius: RADII.field + 5,
    borderWidth: 3,
    borderColor: colors.text,
  },
}));

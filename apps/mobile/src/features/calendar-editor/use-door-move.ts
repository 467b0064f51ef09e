import { impactAsync } from 'expo-haptics';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useState } from 'react';
import { useActions } from '../../store/hooks';

export interface DoorMove {
  isActive: boolean;
  selectedIndex: number | null;
  instruction: string;
  startMove: () => void;
  startWithDoor: (doorIndex: number) => void;
  selectDoor: (doorIndex: number) => void;
  finishMove: () => void;
}

interface MoveState {
  selectedIndex: number | null;
  instruction: string;
}

const INITIAL_STATE: MoveState = { selectedIndex: null, instruction: 'Tap the door you want to move.' };

function createSelectedState(doorIndex: number): MoveState {
  return { selectedIndex: doorIndex, instruction: `Now tap the door that swaps with door ${doorIndex}.` };
}

/** Two taps swap two doors. Unlike dragging, this works across a scroll and with a screen reader. */
export function useDoorMove(calendarId: string): DoorMove {
  const { swapDoors } = useActions();
  const [state, setState] = useState<MoveState | null>(null);
  const selectedIndex = state?.selectedIndex ?? null;

  const startWithDoor = useCallback((doorIndex: number) => {
    void impactAsync();
    setState(createSelectedState(doorIndex));
  }, []);

  function finishMove(): void {
    setState(null);
  }

  function selectDoor(doorIndex: number): void {
    if (selectedIndex === null) setState(createSelectedState(doorIndex));
    else if (selectedIndex === doorIndex) setState(INITIAL_STATE);
    else {
      swapDoors(calendarId, selectedIndex, doorIndex);
      setState({
        selectedIndex: null,
        instruction: `Doors ${selectedIndex} and ${doorIndex} swapped. Tap another to move it.`,
      });
    }
  }

  // Going back leaves the move mode first.
  usePreventRemove(state !== null, finishMove);

  return {
    ...(state ?? INITIAL_STATE),
    isActive: state !== null,
    startMove: () => {
      setState(INITIAL_STATE);
    },
    startWithDoor,
    selectDoor,
    finishMove,
  };
}

import type { RecipientDoor } from '@advent/domain/schemas/recipient';
import { createContext } from 'preact';
import { useContext, useEffect, useState } from 'preact/hooks';
import { openDoor } from '../api/calendar-api';
import { useRequest, type TrackedRequest } from '../api/use-request';
import { waitForAnimation } from '../components/motion';
import { getDoorSegment, openOverlay } from '../navigation/route';
import { PageContext, useCalendar } from '../state/page-context';
import { getDoorStatus } from './door-status';

export type DoorMotion = 'opening' | 'shaking';

const MOTION_DURATIONS_MS: Record<DoorMotion, number> = { opening: 700, shaking: 420 };

export interface DoorOpener {
  /** The door that is animating after a tap. */
  animation: { doorIndex: number; motion: DoorMotion } | null;
  /** The most recent `open` request, and the door that it is for. */
  request: TrackedRequest;
  requestedDoorIndex: number | null;
  requestOpening: (door: RecipientDoor) => void;
  /** Handles a tap: animates the door, opens it if it is ready, then shows its overlay. */
  activateDoor: (door: RecipientDoor) => void;
}

// CalendarPage always renders the provider, so the default value is never read.
export const DoorOpenerContext = createContext({} as DoorOpener);

export function useDoorOpener(preloadOverlay: () => Promise<void>): DoorOpener {
  const calendar = useCalendar();
  const { replaceDoor } = useContext(PageContext);
  const request = useRequest();
  const [animation, setAnimation] = useState<DoorOpener['animation']>(null);
  const [requestedDoorIndex, setRequestedDoorIndex] = useState<number | null>(null);

  // Starts after the animation's first frame, for a tap that comes before the idle preload.
  useEffect(() => {
    if (animation) void preloadOverlay();
  }, [animation, preloadOverlay]);

  function requestOpening(door: RecipientDoor): void {
    // A preview already has every door's content, and records nothing.
    if ('content' in door) {
      replaceDoor({ ...door, openedAt: calendar.serverNow });
      return;
    }
    setRequestedDoorIndex(door.index);
    request.run(async () => replaceDoor(await openDoor(door.index)));
  }

  function activateDoor(door: RecipientDoor): void {
    if (animation) return;
    const status = getDoorStatus(calendar, door);
    if (status === 'opened') {
      openOverlay(getDoorSegment(door.index));
      return;
    }

    const motion = status === 'ready' ? 'opening' : 'shaking';
    setAnimation({ doorIndex: door.index, motion });
    if (status === 'ready') requestOpening(door);
    waitForAnimation(MOTION_DURATIONS_MS[motion], () => {
      setAnimation(null);
      openOverlay(getDoorSegment(door.index));
    });
  }

  return { animation, request, requestedDoorIndex, requestOpening, activateDoor };
}

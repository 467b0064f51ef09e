import { useEffect, useState } from 'react';
import { useRuntime } from '../../runtime-context';
import { areCompositionsEqual } from '../../store/composition';
import { type BoothDoor, readDoorCompositions, storePendingComposition } from './door-composition';
import { type CompositionHistory, useCompositionHistory } from './model/use-composition-history';

interface DoorComposition extends CompositionHistory {
  /** True while the composition has a photo and differs from what the door shows. */
  isPending: boolean;
}

/** Resumes the door's composition, and stores every edit on the door's draft. */
export function useDoorComposition({ calendarId, doorIndex }: BoothDoor): DoorComposition {
  const runtime = useRuntime();
  // Read once: the export replaces the door's photo, which must not restart the booth.
  const [{ exported, pending }] = useState(() => readDoorCompositions(runtime, { calendarId, doorIndex }));
  const history = useCompositionHistory(pending ?? exported);
  const { composition } = history;
  const isPending = composition.photos.length > 0 && !areCompositionsEqual(composition, exported);

  useEffect(() => {
    storePendingComposition(runtime, { calendarId, doorIndex }, isPending ? composition : undefined);
  }, [runtime, calendarId, doorIndex, composition, isPending]);

  return { ...history, isPending };
}

import type { CalendarSettings } from '@advent/domain/schemas/calendar';
import type { SwapDoorsRequest } from '@advent/domain/schemas/door';
import { createEmptyDoor, type LocalCalendar, type LocalDoor } from './local-calendar';

export function updateDoor(
  calendar: LocalCalendar,
  doorIndex: number,
  fields: Partial<LocalDoor>,
): LocalCalendar {
  const doors = calendar.doors.map((door, offset) =>
    offset + 1 === doorIndex ? { ...door, ...fields } : door,
  );
  return { ...calendar, doors };
}

/** Selects by id, because a swap during an asynchronous step changes the door's index. */
export function mapDoor(
  calendar: LocalCalendar,
  doorId: string,
  update: (door: LocalDoor) => LocalDoor,
): LocalCalendar {
  return { ...calendar, doors: calendar.doors.map((door) => (door.id === doorId ? update(door) : door)) };
}

export function exchangeDoors(
  doors: LocalDoor[],
  { firstIndex, secondIndex }: SwapDoorsRequest,
): LocalDoor[] {
  const firstDoor = doors[firstIndex - 1];
  const secondDoor = doors[secondIndex - 1];
  if (!firstDoor || !secondDoor) {
    throw new RangeError(
      `door indexes must be between 1 and ${doors.length}, received ${firstIndex} and ${secondIndex}`,
    );
  }
  return doors.map((door) => {
    if (door === firstDoor) return secondDoor;
    return door === secondDoor ? firstDoor : door;
  });
}

/** Replaces the pending swaps with writes of the doors that they moved. */
export function convertSwapsToEdits(calendar: LocalCalendar): LocalCalendar {
  const swappedIndexes = calendar.pendingSwaps.flatMap((swap) => [swap.firstIndex, swap.secondIndex]);
  const doors = calendar.doors.map((door, offset) =>
    swappedIndexes.includes(offset + 1) ? { ...door, isDirty: true } : door,
  );
  return { ...calendar, doors, pendingSwaps: [] };
}

/** Sets `settings` and resizes `doors`. A door that returns is dirty, because the server has deleted it. */
export function applySettings(
  calendar: LocalCalendar,
  settings: CalendarSettings,
  createId: () => string,
): LocalCalendar {
  if (settings.length === calendar.doors.length) return { ...calendar, settings };

  // A pending swap can name a door beyond the new length.
  const resolved = convertSwapsToEdits(calendar);
  const allDoors = [
    ...resolved.doors,
    ...resolved.hiddenDoors.map((door) => ({ ...door, isDirty: door.isDirty || door.draft !== null })),
  ];
  const doors = Array.from(
    { length: settings.length },
    (_, offset) => allDoors[offset] ?? createEmptyDoor(createId()),
  );
  return { ...resolved, settings, doors, hiddenDoors: allDoors.slice(settings.length) };
}

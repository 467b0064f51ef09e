import type { OpenedDoor, RecipientCalendar, RecipientDoor } from '@advent/domain/schemas/recipient';

export type DoorStatus = 'locked' | 'ready' | 'opened';

export function isOpened(door: RecipientDoor): door is OpenedDoor {
  return 'content' in door && door.openedAt !== null;
}

/** Compares with `serverNow`, so a door unlocks only after the server has confirmed the time. */
export function getDoorStatus(calendar: RecipientCalendar, door: RecipientDoor): DoorStatus {
  if (isOpened(door)) return 'opened';
  const isUnlocked = 'content' in door || Date.parse(door.unlockAt) <= Date.parse(calendar.serverNow);
  return isUnlocked ? 'ready' : 'locked';
}

export function listDoorsByStatus(calendar: RecipientCalendar, status: DoorStatus): RecipientDoor[] {
  return calendar.doors.filter((door) => getDoorStatus(calendar, door) === status);
}

export function findNextLockedDoor(calendar: RecipientCalendar): RecipientDoor | undefined {
  return listDoorsByStatus(calendar, 'locked')[0];
}

export function findNextReadyDoor(calendar: RecipientCalendar): RecipientDoor | undefined {
  return listDoorsByStatus(calendar, 'ready')[0];
}

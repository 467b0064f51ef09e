import type { RecipientCalendar } from '@advent/domain/schemas/recipient';
import { pluralizeNoun } from '../format/duration';
import { listDoorsByStatus } from './door-status';

function describeReadyDoors(calendar: RecipientCalendar): string {
  const readyDoors = listDoorsByStatus(calendar, 'ready');
  const [firstReadyDoor] = readyDoors;
  if (!firstReadyDoor) return 'All caught up';
  return readyDoors.length === 1
    ? `Door ${firstReadyDoor.index} is ready`
    : `${readyDoors.length} doors are ready`;
}

/** The line under the title, such as "Door 7 is ready · 17 days to go". */
export function getStatusLine(calendar: RecipientCalendar): string {
  if (calendar.viewer !== 'recipient') return 'Preview · Tap any door';
  if (listDoorsByStatus(calendar, 'opened').length === calendar.length) return 'Every door is open';

  const lockedCount = listDoorsByStatus(calendar, 'locked').length;
  if (lockedCount === calendar.length) return `${calendar.length} doors are waiting for you`;
  if (lockedCount === 0) return describeReadyDoors(calendar);
  return `${describeReadyDoors(calendar)} · ${lockedCount} ${pluralizeNoun('day', lockedCount)} to go`;
}

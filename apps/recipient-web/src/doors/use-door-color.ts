import { getDoorColor } from '@advent/design/door-appearance';
import type { CardColor } from '@advent/domain/options';
import type { RecipientDoor } from '@advent/domain/schemas/recipient';
import { useCalendar } from '../state/page-context';

/** A ticket or record sleeve has its door's color, as in the creator's editor. */
export function useDoorColor(door: RecipientDoor): CardColor {
  return getDoorColor(useCalendar().cardColor, door.index, door.doorStyle);
}

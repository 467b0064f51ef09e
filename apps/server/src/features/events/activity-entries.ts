import type { ActivityEntry } from '@advent/domain/schemas/activity';
import { formatInstant } from '../../clock';
import type { DoorRow } from '../../database/tables';
import { parseDoorContent } from '../doors/door-content';

function listDoorEntries(door: DoorRow): ActivityEntry[] {
  const content = parseDoorContent(door);
  const actions = [
    { kind: 'open', time: door.openedAt, detail: null },
    { kind: 'redeem', time: door.redeemedAt, detail: content?.type === 'coupon' ? content.title : null },
    { kind: 'reply', time: door.repliedAt, detail: door.reply },
    { kind: 'react', time: door.reactedAt, detail: door.reaction },
  ] as const;
  return actions.flatMap(({ kind, time, detail }) =>
    time === null ? [] : [{ kind, doorIndex: door.doorIndex, detail, createdAt: formatInstant(time) }],
  );
}

/** Reads the doors instead of the events, so a failed notification leaves no gap. Newest first. */
export function listActivityEntries(doors: DoorRow[]): ActivityEntry[] {
  return doors
    .flatMap(listDoorEntries)
    .sort((first, second) => first.createdAt.localeCompare(second.createdAt))
    .reverse();
}

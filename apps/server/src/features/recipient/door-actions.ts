// The rules of each recipient action: pure functions from a door to the change that it causes.
import type { ActivityEntry } from '@advent/domain/schemas/activity';
import type { DoorContentOf, DoorType } from '@advent/domain/schemas/door';
import { ApiError } from '../../api-error';
import { formatInstant } from '../../clock';
import type { DoorRow } from '../../database/tables';
import { parseDoorContent } from '../doors/door-content';
import { assertDoorUnlocked, assertDoorVisible } from './door-visibility';
import type { RecipientAccess } from './recipient-access';

export interface DoorChange {
  columns: Partial<DoorRow>;
  event?: Pick<ActivityEntry, 'kind' | 'detail'>;
}

/** Returns undefined when the door is already in the requested state. */
export type DoorAction = (access: RecipientAccess, door: DoorRow) => DoorChange | undefined;

export function getVisibleContent<Type extends DoorType>(
  access: RecipientAccess,
  door: DoorRow,
  expectedType: Type,
): DoorContentOf<Type> {
  assertDoorVisible(access, door);
  const content = parseDoorContent(door);
  if (content?.type !== expectedType) {
    throw new ApiError(
      'DOOR_TYPE_MISMATCH',
      `doorIndex ${door.doorIndex} must have type ${expectedType}, found ${content?.type ?? 'an empty door'}`,
    );
  }
  return content as DoorContentOf<Type>;
}

export function openDoor(access: RecipientAccess, door: DoorRow): DoorChange | undefined {
  if (door.openedAt !== null) return undefined;
  if (access.viewer === 'recipient') assertDoorUnlocked(door, access.now);
  else assertDoorVisible(access, door);
  return { columns: { openedAt: access.now }, event: { kind: 'open', detail: null } };
}

export function setReaction(access: RecipientAccess, door: DoorRow, emoji: string): DoorChange | undefined {
  assertDoorVisible(access, door);
  if (door.reaction === emoji) return undefined;
  return { columns: { reaction: emoji, reactedAt: access.now }, event: { kind: 'react', detail: emoji } };
}

export function setReply(access: RecipientAccess, door: DoorRow, text: string): DoorChange | undefined {
  getVisibleContent(access, door, 'question');
  if (door.reply === text) return undefined;
  return { columns: { reply: text, repliedAt: access.now }, event: { kind: 'reply', detail: text } };
}

export function revealScratchCard(access: RecipientAccess, door: DoorRow): DoorChange | undefined {
  getVisibleContent(access, door, 'scratch');
  return door.revealedAt === null ? { columns: { revealedAt: access.now } } : undefined;
}

export function redeemCoupon(
  access: RecipientAccess,
  door: DoorRow,
  requestId: string,
): DoorChange | undefined {
  const coupon = getVisibleContent(access, door, 'coupon');
  if (door.redemptionRequestId === requestId) return undefined;
  if (door.redeemedAt !== null) {
    throw new ApiError(
      'COUPON_ALREADY_REDEEMED',
      `the coupon of doorIndex ${door.doorIndex} was redeemed at ${formatInstant(door.redeemedAt)}`,
    );
  }
  return {
    columns: { redeemedAt: access.now, redemptionRequestId: requestId },
    event: { kind: 'redeem', detail: coupon.title },
  };
}

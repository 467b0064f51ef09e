import type { OpenedDoor } from '@advent/domain/schemas/recipient';
import type { AppContext } from '../../app-context';
import { formatInstant } from '../../clock';
import type { DoorRow } from '../../database/tables';
import { getDoor, updateDoor } from '../doors/door-queries';
import type { CreatorNotification } from '../events/notification-sender';
import type { DoorAction } from './door-actions';
import {
  getRecipientAccess,
  writeSharedCalendar,
  type RecipientAccess,
  type SharedRequest,
} from './recipient-access';
import { describeOpenedDoor } from './recipient-calendar';

/** A failure loses one alert. The action is committed, and Activity reads it from the door. */
async function notifyCreator(context: AppContext, notification: CreatorNotification): Promise<void> {
  try {
    await context.notificationSender.sendNotification(notification);
  } catch (error) {
    context.logger.error(
      { err: error, calendarId: notification.calendarId },
      'sending a notification failed',
    );
  }
}

async function commitAction(
  context: AppContext,
  access: RecipientAccess,
  doorIndex: number,
  action: DoorAction,
): Promise<DoorRow> {
  const { door, event, now } = await writeSharedCalendar(
    context,
    access,
    async (transaction, lockedAccess) => {
      const storedDoor = await getDoor(transaction, lockedAccess.calendar, doorIndex);
      const change = action(lockedAccess, storedDoor);
      return {
        door: change ? await updateDoor(transaction, storedDoor, change.columns) : storedDoor,
        event: change?.event,
        now: lockedAccess.now,
      };
    },
  );
  if (event)
    await notifyCreator(context, { ...event, calendarId: door.calendarId, doorIndex, createdAt: now });
  return door;
}

async function simulateAction(
  { database }: AppContext,
  access: RecipientAccess,
  doorIndex: number,
  action: DoorAction,
): Promise<DoorRow> {
  const door = await getDoor(database, access.calendar, doorIndex);
  return { ...door, ...action(access, door)?.columns };
}

/** Stores the recipient's action. The creator's views get the same response, and nothing is stored. */
export async function performDoorAction(
  context: AppContext,
  request: SharedRequest & { params: { doorIndex: number } },
  action: DoorAction,
): Promise<OpenedDoor> {
  const access = await getRecipientAccess(context, request);
  const applyAction = access.viewer === 'recipient' ? commitAction : simulateAction;
  const door = await applyAction(context, access, request.params.doorIndex, action);
  return describeOpenedDoor(access, door, formatInstant(door.unlockAt));
}

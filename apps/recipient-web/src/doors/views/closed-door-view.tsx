import { getDoorPattern } from '@advent/design/door-appearance';
import type { RecipientDoor } from '@advent/domain/schemas/recipient';
import { LockKeyhole, LockKeyholeOpen } from 'lucide-preact';
import type { VNode } from 'preact';
import { useContext } from 'preact/hooks';
import { DoorOpenerContext } from '../../calendar/door-opener';
import { getDoorStatus } from '../../calendar/door-status';
import { ReminderLink } from '../../calendar/reminder-link';
import { Button } from '../../components/button';
import { Countdown } from '../../components/countdown';
import { Message } from '../../components/message';
import { RequestStatus } from '../../components/request-status';
import { formatUnlockTime } from '../../format/dates';
import { useCalendar } from '../../state/page-context';
import { useDoorColor } from '../use-door-color';
import styles from './closed-door-view.module.css';

function LargeDoor({ door, isLocked }: { door: RecipientDoor; isLocked: boolean }): VNode {
  const { scene } = useCalendar();
  const color = useDoorColor(door);
  return (
    <div
      class={`patterned display ${styles.door}`}
      data-card-color={color}
      data-pattern={getDoorPattern(scene, door.index)}
      data-locked={isLocked}
      aria-hidden="true"
    >
      {door.index}
      {isLocked ? <LockKeyhole size={26} /> : <LockKeyholeOpen size={26} />}
    </div>
  );
}

/** A door that is locked, has just unlocked, or whose `open` request is pending or has failed. */
export function ClosedDoorView({ door }: { door: RecipientDoor }): VNode {
  const calendar = useCalendar();
  const { request, requestedDoorIndex, requestOpening } = useContext(DoorOpenerContext);
  const isRequested = requestedDoorIndex === door.index;

  if (getDoorStatus(calendar, door) === 'locked') {
    return (
      <>
        <LargeDoor door={door} isLocked />
        <Message headingTag="h3" title="No peeking">
          This one opens on {formatUnlockTime(door.unlockAt)}.
        </Message>
        <Countdown endsAt={door.unlockAt} />
        <ReminderLink />
      </>
    );
  }
  if (isRequested && request.isPending) {
    return (
      <>
        <div class={`paper ${styles.skeleton}`} role="status" aria-label="Opening the door" />
        <RequestStatus request={request} />
      </>
    );
  }
  const hasFailed = isRequested && request.errorCode !== null && request.errorCode !== 'DOOR_LOCKED';
  return (
    <>
      <LargeDoor door={door} isLocked={false} />
      <Message headingTag="h3" title={hasFailed ? 'It’s a little stuck' : 'It’s time'}>
        {hasFailed ? 'What’s inside is safe and waiting for you.' : 'This door is ready for you.'}
      </Message>
      {hasFailed ? (
        <RequestStatus request={request} />
      ) : (
        <Button onClick={() => requestOpening(door)}>Open door {door.index}</Button>
      )}
    </>
  );
}

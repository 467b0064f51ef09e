import type { OpenedDoor, RecipientDoor } from '@advent/domain/schemas/recipient';
import type { VNode } from 'preact';
import { getDoorSelector } from '../calendar/door-button';
import { isOpened } from '../calendar/door-status';
import { Overlay } from '../components/overlay';
import { formatLongDate, getDisplayTimeZone } from '../format/dates';
import { useCalendar } from '../state/page-context';
import { ReactionBar } from './reaction-bar';
import { ClosedDoorView } from './views/closed-door-view';
import { DoorContentView } from './views/door-content-view';

function acceptsReaction({ content, revealedAt }: OpenedDoor): boolean {
  return content !== null && (content.type !== 'scratch' || revealedAt !== null);
}

export function DoorOverlay({ door }: { door: RecipientDoor }): VNode {
  const calendar = useCalendar();
  return (
    <Overlay
      title={`Door ${door.index}`}
      subtitle={formatLongDate(door.unlockAt, getDisplayTimeZone(calendar))}
      originSelector={getDoorSelector(door.index)}
      footer={isOpened(door) && acceptsReaction(door) && <ReactionBar door={door} />}
    >
      {isOpened(door) ? <DoorContentView door={door} /> : <ClosedDoorView door={door} />}
    </Overlay>
  );
}

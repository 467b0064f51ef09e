import { getDoorColor, getDoorPattern } from '@advent/design/door-appearance';
import type { PatternName } from '@advent/design/scenes';
import type { CardColor } from '@advent/domain/options';
import type { RecipientDoor } from '@advent/domain/schemas/recipient';
import { useContext } from 'preact/hooks';
import { formatDayAndMonth, formatShortDate } from '../format/dates';
import { useCalendar } from '../state/page-context';
import { DoorOpenerContext, type DoorMotion } from './door-opener';
import { findNextLockedDoor, findNextReadyDoor, getDoorStatus, type DoorStatus } from './door-status';

/** What every layout needs to draw one door. */
export interface DoorTile {
  door: RecipientDoor;
  status: DoorStatus;
  label: string;
  color: CardColor;
  /** False when the color comes from the default mix. */
  isColorChosen: boolean;
  pattern: PatternName;
  motion: DoorMotion | undefined;
  /** Ready to open. In a preview every door is, so none glows. */
  isGlowing: boolean;
  /** The next door to open. */
  isHighlighted: boolean;
  hasCountdown: boolean;
  /** Shown on every door of a preview. */
  dateText: string | null;
}

const STATUS_LABELS: Record<DoorStatus, string> = {
  locked: 'locked',
  ready: 'ready to open',
  opened: 'opened',
};

export function useDoorTiles(): DoorTile[] {
  const calendar = useCalendar();
  const { animation } = useContext(DoorOpenerContext);
  const isPreview = calendar.viewer !== 'recipient';
  const nextReadyDoor = findNextReadyDoor(calendar);
  const nextLockedDoor = findNextLockedDoor(calendar);

  return calendar.doors.map((door) => {
    const status = getDoorStatus(calendar, door);
    const description = isPreview
      ? formatDayAndMonth(door.unlockAt, calendar.timeZone)
      : STATUS_LABELS[status];
    return {
      door,
      status,
      label: `Door ${door.index}, ${description}`,
      color: getDoorColor(calendar.cardColor, door.index, door.doorStyle),
      isColorChosen: calendar.cardColor !== 'mixed' || door.doorStyle?.color !== undefined,
      pattern: getDoorPattern(calendar.scene, door.index),
      motion: animation?.doorIndex === door.index ? animation.motion : undefined,
      isGlowing: status === 'ready' && !isPreview,
      isHighlighted: door === nextReadyDoor && !isPreview,
      hasCountdown: door === nextLockedDoor,
      dateText: isPreview ? formatShortDate(door.unlockAt, calendar.timeZone) : null,
    };
  });
}

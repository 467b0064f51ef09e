import type { VNode } from 'preact';
import { LinkButton } from '../components/button';
import { Countdown } from '../components/countdown';
import { formatLongDate, formatUnlockTime } from '../format/dates';
import { useCalendar } from '../state/page-context';
import styles from './calendar-lead.module.css';
import { findNextLockedDoor, isOpened } from './door-status';
import { ReminderLink } from './reminder-link';

/** What the header adds before the first door unlocks and after the last one is opened. */
export function CalendarLead(): VNode | null {
  const calendar = useCalendar();
  const nextLockedDoor = findNextLockedDoor(calendar);

  if (nextLockedDoor?.index === 1) {
    return (
      <div class={styles.lead}>
        <Countdown endsAt={nextLockedDoor.unlockAt} />
        <p>The first one opens on {formatUnlockTime(nextLockedDoor.unlockAt)}.</p>
        <ReminderLink />
      </div>
    );
  }
  if (calendar.viewer === 'recipient' && calendar.doors.every(isOpened)) {
    return (
      <div class={styles.lead}>
        <p class={styles.farewell}>all {calendar.length}, made just for you</p>
        <LinkButton href="#album">Open your album</LinkButton>
        {calendar.purgeAt && <p>Save it before {formatLongDate(calendar.purgeAt)}, when it’s deleted.</p>}
      </div>
    );
  }
  return null;
}

import type { VNode } from 'preact';
import { findNextLockedDoor } from '../calendar/door-status';
import { ReminderLink } from '../calendar/reminder-link';
import { formatLongDate } from '../format/dates';
import { KeepOverlay } from '../keep/keep-overlay';
import { openOverlay, useRouteSegments } from '../navigation/route';
import { useCalendar } from '../state/page-context';
import styles from './calendar-footer.module.css';
import { KeepCard } from './keep-card';
import { LegalLinks } from './legal-links';
import { ReportOverlay } from './report-overlay';

export function CalendarFooter(): VNode {
  const calendar = useCalendar();
  const segments = useRouteSegments();
  const { purgeAt, keepStatus } = calendar;

  // A preview has nothing to keep, report or be reminded of; the footer only clears the tab bar.
  if (calendar.viewer !== 'recipient') {
    return (
      <footer class={styles.footer}>
        <p class={styles.note}>
          This is how {calendar.recipientName} will see it, one door a day. Nothing you tap here is saved.
        </p>
      </footer>
    );
  }
  return (
    <footer class={styles.footer}>
      {keepStatus !== 'unavailable' && <KeepCard onClick={() => openOverlay('keep')} />}
      {findNextLockedDoor(calendar) && <ReminderLink />}
      {purgeAt && (
        <p class={styles.note}>This calendar is here until {formatLongDate(purgeAt)}. Then it’s deleted.</p>
      )}
      <LegalLinks>
        <button onClick={() => openOverlay('report')}>Report</button>
      </LegalLinks>
      {segments.includes('keep') && <KeepOverlay />}
      {segments.includes('report') && <ReportOverlay />}
    </footer>
  );
}

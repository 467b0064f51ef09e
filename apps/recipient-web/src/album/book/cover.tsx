import type { RecipientCalendar } from '@advent/domain/schemas/recipient';
import type { VNode } from 'preact';
import { getImageUrl } from '../../api/media-url';
import { formatDayAndMonth } from '../../format/dates';
import styles from './cover.module.css';

const LONG_TITLE_LENGTH = 28;

function formatDateRange({ doors, timeZone }: RecipientCalendar): string {
  const outerDoors = [...doors.slice(0, 1), ...doors.slice(-1)];
  return outerDoors.map((door) => formatDayAndMonth(door.unlockAt, timeZone)).join(' – ');
}

/** The creator's cover photo, or else the calendar's scene. */
export function Cover({ calendar }: { calendar: RecipientCalendar }): VNode {
  const { title, recipientName, cover } = calendar;
  const photoStyle = cover && {
    background: `url("${getImageUrl(cover, 'medium')}") center / cover ${cover.placeholderColor ?? ''}`,
  };
  return (
    <div class={styles.cover}>
      <div class={cover ? styles.photo : styles.scene} style={photoStyle ?? undefined} />
      <div class={styles.masthead}>
        <p class={styles.label}>The album</p>
        <h2 class={`display ${styles.title}`} dir="auto" data-long={title.length > LONG_TITLE_LENGTH}>
          {title}
        </h2>
        <p class={styles.dedication}>
          for <bdi>{recipientName}</bdi>
        </p>
      </div>
      <p class={`${styles.label} ${styles.dates}`}>{formatDateRange(calendar)}</p>
    </div>
  );
}

export function Endpaper({ isComplete }: { isComplete: boolean }): VNode {
  return (
    <div class={styles.cover}>
      <div class={styles.scene} />
      <p class={`${styles.dedication} ${styles.farewell}`}>{isComplete ? 'with love' : 'more to come'}</p>
    </div>
  );
}

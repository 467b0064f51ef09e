import type { Media } from '@advent/domain/schemas/media';
import type { VNode } from 'preact';
import { getImageUrl } from '../api/media-url';
import { useCalendar } from '../state/page-context';
import styles from './calendar-header.module.css';
import { CalendarLead } from './calendar-lead';
import { getStatusLine } from './status-line';

const LONG_TITLE_LENGTH = 28;

function CoverPhoto({ cover }: { cover: Media }): VNode {
  return (
    <img
      class={styles.cover}
      src={getImageUrl(cover, 'medium')}
      alt=""
      style={{ backgroundColor: cover.placeholderColor }}
      fetchpriority="low"
    />
  );
}

export function CalendarHeader(): VNode {
  const calendar = useCalendar();
  return (
    <header class={styles.header} data-layout={calendar.style}>
      <div class={styles.text}>
        <p class={`eyebrow ${styles.eyebrow}`}>
          For <bdi>{calendar.recipientName}</bdi>
        </p>
        <h1
          tabIndex={-1}
          class={`display ${styles.title}`}
          dir="auto"
          data-long={calendar.title.length > LONG_TITLE_LENGTH}
        >
          {calendar.title}
        </h1>
        <p class={`muted ${styles.status}`} role="status">
          {getStatusLine(calendar)}
        </p>
        <CalendarLead />
      </div>
      {calendar.cover ? <CoverPhoto cover={calendar.cover} /> : <div class={styles.illustration} />}
    </header>
  );
}

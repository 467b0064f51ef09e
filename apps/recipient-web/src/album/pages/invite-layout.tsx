import type { VNode } from 'preact';
import { formatDateAndTime } from '../../format/dates';
import type { LayoutProps } from './album-context';
import { Dateline, PageFrame } from './page-frame';
import { Passage } from './passage';
import styles from './type-layouts.module.css';

export function InviteLayout({ page, content }: LayoutProps<'invite'>): VNode {
  return (
    <PageFrame page={page} color="cream" class={styles.invite}>
      <div class={styles.map} />
      <div class={styles.invitation}>
        <p class={styles.greeting}>You’re invited</p>
        <Passage text={content.placeName} typeface="headline" />
        {page.eventAt && (
          <p class={styles.eventTime}>{formatDateAndTime(page.eventAt, content.eventTimeZone)}</p>
        )}
        <Passage text={content.text} typeface="script" />
      </div>
      <Dateline page={page} label="An invitation" />
    </PageFrame>
  );
}

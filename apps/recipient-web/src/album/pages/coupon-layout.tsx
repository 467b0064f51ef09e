import type { VNode } from 'preact';
import { useContext } from 'preact/hooks';
import { formatDayAndMonth } from '../../format/dates';
import { AlbumContext, type LayoutProps } from './album-context';
import styles from './card-layouts.module.css';
import { PatternFill } from './figure';
import { Dateline, PageFrame } from './page-frame';
import { Passage } from './passage';

export function CouponLayout({ page, content }: LayoutProps<'coupon'>): VNode {
  const { album } = useContext(AlbumContext);
  const color = content.doorStyle?.color ?? 'cranberry';
  return (
    <PageFrame page={page} color={color}>
      <Dateline page={page} label="A coupon" />
      <div class={styles.backdrop}>
        <PatternFill page={page} color={color} />
        <div class={styles.ticket}>
          <div class={styles.ticketFace}>
            <p class={styles.kicker}>Good for one</p>
            <Passage text={content.title} typeface="headline" />
            <Passage text={content.text} typeface="script" />
          </div>
          <p class={styles.stub}>
            <span>
              {page.redeemedAt ? formatDayAndMonth(page.redeemedAt, album.timeZone) : 'Not used yet'}
            </span>
            {page.redeemedAt ? (
              <b class={styles.stamp}>Used</b>
            ) : (
              <span>No. {String(page.doorIndex).padStart(2, '0')}</span>
            )}
          </p>
        </div>
      </div>
    </PageFrame>
  );
}

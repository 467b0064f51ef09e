import type { CardColor } from '@advent/domain/options';
import type { DoorContentOf } from '@advent/domain/schemas/door';
import type { VNode } from 'preact';
import { formatDayAndMonth } from '../../format/dates';
import { Headline } from './note';
import styles from './ticket.module.css';

interface TicketProps {
  coupon: DoorContentOf<'coupon'>;
  color: CardColor;
  doorIndex: number;
  redeemedAt: string | null;
}

export function UsedStamp(): VNode {
  return <span class={`eyebrow ${styles.stamp}`}>Used</span>;
}

export function Ticket({ coupon, color, doorIndex, redeemedAt }: TicketProps): VNode {
  return (
    <div class={styles.shadow}>
      <div class={`patterned ${styles.ticket}`} data-card-color={color} data-pattern="stars">
        <div class={styles.face}>
          <p class={`eyebrow ${styles.eyebrow}`}>Good for one</p>
          <Headline text={coupon.title} />
          {coupon.text && <p dir="auto">{coupon.text}</p>}
        </div>
        <p class={`eyebrow ${styles.stub}`}>
          <span>No. {String(doorIndex).padStart(2, '0')}</span>
          <span>{redeemedAt ? formatDayAndMonth(redeemedAt) : 'Single use'}</span>
        </p>
      </div>
      {redeemedAt && (
        <div class={styles.stampPosition}>
          <UsedStamp />
        </div>
      )}
    </div>
  );
}

import type { CardColor } from '@advent/domain/options';
import type { DoorContentOf } from '@advent/domain/schemas/door';
import type { OpenedDoor } from '@advent/domain/schemas/recipient';
import type { ComponentChildren, VNode } from 'preact';
import { RequestStatus } from '../components/request-status';
import { Spinner } from '../components/spinner';
import { getMapUrl } from '../doors/objects/invitation';
import { UsedStamp } from '../doors/objects/ticket';
import { useDoorColor } from '../doors/use-door-color';
import { formatDateAndTime, formatDayAndMonth } from '../format/dates';
import { getDoorSegment, openOverlay } from '../navigation/route';
import styles from './ticket-rows.module.css';
import { useRedemption } from './use-redemption';

interface TicketRowProps {
  doorIndex: number;
  color: CardColor;
  title: string;
  detail: string;
  /** The stub's content. */
  children: ComponentChildren;
}

function TicketRow({ doorIndex, color, title, detail, children }: TicketRowProps): VNode {
  return (
    <div class={`patterned ${styles.ticket}`} data-card-color={color} data-pattern="stars">
      <button class={styles.summary} onClick={() => openOverlay(getDoorSegment(doorIndex))}>
        <span class={`display ${styles.title}`} dir="auto">
          {title}
        </span>
        <span class={styles.detail}>{detail}</span>
      </button>
      {children}
    </div>
  );
}

export function CouponRow({ door, coupon }: { door: OpenedDoor; coupon: DoorContentOf<'coupon'> }): VNode {
  const { request, redeem } = useRedemption(door);
  const { redeemedAt } = door;
  const doorColor = useDoorColor(door);
  const color = redeemedAt ? 'cream' : doorColor;
  const terms = redeemedAt ? `Used on ${formatDayAndMonth(redeemedAt)}` : coupon.text;
  const detail = terms ? `Door ${door.index} · ${terms}` : `Door ${door.index}`;
  return (
    <li class={styles.item}>
      <TicketRow doorIndex={door.index} color={color} title={coupon.title} detail={detail}>
        {redeemedAt ? (
          <span class={styles.stub}>
            <UsedStamp />
          </span>
        ) : (
          <button class={styles.stub} aria-label={`Redeem ${coupon.title}`} onClick={redeem}>
            {request.isPending ? <Spinner /> : 'Redeem'}
          </button>
        )}
      </TicketRow>
      <RequestStatus request={request} />
    </li>
  );
}

export function InviteRow({ door, invite }: { door: OpenedDoor; invite: DoorContentOf<'invite'> }): VNode {
  const detail = door.eventAt ? formatDateAndTime(door.eventAt, invite.eventTimeZone) : '';
  return (
    <li class={styles.item}>
      <TicketRow doorIndex={door.index} color="pine" title={invite.placeName} detail={detail}>
        <a
          class={styles.stub}
          href={getMapUrl(invite)}
          target="_blank"
          rel="noreferrer"
          aria-label={`Map of ${invite.placeName}`}
        >
          Map
        </a>
      </TicketRow>
    </li>
  );
}

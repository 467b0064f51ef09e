import { Ticket } from 'lucide-preact';
import type { ComponentChildren, VNode } from 'preact';
import { isOpened } from '../calendar/door-status';
import { Message } from '../components/message';
import { useCalendar } from '../state/page-context';
import { CouponRow, InviteRow } from './ticket-rows';
import styles from './coupons-screen.module.css';

function TicketSection({ title, children }: { title: string; children: ComponentChildren[] }): VNode | null {
  if (children.length === 0) return null;
  return (
    <section class={styles.section}>
      <h2 class="eyebrow muted">{title}</h2>
      <ul class={styles.list}>{children}</ul>
    </section>
  );
}

function EmptyState(): VNode {
  return (
    <div class={styles.empty}>
      <div class={styles.emptyTicket}>
        <Ticket size={44} strokeWidth={1.4} />
      </div>
      <Message headingTag="h2" title="None just yet">
        Coupons and invitations that you find behind the doors will be waiting here.
      </Message>
    </div>
  );
}

export function CouponsScreen(): VNode {
  const openedDoors = useCalendar().doors.filter(isOpened);
  const coupons = openedDoors.flatMap((door) =>
    door.content?.type === 'coupon' ? [{ door, coupon: door.content }] : [],
  );
  const invites = openedDoors.flatMap((door) =>
    door.content?.type === 'invite' ? [{ door, invite: door.content }] : [],
  );

  function renderCouponRows(isUsed: boolean): VNode[] {
    return coupons
      .filter(({ door }) => Boolean(door.redeemedAt) === isUsed)
      .map((props) => <CouponRow key={props.door.index} {...props} />);
  }

  return (
    <main class={styles.screen}>
      <h1 class={`display ${styles.title}`}>Your coupons</h1>
      {coupons.length + invites.length === 0 && <EmptyState />}
      <TicketSection title="Ready to use">{renderCouponRows(false)}</TicketSection>
      <TicketSection title="Invitations">
        {invites.map((props) => (
          <InviteRow key={props.door.index} {...props} />
        ))}
      </TicketSection>
      <TicketSection title="Used">{renderCouponRows(true)}</TicketSection>
    </main>
  );
}

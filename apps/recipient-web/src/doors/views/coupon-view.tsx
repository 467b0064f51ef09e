import type { DoorContentOf } from '@advent/domain/schemas/door';
import type { OpenedDoor } from '@advent/domain/schemas/recipient';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { Button } from '../../components/button';
import { RequestStatus } from '../../components/request-status';
import { useRedemption } from '../../coupons/use-redemption';
import { formatLongDate } from '../../format/dates';
import { Ticket } from '../objects/ticket';
import { useDoorColor } from '../use-door-color';
import styles from './views.module.css';

interface CouponViewProps {
  door: OpenedDoor;
  coupon: DoorContentOf<'coupon'>;
}

export function CouponView({ door, coupon }: CouponViewProps): VNode {
  const { request, redeem } = useRedemption(door);
  const color = useDoorColor(door);
  const { redeemedAt } = door;
  const [isFirstUse, setIsFirstUse] = useState(false);

  function handleRedeemClick(): void {
    setIsFirstUse(!redeemedAt);
    if (!redeemedAt) redeem();
  }

  function getStatusText(): string {
    if (!redeemedAt) return 'It works once, so save it for the right moment.';
    if (isFirstUse && !request.errorCode) return 'Enjoy! We’ve let them know.';
    return `Already used on ${formatLongDate(redeemedAt)}.`;
  }

  return (
    <>
      <Ticket coupon={coupon} color={color} doorIndex={door.index} redeemedAt={redeemedAt} />
      <div class={styles.stack}>
        {!redeemedAt && <RequestStatus request={request} />}
        <Button
          variant={redeemedAt ? 'secondary' : 'primary'}
          isPending={request.isPending}
          onClick={handleRedeemClick}
        >
          {redeemedAt ? 'Redeemed' : 'Redeem'}
        </Button>
        <p class={styles.hint} role="status">
          {getStatusText()}
        </p>
      </div>
    </>
  );
}

import { RETENTION_DAYS } from '@advent/domain/limits';
import type { Product } from '@advent/domain/options';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Send from 'lucide-react-native/icons/send';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { useConnection } from '../../store/hooks';
import { CheckoutNotice } from './checkout-notice';
import { type Checkout, useCheckout } from './use-checkout';

const PRODUCT_DETAILS = {
  send: {
    icon: Send,
    verb: 'send',
    creditLabel: 'Send with your credit',
    terms: `One payment. Lasts until ${RETENTION_DAYS} days after the last door.`,
  },
  keep: {
    icon: InfinityIcon,
    verb: 'keep it',
    creditLabel: 'Keep it with your credit',
    terms: 'One payment. No subscription.',
  },
};

function getButtonProps(checkout: Checkout, product: Product): ComponentProps<typeof Button> {
  const { status, price, hasCredit, startPurchase: onPress } = checkout;
  const { icon, verb, creditLabel } = PRODUCT_DETAILS[product];
  if (status === 'purchasing') return { label: 'One moment…', isBusy: true, onPress };
  if (status === 'verifying') return { label: 'Confirming your payment…', isBusy: true, onPress };
  if (status === 'unverified') return { label: 'Try again', onPress };
  if (hasCredit) return { label: creditLabel, icon, onPress };
  // A declined request is never reported, so paying must remain possible.
  if (status === 'pending') return { label: 'Pay another way', variant: 'secondary', onPress };
  if (price) return { label: `Pay ${price} and ${verb}`, icon, onPress };
  if (status === 'unavailable') return { label: 'Try again', onPress: checkout.reloadPrice };
  return { label: 'Getting the price…', isBusy: true, onPress };
}

interface PaymentFooterProps {
  product: Product;
  calendarId: string;
  /** Why a new payment cannot start. It does not block confirming one that is already made. */
  disabledReason?: string | null;
}

export function PaymentFooter({ product, calendarId, disabledReason }: PaymentFooterProps): ReactElement {
  const checkout = useCheckout({ product, calendarId });
  const isOffline = useConnection() === 'offline';
  const buttonProps = getButtonProps(checkout, product);
  const isPaymentStarted = ['purchasing', 'verifying', 'unverified'].includes(checkout.status);
  const blockingReason = isOffline ? 'Connect to the internet to continue.' : disabledReason;

  if (blockingReason && !isPaymentStarted) {
    return <Button {...buttonProps} isBusy={false} disabledReason={blockingReason} />;
  }
  return (
    <>
      <CheckoutNotice checkout={checkout} />
      <Button {...buttonProps} />
      <Text variant="caption" color="textMuted" isCentered maxFontSizeMultiplier={1.4}>
        {checkout.hasCredit ? 'An earlier purchase covers this one.' : PRODUCT_DETAILS[product].terms}
      </Text>
    </>
  );
}

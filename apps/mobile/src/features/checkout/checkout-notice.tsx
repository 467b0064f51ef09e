import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ComponentProps, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getErrorText } from '../../api/error-text';
import { Banner } from '../../components/banner';
import type { Checkout, CheckoutStatus } from './use-checkout';

type Notice = ComponentProps<typeof Banner>;

const NOTICES: Partial<Record<CheckoutStatus, Notice>> = {
  cancelled: { icon: Info, title: 'Payment cancelled.', message: 'You haven’t been charged.' },
  pending: {
    icon: Hourglass,
    title: 'Waiting for approval.',
    message: 'We’ll finish as soon as the store approves your payment. There’s no need to pay again.',
  },
  unavailable: {
    icon: Store,
    tone: 'danger',
    title: 'The store isn’t available.',
    message: 'Check that you’re signed in to it and that purchases are allowed on this phone.',
  },
  unverified: {
    icon: ShieldCheck,
    title: 'Your payment is safe.',
    message: 'We couldn’t confirm it yet. Trying again costs nothing.',
  },
  rejected: {
    icon: CircleAlert,
    tone: 'danger',
    title: 'The store didn’t confirm that payment.',
    message: 'If you were charged, try Restore purchases in Settings later, or ask the store for a refund.',
  },
  credited: {
    icon: Ticket,
    title: 'Your payment is saved as a credit.',
    message: 'It couldn’t be used on this calendar just now. You won’t pay again to use it.',
  },
};

export function CheckoutNotice({ checkout }: { checkout: Checkout }): ReactElement | null {
  const notice: Notice | undefined =
    checkout.status === 'failed'
      ? { icon: CircleAlert, tone: 'danger', message: getErrorText(checkout.error) }
      : NOTICES[checkout.status];
  if (!notice) return null;
  return (
    <ScrollView alwaysBounceVertical={false} style={styles.notice}>
      <Banner {...notice} />
    </ScrollView>
  );
}

// With large text, an unbounded notice would push the footer over the whole screen.
const styles = StyleSheet.create({ notice: { maxHeight: 160 } });

import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { type CalendarProps, createCalendarRoute } from '../../components/calendar-route';
import { navigateBack } from '../../components/navigate-back';
import { SentView } from '../share/sent-view';
import { CheckoutView } from './checkout-view';

function SendContent({ calendar }: CalendarProps): ReactElement {
  const [wasDraft] = useState(calendar.status === 'draft');
  if (!calendar.server?.shareToken) return <CheckoutView calendar={calendar} />;
  return (
    <SentView
      calendar={calendar.server}
      shareToken={calendar.server.shareToken}
      onDone={wasDraft ? () => router.dismissTo('/') : navigateBack}
    />
  );
}

export const SendScreen = createCalendarRoute(SendContent);

import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { Banner } from '../../components/banner';
import { usePreferences } from '../../store/hooks';

/** Follows a purchase until the code has been viewed. */
export function RecoveryOffer(): ReactElement | null {
  if (usePreferences().hasViewedRecoveryCode) return null;
  return (
    <Banner
      icon={KeyRound}
      title="Save your recovery code."
      message="There’s no account, so it’s how you get your calendars back on a new phone."
      action={{ label: 'Get my code', onPress: () => router.push('/settings/recovery') }}
    />
  );
}

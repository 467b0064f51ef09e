import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { Banner } from '../../components/banner';
import { Chip } from '../../components/chip';
import { usePreferences } from '../../store/hooks';

function openRecoveryCode(): void {
  router.navigate('/settings/recovery');
}

/** Shown on the screens that follow a purchase, until the code has been viewed. */
export function RecoveryOffer({ isCompact }: { isCompact?: boolean }): ReactElement | null {
  if (usePreferences().hasViewedRecoveryCode) return null;
  if (isCompact)
    return <Chip role="button" icon={KeyRound} label="Save your recovery code" onPress={openRecoveryCode} />;
  return (
    <Banner
      icon={KeyRound}
      title="Save your recovery code."
      message="There’s no account, so it’s how you get your calendars back on a new phone."
      action={{ label: 'Get my code', onPress: openRecoveryCode }}
    />
  );
}

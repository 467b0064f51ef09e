import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Banner } from '../../components/banner';
import { List } from '../../components/list';
import { SwitchRow } from '../../components/switch-row';
import { useServices } from '../../services/use-services';
import { useActions, usePreferences } from '../../store/hooks';
import { useNotificationPermission } from '../notifications/use-notification-permission';
import { SettingsSection } from './settings-section';

export function NotificationSettings(): ReactElement {
  const { openSettings } = useServices();
  const { setPreferences } = useActions();
  const { notificationsEnabled, hasRequestedNotifications } = usePreferences();
  const { permission, requestPermission } = useNotificationPermission();
  // Android lets an app ask again after one refusal, so the permission is then still `undetermined`.
  const isBlocked = permission === 'denied' || (permission === 'undetermined' && hasRequestedNotifications);

  function handleChange(isEnabled: boolean): void {
    setPreferences({ notificationsEnabled: isEnabled });
    if (isEnabled && permission === 'undetermined') void requestPermission();
  }

  return (
    <SettingsSection
      title="Notifications"
      footnote="Alerts can arrive late while the app is closed. Activity always has everything."
    >
      <List>
        <SwitchRow
          label="Allow notifications"
          detail="Opened doors, reactions, coupons and reminders"
          value={notificationsEnabled}
          onChange={handleChange}
        />
      </List>
      {notificationsEnabled && isBlocked && (
        <Banner
          icon={BellOff}
          message="Your phone is blocking notifications from this app."
          action={{ label: 'Open phone settings', onPress: () => void openSettings() }}
        />
      )}
    </SettingsSection>
  );
}

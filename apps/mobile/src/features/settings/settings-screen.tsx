import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Header } from '../../components/header';
import { List, ListRow } from '../../components/list';
import { Screen } from '../../components/screen';
import { Segmented } from '../../components/segmented';
import { useServices } from '../../services/use-services';
import { useActions, usePreferences } from '../../store/hooks';
import { DeleteDataRow } from './delete-data-row';
import { NotificationSettings } from './notification-settings';
import { RestorePurchasesRow } from './restore-purchases-row';
import { SettingsSection } from './settings-section';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen(): ReactElement {
  const { apiUrl } = useServices();
  const { setPreferences } = useActions();
  const preferences = usePreferences();

  return (
    <Screen header={<Header title="Settings" />}>
      <SettingsSection title="Appearance">
        <Segmented
          accessibilityLabel="Theme"
          options={THEME_OPTIONS}
          value={preferences.theme}
          onChange={(theme) => setPreferences({ theme })}
        />
      </SettingsSection>
      <NotificationSettings />
      <SettingsSection title="Your calendars">
        <List>
          <ListRow
            icon={KeyRound}
            label="Recovery code"
            detail="Move your calendars to a new phone"
            onPress={() => router.navigate('/settings/recovery')}
          />
          <RestorePurchasesRow />
        </List>
      </SettingsSection>
      <SettingsSection title="Privacy" footnote="No account, no ads, no tracking.">
        <List>
          <ListRow
            icon={ShieldCheck}
            label="Privacy policy"
            onPress={() => void Linking.openURL(`${apiUrl}/privacy`)}
          />
          <ListRow
            icon={FileText}
            label="Terms of use"
            onPress={() => void Linking.openURL(`${apiUrl}/terms`)}
          />
          <DeleteDataRow />
        </List>
      </SettingsSection>
    </Screen>
  );
}

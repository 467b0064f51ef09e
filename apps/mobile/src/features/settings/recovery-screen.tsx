import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { Header } from '../../components/header';
import { List, ListRow } from '../../components/list';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { RecoveryCodeCard } from './recovery-code-card';
import { SettingsSection } from './settings-section';

export function RecoveryScreen(): ReactElement {
  return (
    <Screen header={<Header title="Recovery code" />}>
      <Text role="heading" variant="title">
        Your spare key
      </Text>
      <Text color="textMuted">
        There’s no account, so this code is how you get your calendars and purchases back if you lose or
        change your phone.
      </Text>
      <RecoveryCodeCard />
      <Text variant="caption" color="textMuted" isCentered>
        Keep it somewhere private, like your password manager. Anyone who has it can read and delete your
        calendars.
      </Text>
      <SettingsSection title="Moving from another phone?">
        <List>
          <ListRow
            icon={Smartphone}
            label="Enter a recovery code"
            onPress={() => router.navigate('/settings/enter-code')}
          />
        </List>
      </SettingsSection>
    </Screen>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/text';

interface SettingsSectionProps {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function SettingsSection({ title, footnote, children }: SettingsSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="eyebrow" color="textMuted">
        {title}
      </Text>
      {children}
      {footnote ? (
        <Text variant="caption" color="textMuted">
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 10, paddingTop: 6 } });

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';

export function FieldGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <Text role="heading" variant="label">
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 8 } });

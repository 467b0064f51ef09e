import type { DoorType } from '@advent/domain/schemas/door';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOOR_TYPE_DETAILS } from '../../components/door-types';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/use-theme';
import type { DoorContext } from './door-props';
import { SyncStatus } from './sync-status';

interface DoorToolbarProps {
  door: DoorContext;
  type: DoorType;
  onChangeType: () => void;
}

export function DoorToolbar({ door, type, onChangeType }: DoorToolbarProps): ReactElement {
  const { colors } = useTheme();
  const { label, icon: Icon } = DOOR_TYPE_DETAILS[type];
  return (
    <View style={styles.toolbar}>
      <Touchable
        accessibilityLabel={`${label}, change type`}
        onPress={onChangeType}
        style={styles.typeButton}
      >
        <Icon size={18} color={colors.primary} />
        <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
        <ChevronDown size={16} color={colors.primary} />
      </Touchable>
      <SyncStatus door={door} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    marginTop: -4,
    marginBottom: -12,
  },
  typeButton: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/use-theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: LucideIcon;
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled,
  icon: Icon,
  role = 'radio',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      haptic="selection"
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      {Icon && <Icon size={16} color={colors[color]} />}
      <Text variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.row}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surfaceVariant,
  },
  selected: { backgroundColor: colors.text },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1, fontSize: 14, lineHeight: 20 },
}));

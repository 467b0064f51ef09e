import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../theme/metrics';
import { THEMES, useTheme } from '../theme/use-theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
  variant?: 'filled' | 'plain' | 'onNight';
}

export function IconButton({
  icon: Icon,
  isDisabled,
  variant = 'filled',
  ...props
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  const { colors } = variant === 'onNight' ? THEMES.dark : theme;
  return (
    <Touchable
      disabled={isDisabled}
      style={[
        styles.button,
        variant !== 'plain' && { backgroundColor: colors.surfaceVariant },
        isDisabled && styles.disabled,
      ]}
      {...props}
    >
      <Icon size={20} color={colors.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});

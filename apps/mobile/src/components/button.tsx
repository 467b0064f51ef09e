import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { FONTS } from '../theme/fonts';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../theme/metrics';
import { useTheme } from '../theme/use-theme';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surfaceVariant', content: 'text' },
  destructive: { fill: 'surfaceVariant', content: 'danger' },
  plain: { fill: null, content: 'primary' },
} as const;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isBusy?: boolean;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Disables the button and is shown beneath it. */
  disabledReason?: string | null;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'primary', icon: Icon, trailingIcon: TrailingIcon, disabledReason } = props;
  const { isBusy = false, isCompact = false } = props;
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  const isDisabled = Boolean(props.isDisabled) || Boolean(disabledReason);
  const iconProps = { size: isCompact ? 17 : 20, color: colors[content] };

  return (
    <View style={[styles.container, props.style]}>
      <Touchable
        accessibilityLabel={props.accessibilityLabel ?? label}
        accessibilityHint={disabledReason ?? undefined}
        aria-busy={isBusy}
        disabled={isDisabled || isBusy}
        haptic={variant === 'primary' ? 'impact' : undefined}
        onPress={props.onPress}
        style={[
          styles.button,
          isCompact && styles.compactButton,
          fill && { backgroundColor: colors[fill] },
          isDisabled && styles.disabled,
        ]}
      >
        {isBusy ? <ActivityIndicator color={colors[content]} /> : Icon && <Icon {...iconProps} />}
        <Text
          variant="bodyStrong"
          color={content}
          isCentered
          style={[
            styles.label,
            variant === 'primary' && styles.primaryLabel,
            isCompact && styles.compactLabel,
          ]}
        >
          {label}
        </Text>
        {TrailingIcon && <TrailingIcon {...iconProps} />}
      </Touchable>
      {disabledReason ? (
        <Text variant="caption" color="textMuted" isCentered>
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  button: {
    minHeight: 54,
    borderRadius: 27,
    paddingHorizontal: 20,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compactButton: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16, gap: 6 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
  primaryLabel: { fontFamily: FONTS.bold, fontSize: 17 },
  compactLabel: { fontSize: 14.5, lineHeight: 20 },
});

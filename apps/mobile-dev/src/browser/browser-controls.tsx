import type { DateTimePickerProps, WebViewProps } from '@advent/mobile/src/services/control-props';
import { FONTS } from '@advent/mobile/src/theme/fonts';
import { useTheme } from '@advent/mobile/src/theme/use-theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, value, onChange, accessibilityLabel, minimumDate, disabled } = props;
  const { colors, isDark } = useTheme();
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={value}
      min={minimumDate}
      disabled={disabled}
      onChange={({ target }) => {
        // Like the native pickers, it never reports an empty value or one before the minimum.
        if (target.value !== '' && target.validity.valid) onChange(target.value);
      }}
      style={{
        height: 44,
        padding: '0 12px',
        border: 0,
        borderRadius: 12,
        font: `16px ${FONTS.semiBold}`,
        color: disabled ? colors.textMuted : colors.text,
        background: colors.surfaceVariant,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}

export function BrowserWebView({ url, accessibilityLabel, onLoad, style }: WebViewProps): ReactNode {
  return (
    <View style={[{ flex: 1 }, style]}>
      <iframe src={url} title={accessibilityLabel} onLoad={onLoad} style={{ flex: 1, border: 0 }} />
    </View>
  );
}

import { countCodePoints, truncateCodePoints } from '@advent/domain/text';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { FONTS } from '../theme/fonts';
import { RADII } from '../theme/metrics';
import { useTheme } from '../theme/use-theme';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

const COUNTER_THRESHOLD_RATIO = 0.8;

interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Replaces `maxLength`, which counts UTF-16 code units and so disagrees with the server on emoji. */
  maxCodePoints: number;
  error?: string | null;
  hint?: string;
  icon?: LucideIcon;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, maxCodePoints, error, hint, icon: Icon, style, ...inputProps } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const codePointCount = countCodePoints(props.value);
  const message = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text variant="label" aria-hidden style={styles.label}>
          {label}
        </Text>
        {codePointCount >= maxCodePoints * COUNTER_THRESHOLD_RATIO && (
          <Text variant="caption" color={codePointCount >= maxCodePoints ? 'danger' : 'textMuted'}>
            {codePointCount} / {maxCodePoints}
          </Text>
        )}
      </View>
      <View>
        <TextInput
          aria-label={label}
          accessibilityHint={message}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onChangeText={(text) => {
            props.onChangeText(truncateCodePoints(text, maxCodePoints));
          }}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[
            styles.input,
            props.multiline && styles.multiline,
            Icon && styles.inputWithIcon,
            isFocused && styles.focused,
            Boolean(error) && styles.invalid,
            style,
          ]}
        />
        {Icon && (
          <View style={styles.icon}>
            <Icon size={20} color={colors.textMuted} />
          </View>
        )}
      </View>
      {message ? (
        <Text variant="caption" color={error ? 'danger' : 'textMuted'} role={error ? 'alert' : undefined}>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  field: { gap: 8 },
  labelRow: { flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
  input: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONTS.regular,
    fontSize: 16,
  },
  multiline: { minHeight: 96, paddingTop: 14, textAlignVertical: 'top' },
  inputWithIcon: { paddingLeft: 46 },
  focused: {
    borderColor: colors.primary,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.primary,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  icon: {
    position: 'absolute',
    left: 16,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));

import { formatPlainDate } from '@advent/domain/plain-date';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { createStyles } from '../../theme/create-styles';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/use-theme';
import type { DateTimePickerProps } from '../control-props';

// The pickers work with `Date` objects in the phone's zone. No zone changes its offset at noon or on this day.
const NEUTRAL_TIME = '12:00';
const NEUTRAL_DATE = '2026-06-15';

function toPickerDate(mode: DateTimePickerProps['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value}T${NEUTRAL_TIME}:00` : `${NEUTRAL_DATE}T${value}:00`);
}

function toPlainValue(mode: DateTimePickerProps['mode'], date: Date): string {
  const pad = (value: number): string => String(value).padStart(2, '0');
  if (mode === 'time') return `${pad(date.getHours())}:${pad(date.getMinutes())}`;
  return `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;
}

/** The compact system picker on iOS, and a button that opens the system dialog on Android. */
export function NativeDateTimePicker({
  mode,
  value,
  onChange,
  accessibilityLabel,
  minimumDate,
  disabled,
}: DateTimePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const pickerProps = {
    mode,
    value: toPickerDate(mode, value),
    minimumDate: minimumDate ? toPickerDate('date', minimumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(toPlainValue(mode, date)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        accessibilityLabel={accessibilityLabel}
        disabled={disabled}
      />
    );
  }
  const valueText = mode === 'date' ? formatPlainDate(value, 'D MMM YYYY') : value;
  return (
    <Touchable
      accessibilityLabel={`${accessibilityLabel}, ${valueText}`}
      disabled={disabled}
      style={styles.button}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
    >
      <Text variant="bodyStrong" color={disabled ? 'textMuted' : 'text'}>
        {valueText}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: 12,
    backgroundColor: colors.surfaceVariant,
  },
}));

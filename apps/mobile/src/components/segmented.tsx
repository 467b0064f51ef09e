import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../theme/metrics';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedProps<T> {
  accessibilityLabel: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
  isDisabled?: boolean;
}

export function Segmented<T>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, isDisabled && styles.disabled]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            haptic="selection"
            onPress={() => {
              if (!isSelected) onChange(option.value);
            }}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'text' : 'textMuted'}
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: 14, backgroundColor: colors.surfaceVariant },
  disabled: { opacity: DISABLED_OPACITY },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', padding: 4, borderRadius: 11 },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: '0 1px 4px #00000022' },
}));

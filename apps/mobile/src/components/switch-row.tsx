import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { THEMES, useTheme } from '../theme/use-theme';
import { ListRow } from './list';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ label, detail, value, onChange, isDisabled }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      label={label}
      detail={detail}
      isDisabled={isDisabled}
      trailing={
        <Switch
          role="switch"
          aria-label={label}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
          thumbColor={THEMES.light.colors.surface}
        />
      }
    />
  );
}

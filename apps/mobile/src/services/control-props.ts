import type { StyleProp, ViewStyle } from 'react-native';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. */
  value: string;
  onChange: (value: string) => void;
  accessibilityLabel: string;
  minimumDate?: string;
  disabled?: boolean;
}

export interface WebViewProps {
  url: string;
  accessibilityLabel: string;
  onLoad: () => void;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}

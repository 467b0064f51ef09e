import { TextInput, View } from 'react-native';
import type { DateTimePickerProps, WebViewProps } from '../../src/services/control-props';

/** Choose a value with `fireEvent.changeText`. */
export function TestDateTimePicker({ onChange, disabled, ...props }: DateTimePickerProps) {
  return <TextInput {...props} editable={!disabled} onChangeText={onChange} />;
}

/** Exposes `props.url`; `fireEvent(element, 'load')` and `'error'` call its handlers. */
export function TestWebView(props: WebViewProps) {
  return <View {...props} />;
}

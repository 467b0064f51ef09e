import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeDateTimePicker } from '../../src/services/native/native-date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: require('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props that the platform's picker received. */
function openPicker() {
  if (Platform.OS === 'ios') return screen.getByLabelText('Opens').props;
  fireEvent.press(screen.getByRole('button', { name: /^Opens/ }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

test('shows a plain date as that day in the phone’s zone', () => {
  render(
    <NativeDateTimePicker mode="date" value="2026-12-01" accessibilityLabel="Opens" onChange={jest.fn()} />,
  );

  expect(openPicker()?.value.toDateString()).toBe('Tue Dec 01 2026');
});

test.each([
  ['date', '2026-12-01', '2027-01-05'],
  ['time', '00:00', '07:05'],
] as const)('reports a chosen %s as a plain value', (mode, value, expectedValue) => {
  const onChange = jest.fn();
  render(<NativeDateTimePicker mode={mode} value={value} accessibilityLabel="Opens" onChange={onChange} />);

  openPicker()?.onValueChange({}, new Date(2027, 0, 5, 7, 5));

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

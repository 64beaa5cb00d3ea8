import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateField, TimeField } from './date-time-fields';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** What the system's picker was given: iOS shows it in place, and Android opens it on a press. */
function systemPicker(buttonName: string) {
  if (Platform.OS === 'ios') return screen.UNSAFE_getByType(DateTimePicker).props;
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

test('a day goes to the system picker with its bounds, and comes back as a day', () => {
  const onChange = jest.fn();
  render(
    <DateField
      label="Day"
      value="2026-03-29"
      min="2026-02-27"
      max="2026-03-30"
      onChange={onChange}
    />,
  );
  const picker = systemPicker('Day, 29 Mar 2026');
  expect(picker).toMatchObject({
    mode: 'date',
    value: new Date(2026, 2, 29),
    minimumDate: new Date(2026, 1, 27),
    maximumDate: new Date(2026, 2, 30),
  });

  picker.onValueChange({}, new Date(2026, 2, 1, 23, 30));
  expect(onChange).toHaveBeenCalledWith('2026-03-01');
});

test('a time comes back as a 24-hour reading', () => {
  const onChange = jest.fn();
  render(<TimeField label="Time" value="02:30" onChange={onChange} />);
  const picker = systemPicker('Time, 02:30');
  expect([picker.mode, picker.value.getHours(), picker.value.getMinutes()]).toEqual([
    'time',
    2,
    30,
  ]);

  picker.onValueChange({}, new Date(2001, 0, 10, 20, 5));
  expect(onChange).toHaveBeenCalledWith('20:05');
});

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '../../src/adapters/DatePicker';
import { renderWithApp } from '../support/renderWithApp';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const user = Platform.select({
  android: {
    pickDate: (date) => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date),
    dismissPicker: () => DateTimePickerAndroid.open.mock.lastCall[0].onDismiss(),
  },
  ios: {
    pickDate(date) {
      fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, date);
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    dismissPicker: () => fireEvent.press(screen.getByRole('button', { name: 'Close' })),
  },
});

const onConfirm = jest.fn();
const onDismiss = jest.fn();

beforeEach(() =>
  renderWithApp(
    <DatePicker
      mode="date"
      value={new Date(2027, 0, 10)}
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />,
  ),
);

test('picking a date confirms it once', () => {
  user.pickDate(new Date(2027, 0, 12));

  expect(onConfirm.mock.calls).toEqual([[new Date(2027, 0, 12)]]);
});

test('closing the picker dismisses it without a date', () => {
  user.dismissPicker();

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

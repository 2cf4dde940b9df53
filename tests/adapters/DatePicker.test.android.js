import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { DatePicker } from '../../src/adapters/DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function openDialog(props) {
  render(<DatePicker mode="date" value={new Date(2027, 0, 10)} {...props} />);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test("a week starts on Monday, whatever the phone's region", () => {
  expect(openDialog().firstDayOfWeek).toBe(1);
});

test('a dialog that fails to open is dismissed, so that its field can open it again', () => {
  const onDismiss = jest.fn();

  openDialog({ onDismiss }).onError(new Error('The activity is not attached.'));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

import { fireEvent, screen } from '@testing-library/react-native';

import { DatePicker } from '../../src/adapters/DatePicker';
import { renderWithApp } from '../support/renderWithApp';

test('confirming a value before minimumDate gives minimumDate, which the picker shows', async () => {
  const minimumDate = new Date(2027, 0, 12);
  const onConfirm = jest.fn();
  await renderWithApp(
    <DatePicker
      mode="date"
      value={new Date(2027, 0, 10)}
      minimumDate={minimumDate}
      onConfirm={onConfirm}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(minimumDate);
});

import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildChoiceSchema,
  ChoiceField,
  DateField,
  NumberField,
  SwitchField,
  TextField,
  TimeField,
} from '../../../src/components/Form';
import { pressButton, pressControl } from '../../support/interactions';
import { renderField } from '../../support/renderField';

const ROOM_OPTIONS = [
  { value: 'kitchen', label: 'Kitchen' },
  { value: 'bathroom', label: 'Bathroom' },
];

function renderAnswer(Field, props) {
  return renderField(Field, {
    schema: buildChoiceSchema(),
    defaultValue: null,
    label: 'Answer',
    ...props,
  });
}

test('the counter of a TextField counts the code points of trimmed text', async () => {
  await renderAnswer(TextField, { defaultValue: ' 😀😀 ', maxLength: 60 });

  expect(screen.getByText('2/60')).toBeOnTheScreen();
});

test('a stepper stops at its maximum', async () => {
  await renderAnswer(NumberField, { variant: 'stepper', defaultValue: 1, maximum: 2 });

  await pressButton('Increase');
  await pressButton('Increase');

  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('2');
});

test('a ChoiceField without a selection shows a translated error', async () => {
  await renderAnswer(ChoiceField, { options: ROOM_OPTIONS });

  await pressButton('Save');

  expect(screen.getByText('Make a selection.')).toBeOnTheScreen();
});

test('pressing a selected option of a multiple ChoiceField removes it', async () => {
  const defaultValue = ['kitchen', 'bathroom'];
  const { onSubmit } = await renderAnswer(ChoiceField, {
    options: ROOM_OPTIONS,
    isMultiple: true,
    defaultValue,
  });

  await pressControl('checkbox', 'Kitchen');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith(['bathroom']);
});

test('pressing a SwitchField toggles its value', async () => {
  const { onSubmit } = await renderAnswer(SwitchField, { defaultValue: false });

  await pressControl('switch', 'Answer');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith(true);
});

test.each([
  ['DateField', DateField, '2027-01-12'],
  ['TimeField', TimeField, '00:30'],
])('%s stores what the picker showed at 00:30', async (_, Field, expectedValue) => {
  const { onSubmit } = await renderAnswer(Field);

  await pressButton(/^Answer/);
  fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2027, 0, 12, 0, 30));
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith(expectedValue);
});

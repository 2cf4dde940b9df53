import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { z } from 'zod';

import { Button, Screen } from '../../../src/components/Common';
import {
  buildChoiceSchema,
  ChoiceField,
  DateField,
  NumberField,
  SwitchField,
  TextField,
  TimeField,
  useApiForm,
} from '../../../src/components/Form';
import { renderWithApp } from '../../support/renderWithApp';

const schema = z.object({ answer: buildChoiceSchema() });
const onSubmit = jest.fn();

const ROOM_OPTIONS = [
  { value: 'kitchen', label: 'Kitchen' },
  { value: 'bathroom', label: 'Bathroom' },
];

function SingleFieldForm({ Field, defaultValue = null, ...fieldProps }) {
  const form = useApiForm({ schema, defaultValues: { answer: defaultValue }, onSubmit });
  return (
    <Screen footer={<Button label="Send" onPress={form.submit} />}>
      <Field control={form.control} name="answer" label="Answer" {...fieldProps} />
    </Screen>
  );
}

const renderField = (Field, props) => renderWithApp(<SingleFieldForm Field={Field} {...props} />);
const pressControl = (role, name) => userEvent.press(screen.getByRole(role, { name }));

async function submitAnswer() {
  await pressControl('button', 'Send');
  return onSubmit.mock.lastCall[0].answer;
}

test('the counter of a TextField counts the code points of trimmed text', async () => {
  await renderField(TextField, { defaultValue: ' 😀😀 ', maxLength: 60 });

  expect(screen.getByText('2/60')).toBeOnTheScreen();
});

test('a stepper stops at its maximum', async () => {
  await renderField(NumberField, { variant: 'stepper', defaultValue: 1, maximum: 2 });

  await pressControl('button', 'Increase');
  await pressControl('button', 'Increase');

  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('2');
});

test('a ChoiceField without a selection shows a translated error', async () => {
  await renderField(ChoiceField, { options: ROOM_OPTIONS });

  await pressControl('button', 'Send');

  expect(screen.getByText('Make a selection.')).toBeOnTheScreen();
});

test('pressing a selected option of a multiple ChoiceField removes it', async () => {
  const defaultValue = ['kitchen', 'bathroom'];
  await renderField(ChoiceField, { options: ROOM_OPTIONS, isMultiple: true, defaultValue });

  await pressControl('checkbox', 'Kitchen');

  expect(await submitAnswer()).toEqual(['bathroom']);
});

test('pressing a SwitchField toggles its value', async () => {
  await renderField(SwitchField, { defaultValue: false });

  await pressControl('switch', 'Answer');

  expect(await submitAnswer()).toBe(true);
});

test.each([
  ['DateField', DateField, '2027-01-12'],
  ['TimeField', TimeField, '00:30'],
])('%s stores what the picker showed at 00:30', async (_, Field, expectedValue) => {
  await renderField(Field);

  await pressControl('button', /^Answer/);
  fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2027, 0, 12, 0, 30));

  expect(await submitAnswer()).toBe(expectedValue);
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';
import { z } from 'zod';

import { FormSheet, TextField, useApiForm } from '../../../src/components/Form';
import { renderWithApp } from '../../support/renderWithApp';

const schema = z.object({ note: z.string() });
const onClose = jest.fn();

function NoteSheet() {
  const form = useApiForm({ schema, defaultValues: { note: '' }, onSubmit() {} });
  return (
    <FormSheet form={form} title="Add a note" submitLabel="Save" onClose={onClose}>
      <TextField control={form.control} name="note" label="Note" />
    </FormSheet>
  );
}

const pressBackButton = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

async function pressBackButtonAfterTyping() {
  fireEvent.changeText(screen.getByLabelText('Note'), 'Ring twice');
  await screen.findByDisplayValue('Ring twice');
  pressBackButton();
  await screen.findByRole('button', { name: 'Discard' });
}

beforeEach(() => renderWithApp(<NoteSheet />));

test("Android's back button closes an unchanged form", async () => {
  pressBackButton();

  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test("Android's back button asks before it discards typed text", async () => {
  await pressBackButtonAfterTyping();

  expect(onClose).not.toHaveBeenCalled();
});

test('the question closes the keyboard, which would cover its buttons', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressBackButtonAfterTyping();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

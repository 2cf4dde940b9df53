import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { Button, ScreenHeader } from '../../../src/components/Common';
import {
  buildPriceSchema,
  FormError,
  PriceField,
  useApiForm,
  useDiscardGuard,
} from '../../../src/components/Form';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { ApiError } from '../../../src/services/api/ApiError';
import { pressButton } from '../../support/interactions';
import { getCurrentRoute, renderWithApp } from '../../support/renderWithApp';

const schema = z.object({ priceTry: buildPriceSchema() });

function PriceForm({ onSubmit }) {
  const form = useApiForm({ schema, defaultValues: { priceTry: '' }, onSubmit });
  useDiscardGuard(form);
  return (
    <>
      <ScreenHeader />
      <PriceField control={form.control} name="priceTry" label="Price" />
      <FormError form={form} />
      <Button label="Send" onPress={form.submit} />
    </>
  );
}

async function renderFilledForm({ onSubmit = jest.fn(), price = '1.500' } = {}) {
  await renderWithApp(<PriceForm onSubmit={onSubmit} />);
  await userEvent.paste(screen.getByLabelText('Price'), price);
}

function rejectWithFieldErrors(fieldErrors) {
  const error = new ApiError({ code: 'invalid', message: 'Invalid', status: 422, fieldErrors });
  return jest.fn().mockRejectedValue(error);
}

describe('useApiForm', () => {
  test('valid input is submitted as parsed values', async () => {
    const onSubmit = jest.fn();
    await renderFilledForm({ onSubmit });

    await pressButton('Send');

    expect(onSubmit).toHaveBeenCalledWith({ priceTry: 1500 });
  });

  test('invalid input shows its error and is not submitted', async () => {
    const onSubmit = jest.fn();
    await renderFilledForm({ onSubmit, price: '-5' });

    await pressButton('Send');

    expect(screen.getByText("The amount can't be negative.")).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('a double tap submits once', async () => {
    const onSubmit = jest.fn();
    await renderFilledForm({ onSubmit });
    const button = screen.getByRole('button', { name: 'Send' });

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['a field of the form', 'priceTry'],
    ['a field that the form lacks', 'version'],
  ])('a server error for %s is shown once', async (_, fieldName) => {
    await renderFilledForm({ onSubmit: rejectWithFieldErrors({ [fieldName]: 'Not allowed.' }) });

    await pressButton('Send');

    expect(screen.getAllByText('Not allowed.')).toHaveLength(1);
  });

  test('after a network error, the retry action submits the same input', async () => {
    const onSubmit = jest.fn().mockRejectedValueOnce(new ApiError({ code: 'timeout' }));
    await renderFilledForm({ onSubmit });
    await pressButton('Send');

    await pressButton('Try again');

    expect(onSubmit).toHaveBeenNthCalledWith(2, { priceTry: 1500 });
  });
});

describe('useDiscardGuard', () => {
  test('going back and choosing to keep editing keeps the input', async () => {
    await renderFilledForm();

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('1.500');
  });

  test('going back and choosing to discard leaves the screen', async () => {
    await renderFilledForm();

    await pressButton('Back');
    await pressButton('Discard');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  });

  test('a submit handler that navigates back leaves without a question', async () => {
    await renderFilledForm({ onSubmit: () => navigationRef.goBack() });

    await pressButton('Send');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  });

  test('going back after a successful submit leaves without a question', async () => {
    await renderFilledForm();
    await pressButton('Send');

    await pressButton('Back');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  });
});

describe('going back during a submit', () => {
  async function goBackDuringSubmit(onSettle) {
    let settleSubmit;
    const settlement = new Promise((resolve) => (settleSubmit = resolve));
    await renderFilledForm({ onSubmit: () => settlement.then(onSettle) });
    await pressButton('Send');
    await pressButton('Back');
    await act(async () => settleSubmit());
  }

  test('keeps the input if the submit fails', async () => {
    await goBackDuringSubmit(() => Promise.reject(new ApiError({ code: 'timeout' })));

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('1.500');
  });

  test('closes one screen if the submit handler also goes back', async () => {
    await goBackDuringSubmit(() => navigationRef.goBack());

    expect(navigationRef.getRootState().routes.map(({ name }) => name)).toEqual(['Tabs']);
  });
});

import { act, screen } from '@testing-library/react-native';

import { Button } from '../../src/components/Common';
import { useConfirm, useSnackbar } from '../../src/context/FeedbackContext';
import { pressButton } from '../support/interactions';
import { renderWithApp } from '../support/renderWithApp';

function ConfirmTrigger({ onResult, onAlternative }) {
  const confirm = useConfirm();
  const options = {
    title: 'Withdraw the quote?',
    confirmLabel: 'Withdraw',
    alternative: { label: 'Edit quote', onPress: onAlternative },
  };
  return <Button label="Open" onPress={() => confirm(options).then(onResult)} />;
}

function SnackbarTrigger({ action }) {
  const showSnackbar = useSnackbar();
  return <Button label="Open" onPress={() => showSnackbar('Saved', { action })} />;
}

afterEach(() => jest.useRealTimers());

test.each([
  ['Withdraw', true],
  ['Cancel', false],
  ['Edit quote', false],
])('pressing "%s" resolves the confirmation to %s', async (buttonName, expectedResult) => {
  const onResult = jest.fn();
  await renderWithApp(<ConfirmTrigger onResult={onResult} onAlternative={jest.fn()} />);
  await pressButton('Open');

  await pressButton(buttonName);

  expect(onResult).toHaveBeenCalledWith(expectedResult);
});

test('pressing the alternative runs its action', async () => {
  const onAlternative = jest.fn();
  await renderWithApp(<ConfirmTrigger onAlternative={onAlternative} />);
  await pressButton('Open');

  await pressButton('Edit quote');

  expect(onAlternative).toHaveBeenCalledTimes(1);
});

test('pressing the action of a snackbar runs it', async () => {
  const action = { label: 'Undo', onPress: jest.fn() };
  await renderWithApp(<SnackbarTrigger action={action} />);
  await pressButton('Open');

  await pressButton('Undo');

  expect(action.onPress).toHaveBeenCalledTimes(1);
});

test('a snackbar disappears after its timeout', async () => {
  await renderWithApp(<SnackbarTrigger />);
  jest.useFakeTimers();
  await pressButton('Open');
  const message = screen.getByText('Saved');

  act(() => jest.advanceTimersByTime(4000));

  expect(message).not.toBeOnTheScreen();
});

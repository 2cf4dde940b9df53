import { fireEvent, screen } from '@testing-library/react-native';

import { OverflowMenu } from '../../../src/components/Common';
import { pressButton } from '../../support/interactions';
import { renderWithApp } from '../../support/renderWithApp';

async function openMenu(onPress = jest.fn()) {
  await renderWithApp(<OverflowMenu items={[{ label: 'Report', icon: 'flag', onPress }]} />);
  await pressButton('More actions');
}

test('choosing an item runs its action and closes the menu', async () => {
  const onPress = jest.fn();
  await openMenu(onPress);

  await pressButton('Report');

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Report')).toBeNull();
});

test("Android's back button closes the menu", async () => {
  await openMenu();

  fireEvent(screen.getByText('Report'), 'requestClose');

  expect(screen.queryByText('Report')).toBeNull();
});

test('a menu whose items are all falsy has no button', async () => {
  await renderWithApp(<OverflowMenu items={[false, null]} />);

  expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
});

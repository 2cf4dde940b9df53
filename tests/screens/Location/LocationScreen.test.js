import { screen } from '@testing-library/react-native';

import { LocationScreen } from '../../../src/screens/Location/LocationScreen';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderWithApp';

async function locateWithStatus(status) {
  const { adapters } = await renderScreen(LocationScreen, { searchCenter: null });
  adapters.location.getCurrentPosition.mockResolvedValue({ status });
  await pressButton('Use my location');
  return adapters;
}

test.each([
  ['denied', /Type your district instead, or allow access/],
  ['blocked', /in your phone's settings/],
  ['timeout', /The signal seems weak/],
  ['unavailable', /Check that location is turned on/],
])('the status %s is explained above the district search', async (status, expectedMessage) => {
  await locateWithStatus(status);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByPlaceholderText('District or city')).toBeOnTheScreen();
});

test('a permanently denied permission links to the system settings', async () => {
  const { systemLinks } = await locateWithStatus('blocked');

  await pressButton('Open settings');

  expect(systemLinks.openSettings).toHaveBeenCalledTimes(1);
});

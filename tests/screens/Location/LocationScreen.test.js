import { screen } from '@testing-library/react-native';

import { LocationScreen } from '../../../src/screens/Location/LocationScreen';
import { pressButton } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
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

test('without a search center, the district search goes back to the introduction', async () => {
  await renderScreen(LocationScreen, { searchCenter: null });
  await pressButton('Type a district');

  await pressButton('Back');

  expect(screen.getByText("Who's around you?")).toBeOnTheScreen();
});

test('changing the location shows the current search center', async () => {
  await renderApp();

  await pressButton(/^Change location/);

  expect(await screen.findByText('Selected location: Kadıköy, İstanbul')).toBeOnTheScreen();
});

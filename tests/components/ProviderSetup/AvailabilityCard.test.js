import { fireEvent, screen } from '@testing-library/react-native';

import { AvailabilityCard } from '../../../src/components/ProviderSetup/AvailabilityCard';
import { buildErrorBody, mockApi } from '../../support/mockApi';
import { buildOwnProfile } from '../../support/providerProfiles';
import { renderWithApp } from '../../support/renderWithApp';

const PATH = '/me/provider-profile';

test('a refused change reverts the switch and shows the reason', async () => {
  mockApi.onGet(PATH).reply(200, buildOwnProfile({ availableNow: true }));
  mockApi.onPatch(PATH).reply(403, buildErrorBody({ code: 'forbidden', message: 'Not allowed.' }));
  await renderWithApp(<AvailabilityCard />);

  fireEvent.press(await screen.findByRole('switch'));

  await screen.findByText('Not allowed.');
  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('resuming a paused listing brings back the switch', async () => {
  mockApi.onGet(PATH).reply(200, buildOwnProfile({ isPaused: true }));
  mockApi.onPatch(PATH, { isPaused: false }).reply(200, buildOwnProfile());
  await renderWithApp(<AvailabilityCard />);

  fireEvent.press(await screen.findByText('Resume'));

  expect(await screen.findByRole('switch', { name: 'Available now' })).toBeOnTheScreen();
});

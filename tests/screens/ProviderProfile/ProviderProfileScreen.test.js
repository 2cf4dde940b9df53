import { screen } from '@testing-library/react-native';

import { ProviderProfileScreen } from '../../../src/screens/ProviderProfile/ProviderProfileScreen';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { buildPublicProfile } from '../../support/providerProfiles';
import { renderScreen } from '../../support/renderWithApp';
import { buildAccount } from '../../support/session';

async function openProfile(profile) {
  mockApi.onGet(`/providers/${profile.id}`).reply(200, profile);
  await renderScreen(ProviderProfileScreen, { params: { providerId: profile.id } });
  await screen.findByText(profile.displayName);
}

test('the cancellation rate shows in About', async () => {
  await openProfile(buildPublicProfile({ priceAdherenceRate: 0.9, cancellationRate: 0.03 }));

  expect(screen.getByText('Cancelled 3% of their jobs')).toBeOnTheScreen();
});

test('"Read more" shows all of a long bio', async () => {
  const bio = 'I repair leaks. '.repeat(40).trim();
  await openProfile(buildPublicProfile({ bio }));

  await pressButton('Read more');

  expect(screen.getByText(bio)).not.toHaveProp('numberOfLines');
});

test("a provider's own preview is requested without the search center", async () => {
  const { id } = buildAccount();

  await openProfile(buildPublicProfile({ id }));

  const request = mockApi.history.get.find(({ url }) => url === `/providers/${id}`);
  expect(request.params).toEqual({});
});

describe('outside the weekly hours', () => {
  const openingStatus = {
    isOpen: false,
    changesOn: '2027-01-11',
    changesInDays: 0,
    changesAt: '08:00',
  };

  test('the profile says when the provider opens', async () => {
    await openProfile(buildPublicProfile({ availableNow: false, openingStatus }));

    expect(screen.getAllByText('Opens 08:00').at(-1)).toBeOnTheScreen();
  });

  test('an available provider has no opening time', async () => {
    await openProfile(buildPublicProfile({ availableNow: true, openingStatus }));

    expect(screen.queryByText('Opens 08:00')).toBeNull();
  });
});

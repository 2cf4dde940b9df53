import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Routes } from '../../../src/navigation/routeNames';
import { SearchScreen } from '../../../src/screens/Search/SearchScreen';
import { pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { getCurrentRoute, renderScreen } from '../../support/renderWithApp';
import { buildListing, getLastSearchParams, mockSearch } from '../../support/search';

const USKUDAR = { lat: 41.02, lng: 29.02, province: 'İstanbul', district: 'Üsküdar' };

async function renderList(listings, params) {
  mockSearch(listings);
  await renderScreen(SearchScreen, { params: { view: 'list', ...params } });
  await screen.findByText(listings[0]?.displayName ?? 'No available providers nearby');
}

function expectSearchWith(params) {
  return waitFor(() => expect(getLastSearchParams()).toMatchObject(params));
}

async function searchPannedArea(nearbyPlaces) {
  mockSearch([buildListing()]);
  mockApi.onGet('/geo/reverse').reply(200, { items: nearbyPlaces });
  await renderScreen(SearchScreen);
  await waitFor(() => expect(screen.getByTestId('map').props.markers).toHaveLength(1));

  const region = { lat: 41.03, lng: 29.04, latDelta: 0.1, lngDelta: 0.1 };
  fireEvent(screen.getByTestId('map'), 'regionChange', region, { isGesture: true });
  await pressButton('Search this area');
}

test('a search starts at 10 km around the search center, with "Available now" off', async () => {
  await renderList([buildListing()], { categoryId: 'plumbing' });

  expect(getLastSearchParams()).toEqual({
    lat: 40.99,
    lng: 29.03,
    radius: 10,
    category: 'plumbing',
    availableNow: false,
  });
});

test('the filter sheet sets the radius and the minimum rating', async () => {
  await renderList([buildListing()]);

  await pressButton('Filters');
  await pressControl('radio', '25 km');
  await pressControl('radio', '4.0+');

  await expectSearchWith({ radius: 25, minRating: 4 });
});

test('choosing a whole category replaces the service filter', async () => {
  await renderList([buildListing()], { serviceId: 'leak-repair' });

  await pressButton('Change service: Leak repair');
  await pressControl('radio', /Plumbing: all services/);

  await expectSearchWith({ category: 'plumbing', service: undefined });
});

test('a provider whose radius does not reach the center is marked', async () => {
  await renderList([buildListing({ coversCenter: false, availableNow: false })]);

  expect(screen.getByText('Outside their service area')).toBeOnTheScreen();
});

test('a provider without reviews is shown as new', async () => {
  await renderList([buildListing({ ratingAvg: null, ratingCount: 0 })]);

  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('a card opens the profile with its service', async () => {
  await renderList([buildListing()]);

  await pressButton(/Mehmet Demir/);

  expect(getCurrentRoute()).toEqual({
    name: Routes.ProviderProfile,
    params: { providerId: 'provider-1', serviceId: 'leak-repair' },
  });
});

test('the empty state starts a quote request for the searched service', async () => {
  await renderList([], { serviceId: 'leak-repair' });

  await pressButton('Post a quote request');

  expect(getCurrentRoute()).toEqual({
    name: Routes.RequestWizard,
    params: { serviceId: 'leak-repair' },
  });
});

test('the empty state clears the availability and rating filters and keeps the radius', async () => {
  await renderList([]);
  await pressButton('Widen to 25 km');
  await pressControl('checkbox', '4.5+');
  await pressControl('checkbox', 'Available now');

  await pressButton('Clear filters');

  expect(screen.queryByRole('checkbox', { checked: true })).toBeNull();
  expect(await screen.findByText(/Nobody matches within 25 km/)).toBeOnTheScreen();
});

test('the filter button counts the active filters', async () => {
  await renderList([buildListing()]);

  await pressControl('checkbox', '4.5+');
  await pressControl('checkbox', 'Available now');

  expect(screen.getByRole('button', { name: /^Filters/ })).toHaveTextContent(/2/);
});

test('without the catalog, a category search is not titled "All services"', async () => {
  mockSearch([buildListing()]);
  mockApi.onGet('/categories').reply(400);

  await renderScreen(SearchScreen, { params: { view: 'list', categoryId: 'plumbing' } });

  await screen.findByText('Mehmet Demir');
  expect(screen.getByText('Service')).toBeOnTheScreen();
});

test('at 50 km the empty state no longer offers to widen', async () => {
  await renderList([]);

  await pressButton('Widen to 25 km');
  await pressButton('Widen to 50 km');

  expect(await screen.findByText(/within 50 km/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Widen/ })).toBeNull();
});

test('"Search this area" searches around the middle of the map and names its district', async () => {
  await searchPannedArea([USKUDAR]);

  await expectSearchWith({ lat: 41.03, lng: 29.04 });
  expect(screen.getByText('Üsküdar')).toBeOnTheScreen();
});

test('"Search this area" outside Turkey keeps the center and says why', async () => {
  await searchPannedArea([]);

  expect(await screen.findByText(/^This location is outside/)).toBeOnTheScreen();
  expect(getLastSearchParams()).toMatchObject({ lat: 40.99, lng: 29.03 });
});

test('an account without a search center is asked for one', async () => {
  await renderScreen(SearchScreen, { searchCenter: null });

  await pressButton('Choose a location');

  expect(getCurrentRoute().name).toBe(Routes.Location);
});

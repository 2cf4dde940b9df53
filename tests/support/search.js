import { LEAK_REPAIR, mockCatalog } from './catalog';
import { KADIKOY } from './fakeAdapters';
import { mockApi } from './mockApi';

export function buildListing(overrides) {
  return {
    id: 'provider-1',
    displayName: 'Mehmet Demir',
    avatarUrl: null,
    verified: false,
    ratingAvg: 4.9,
    ratingCount: 128,
    ...KADIKOY,
    distanceKm: 1.2,
    coversCenter: true,
    availableNow: true,
    service: LEAK_REPAIR,
    priceHint: 'From ₺750',
    ...overrides,
  };
}

/** Serves the catalog, no favorites, and `listings` for every search. */
export function mockSearch(listings) {
  mockCatalog();
  mockApi.onGet('/me/favorites/ids').reply(200, { items: [] });
  mockApi.onGet('/providers').reply(200, { items: listings, nextCursor: null });
  mockApi.onGet('/providers/pins').reply(200, { items: listings });
}

export function getLastSearchParams() {
  return mockApi.history.get.filter(({ url }) => url === '/providers').at(-1).params;
}

import { KADIKOY } from './fakeAdapters';
import { mockApi } from './mockApi';

function buildEntry(slug, name, fields) {
  return { id: slug, slug, name: { en: name, tr: name }, artwork: 'plumbing', ...fields };
}

const HOME_GROUP = buildEntry('home', 'Home and living', { parentId: null, sortOrder: 0 });
const CLEANING = buildEntry('cleaning', 'Cleaning', { parentId: 'home', sortOrder: 1 });
const PLUMBING = buildEntry('plumbing', 'Plumbing', { parentId: 'home', sortOrder: 2 });
const HOME_CLEANING = buildEntry('home-cleaning', 'Home cleaning', { categoryId: 'cleaning' });
const BLOCKED_DRAIN = buildEntry('blocked-drain', 'Blocked drain', { categoryId: 'plumbing' });
const LEAK_REPAIR = buildEntry('leak-repair', 'Leak repair', { categoryId: 'plumbing' });

/** Serves a small catalog whose ids are its slugs. A search matches English names. */
export function mockCatalog() {
  const services = [HOME_CLEANING, LEAK_REPAIR, BLOCKED_DRAIN];
  mockApi.onGet('/categories').reply(200, { items: [HOME_GROUP, CLEANING, PLUMBING] });
  mockApi.onGet('/services').reply(({ params: { q = '' } }) => {
    const items = services.filter(({ name }) => name.en.toLowerCase().includes(q));
    return [200, { items }];
  });
}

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

import { saveSession } from '../../src/services/storage/sessionStore';
import { createFakeAdapters, KADIKOY } from './fakeAdapters';
import { mockApi } from './mockApi';

export function buildAccount(overrides) {
  return {
    id: 'account-1',
    email: 'ayse@example.com',
    displayName: 'Ayşe Kaya',
    roles: ['customer'],
    avatarUrl: null,
    locale: 'en',
    status: 'active',
    suspensionReason: null,
    erasureAt: null,
    hasProviderProfile: false,
    termsVersion: '1',
    bannersEnabled: true,
    emailsEnabled: true,
    ...overrides,
  };
}

/**
 * Stores a session as an earlier run of the app would have, and returns the adapters to start with.
 *
 * @param {object} [options]
 * @param {object | null} [options.account] Null starts signed out.
 * @param {object | null} [options.searchCenter]
 * @param {object} [options.adapters] Replaces some of the fake adapters.
 */
export async function prepareDevice({
  account = buildAccount(),
  searchCenter = KADIKOY,
  adapters,
} = {}) {
  const allAdapters = { ...createFakeAdapters(), ...adapters };
  if (account) {
    const { storage } = await saveSession(allAdapters.tokenStore, { token: 'token-1', account });
    await storage.setItem('searchCenter', searchCenter);
    if (!mockApi.handlers.get.some((handler) => handler.url === '/me')) {
      mockApi.onGet('/me').reply(200, account);
    }
  }
  return allAdapters;
}

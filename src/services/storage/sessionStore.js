import { createAccountStorage, deviceStorage } from './storage';

/**
 * @typedef {object} Session
 * @property {string} token
 * @property {object} account The last known account, for a start without a network.
 * @property {'customer' | 'provider' | null} preferredRole
 * @property {ReturnType<typeof createAccountStorage>} storage
 */

/** @returns {Promise<Session | null>} */
export async function loadSession(tokenStore) {
  const token = await tokenStore.getToken();
  const accountId = await deviceStorage.getItem('accountId');
  // The iOS keychain survives an uninstall, so a token can exist without an account.
  if (!token || !accountId) {
    return null;
  }

  const storage = createAccountStorage(accountId);
  const account = await storage.getItem('account');
  const preferredRole = await storage.getItem('preferredRole');
  return account && { token, account, preferredRole, storage };
}

/** @returns {Promise<Session>} */
export async function saveSession(tokenStore, { token, account }) {
  const storage = createAccountStorage(account.id);
  await tokenStore.setToken(token);
  await storage.setItem('account', account);
  await deviceStorage.setItem('accountId', account.id);
  return { token, account, preferredRole: null, storage };
}

export function deleteSession(tokenStore, session) {
  return Promise.all([
    tokenStore.removeToken(),
    deviceStorage.removeItem('accountId'),
    session.storage.destroy(),
  ]);
}

import { QUERY_CACHE_NAME } from '../query/persistOptions';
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
  return { token, account, preferredRole: await storage.getItem('preferredRole'), storage };
}

function removeServerData(storage) {
  storage.close();
  return Promise.all([storage.removeItem('account'), storage.removeItem(QUERY_CACHE_NAME)]);
}

/** With `keepsUnsentData`, the outbox and the drafts stay for the same account's next sign-in. */
export function deleteSession(tokenStore, { storage }, { keepsUnsentData }) {
  return Promise.all([
    tokenStore.removeToken(),
    deviceStorage.removeItem('accountId'),
    keepsUnsentData ? removeServerData(storage) : storage.destroy(),
  ]);
}

import { api } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Account']>} */
export function fetchAccount() {
  return api.get('/me');
}

/**
 * @param {Schemas['AccountUpdate']} changes
 * @returns {Promise<Schemas['Account']>}
 */
export function updateAccount(changes) {
  return api.patch('/me', changes);
}

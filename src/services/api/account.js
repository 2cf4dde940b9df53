import { api, buildAuthorizationHeaders } from './client';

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

/** @returns {Promise<Schemas['Account']>} */
export function requestDeletion() {
  return api.post('/me/deletion');
}

/** @returns {Promise<Schemas['Account']>} */
export function cancelDeletion() {
  return api.delete('/me/deletion');
}

/** Describes the data export for `fileSharing`. With photos, it can be too large for memory. */
export function buildExportDownload() {
  return {
    url: api.getUri({ url: '/me/export' }),
    headers: buildAuthorizationHeaders(),
    fileName: 'civar-data.zip',
    mimeType: 'application/zip',
  };
}

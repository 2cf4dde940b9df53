import { api } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PublicProviderProfile']>} */
export function fetchProvider(providerId, { lat, lng }) {
  return api.get(`/providers/${encodeURIComponent(providerId)}`, { params: { lat, lng } });
}

/** @returns {Promise<Schemas['OwnProviderProfile']>} */
export function fetchOwnProviderProfile() {
  return api.get('/me/provider-profile');
}

/**
 * @param {Schemas['ProviderProfileInput']} profile
 * @returns {Promise<Schemas['OwnProviderProfile']>}
 */
export function saveProviderProfile(profile) {
  return api.put('/me/provider-profile', profile);
}

/**
 * @param {Schemas['ProviderStatusUpdate']} update
 * @returns {Promise<Schemas['OwnProviderProfile']>}
 */
export function updateProviderStatus(update) {
  return api.patch('/me/provider-profile', update);
}

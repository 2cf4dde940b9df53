import { api } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ProviderListing_']>} */
export function searchProviders(params) {
  return api.get('/providers', { params });
}

/** @returns {Promise<Schemas['ProviderListing'][]>} The nearest 200. */
export async function fetchProviderPins(params) {
  const { items } = await api.get('/providers/pins', { params });
  return items;
}

/** @returns {Promise<Schemas['Coverage']>} */
export function fetchCoverage({ serviceId, lat, lng }) {
  return api.get('/providers/coverage', { params: { service: serviceId, lat, lng } });
}

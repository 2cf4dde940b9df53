import { api } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PriceGuide'] | null>} Null if there are too few completed jobs. */
export function fetchPriceGuide(serviceId, location) {
  return api.get(`/services/${serviceId}/price-guide`, { params: location });
}

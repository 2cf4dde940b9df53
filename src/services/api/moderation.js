import { api } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['OpenCounts']>} */
export function fetchOpenCounts() {
  return api.get('/moderation/open-counts');
}

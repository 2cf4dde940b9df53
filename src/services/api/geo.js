import { api } from './client';

/** @typedef {import('./schema').components['schemas']['PlaceSummary']} Place */

/** @returns {Promise<Place[]>} The districts that `query` names, best first. */
export async function resolvePlaces(query) {
  const { items } = await api.get('/geo/resolve', { params: { q: query } });
  return items;
}

/** @returns {Promise<Place[]>} The nearest districts first; none outside Turkey. */
export async function fetchNearbyPlaces({ lat, lng }) {
  const { items } = await api.get('/geo/reverse', { params: { lat, lng } });
  return items;
}

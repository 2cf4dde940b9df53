import { api } from './client';

/** @returns {Promise<import('./schema').components['schemas']['Page_ProviderListing_']>} */
export function fetchFavorites({ lat, lng, cursor }) {
  return api.get('/me/favorites', { params: { lat, lng, cursor } });
}

/** @returns {Promise<string[]>} */
export async function fetchFavoriteIds() {
  const { items } = await api.get('/me/favorites/ids');
  return items;
}

export function addFavorite(providerId) {
  return api.put(`/me/favorites/${providerId}`);
}

export function removeFavorite(providerId) {
  return api.delete(`/me/favorites/${providerId}`);
}

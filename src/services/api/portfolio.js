import { api } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['OwnPortfolio']>} */
export function fetchOwnPortfolio() {
  return api.get('/me/portfolio');
}

/**
 * @param {Schemas['PortfolioItemCreate']} item
 * @returns {Promise<Schemas['OwnPortfolioItem']>}
 */
export function createPortfolioItem(item) {
  return api.post('/me/portfolio', item);
}

/** @returns {Promise<Schemas['OwnPortfolioItem']>} */
export function updatePortfolioItem({ id, ...item }) {
  return api.put(`/me/portfolio/${id}`, item);
}

export function deletePortfolioItem(itemId) {
  return api.delete(`/me/portfolio/${itemId}`);
}

import { api } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ReviewDetail_']>} */
export function fetchProviderReviews(providerId, cursor) {
  return api.get(`/providers/${providerId}/reviews`, { params: { cursor } });
}

/**
 * @param {Schemas['ReviewInput']} body
 * @returns {Promise<Schemas['ReviewDetail']>}
 */
export function createReview(body) {
  return api.post('/reviews', body);
}

/**
 * @param {Schemas['ReviewReplyInput']} body
 * @returns {Promise<Schemas['ReviewDetail']>}
 */
export function replyToReview(reviewId, body) {
  return api.post(`/reviews/${reviewId}/reply`, body);
}

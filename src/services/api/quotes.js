import { api } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['QuoteInput']} terms
 * @returns {Promise<Schemas['QuoteDetail']>}
 */
export function sendQuote(requestId, terms) {
  return api.post(`/requests/${requestId}/quotes`, terms);
}

/**
 * @param {Schemas['QuoteInput']} terms
 * @returns {Promise<Schemas['QuoteDetail']>}
 */
export function editQuote(quoteId, terms) {
  return api.put(`/quotes/${quoteId}`, terms);
}

/** @returns {Promise<Schemas['QuoteDetail']>} */
export function withdrawQuote(quoteId) {
  return api.post(`/quotes/${quoteId}/withdraw`);
}

/** @returns {Promise<Schemas['Page_ReceivedQuote_']>} */
export function fetchQuotes(requestId, { sort, cursor } = {}) {
  return api.get(`/requests/${requestId}/quotes`, { params: { sort, cursor } });
}

/** @returns {Promise<void>} */
export function markQuotesViewed(requestId, quoteIds) {
  return api.post(`/requests/${requestId}/quotes/viewed`, { quoteIds });
}

/** @returns {Promise<Schemas['QuoteDetail']>} */
export function declineQuote(quoteId) {
  return api.post(`/quotes/${quoteId}/decline`);
}

/** @returns {Promise<Schemas['JobDetail']>} Rejects with `quote_changed` if `version` is stale. */
export function acceptQuote(quoteId, { version } = {}) {
  return api.post(`/quotes/${quoteId}/accept`, { version });
}

import { api } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {{ states: Schemas['QuoteRequestState'][], cursor?: string }} options No states means all.
 * @returns {Promise<Schemas['Page_QuoteRequestListItem_']>}
 */
export function fetchQuoteRequests({ states, cursor }) {
  return api.get('/requests', { params: { state: states, cursor } });
}

/** @returns {Promise<Schemas['QuoteRequestDetail']>} */
export function fetchQuoteRequest(requestId) {
  return api.get(`/requests/${requestId}`);
}

/**
 * @param {Schemas['QuoteRequestCreate']} body
 * @returns {Promise<Schemas['QuoteRequestDetail']>}
 */
export function createQuoteRequest(body) {
  return api.post('/requests', body);
}

/**
 * @param {Schemas['QuoteRequestUpdate']} body
 * @returns {Promise<Schemas['QuoteRequestDetail']>}
 */
export function updateQuoteRequest(requestId, body) {
  return api.put(`/requests/${requestId}`, body);
}

/** @returns {Promise<Schemas['QuoteRequestDetail']>} */
export function cancelQuoteRequest(requestId) {
  return api.post(`/requests/${requestId}/cancel`);
}

/** @returns {Promise<Schemas['QuoteRequestDetail']>} */
export function confirmStillNeeded(requestId) {
  return api.post(`/requests/${requestId}/still-needed`);
}

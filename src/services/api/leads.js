import { api } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_Lead_']>} */
export function fetchLeads({ status, cursor }) {
  return api.get('/leads', { params: { status, cursor } });
}

/** @returns {Promise<Schemas['LeadCounts']>} */
export function fetchLeadCounts() {
  return api.get('/leads/counts');
}

/** @returns {Promise<Schemas['LeadDetail']>} */
export function fetchLead(requestId) {
  return api.get(`/leads/${requestId}`);
}

/** @returns {Promise<void>} */
export function dismissLead(requestId) {
  return api.post(`/leads/${requestId}/dismiss`);
}

/** @returns {Promise<void>} */
export function restoreLead(requestId) {
  return api.post(`/leads/${requestId}/restore`);
}

/** @returns {Promise<Schemas['QuoteStatistics']>} */
export function fetchQuoteStatistics() {
  return api.get('/me/quote-statistics');
}

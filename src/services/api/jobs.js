import { api } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {{ role: Schemas['JobRole'], state?: Schemas['JobState'], cursor?: string }} params
 * @returns {Promise<Schemas['Page_JobSummary_']>}
 */
export function fetchJobs(params) {
  return api.get('/jobs', { params });
}

/** @returns {Promise<Schemas['JobDetail']>} */
export function fetchJob(jobId) {
  return api.get(`/jobs/${jobId}`);
}

/** @returns {Promise<Schemas['DirectHireStatus']>} */
export function fetchDirectHireStatus(providerId) {
  return api.get(`/providers/${providerId}/direct-hire`);
}

/**
 * @param {Schemas['DirectHireInput']} body
 * @returns {Promise<Schemas['JobDetail']>}
 */
export function hireProvider(body) {
  return api.post('/jobs', body);
}

/**
 * @param {Schemas['AppointmentInput']} body
 * @returns {Promise<Schemas['JobDetail']>}
 */
export function setAppointment(jobId, body) {
  return api.put(`/jobs/${jobId}/appointment`, body);
}

/**
 * @param {Schemas['JobCompletionInput']} body
 * @returns {Promise<Schemas['JobDetail']>}
 */
export function completeJob(jobId, body) {
  return api.post(`/jobs/${jobId}/complete`, body);
}

/**
 * @param {Schemas['PaidPriceInput']} body
 * @returns {Promise<Schemas['JobDetail']>}
 */
export function setPaidPrice(jobId, body) {
  return api.put(`/jobs/${jobId}/paid-price`, body);
}

/**
 * @param {Schemas['JobCancellationInput']} body
 * @returns {Promise<Schemas['JobDetail']>}
 */
export function cancelJob(jobId, body) {
  return api.post(`/jobs/${jobId}/cancel`, body);
}

/**
 * @param {Schemas['PriceChangeInput']} body
 * @returns {Promise<Schemas['JobDetail']>}
 */
export function requestPriceChange(jobId, body) {
  return api.post(`/jobs/${jobId}/price-changes`, body);
}

/**
 * @param {'approve' | 'decline'} decision
 * @returns {Promise<Schemas['JobDetail']>}
 */
export function decidePriceChange(priceChangeId, decision) {
  return api.post(`/price-changes/${priceChangeId}/${decision}`);
}

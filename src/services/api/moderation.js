import { api } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['OpenCounts']>} */
export function fetchOpenCounts() {
  return api.get('/moderation/open-counts');
}

/** @returns {Promise<Schemas['Page_CaseSummary_']>} */
export function fetchOpenCases({ targetType, cursor }) {
  return api.get('/moderation/cases', { params: { targetType, cursor } });
}

/** @returns {Promise<Schemas['CaseDetail']>} */
export function fetchCase(caseId) {
  return api.get(`/moderation/cases/${caseId}`);
}

/** @returns {Promise<Schemas['DecisionSummary']>} */
export function decideCase({ caseId, ...decision }) {
  return api.post(`/moderation/cases/${caseId}/decision`, decision);
}

/** @returns {Promise<Schemas['Page_PendingCertification_']>} */
export function fetchPendingCertifications(cursor) {
  return api.get('/moderation/certifications', { params: { cursor } });
}

/** @returns {Promise<Schemas['DecisionSummary']>} */
export function decideCertification({ itemId, action, version }) {
  return api.post(`/moderation/certifications/${itemId}/decision`, { action, version });
}

/** @returns {Promise<Schemas['UserMatches']>} */
export function searchUsers(text) {
  return api.get('/moderation/users', { params: { text } });
}

/** @returns {Promise<Schemas['ModeratedUserDetail']>} */
export function fetchModeratedUser(userId) {
  return api.get(`/moderation/users/${userId}`);
}

/** @returns {Promise<Schemas['Page_UserContent_']>} */
export function fetchUserContent({ userId, targetType, cursor }) {
  return api.get(`/moderation/users/${userId}/content`, { params: { targetType, cursor } });
}

/** @returns {Promise<Schemas['DecisionSummary']>} */
export function hideContent({ targetType, targetId }) {
  return api.post('/moderation/hidden-content', { targetType, targetId });
}

/** @returns {Promise<Schemas['DecisionSummary']>} */
export function suspendUser({ userId, reason }) {
  return api.post(`/moderation/users/${userId}/suspension`, { reason });
}

/** @returns {Promise<Schemas['Page_DecisionSummary_']>} */
export function fetchDecisions({ subjectId, cursor }) {
  return api.get('/moderation/decisions', { params: { subjectId, cursor } });
}

/** @returns {Promise<Schemas['DecisionSummary']>} */
export function reverseDecision(decisionId) {
  return api.post(`/moderation/decisions/${decisionId}/reversal`);
}

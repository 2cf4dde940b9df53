import { api } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['ReportCreate']} report
 * @returns {Promise<Schemas['OwnReport']>}
 */
export function createReport(report) {
  return api.post('/reports', report);
}

/** @returns {Promise<Schemas['Page_BlockedUser_']>} */
export function fetchBlockedUsers(cursor) {
  return api.get('/me/blocks', { params: { cursor } });
}

export function blockUser(userId) {
  return api.put(`/me/blocks/${userId}`);
}

export function unblockUser(userId) {
  return api.delete(`/me/blocks/${userId}`);
}

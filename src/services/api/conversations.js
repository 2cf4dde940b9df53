import { api } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ConversationSummary_']>} */
export function fetchConversations(cursor) {
  return api.get('/conversations', { params: { cursor } });
}

/** @returns {Promise<Schemas['ConversationSummary']>} */
export function fetchConversation(conversationId) {
  return api.get(`/conversations/${conversationId}`);
}

/**
 * @param {Schemas['ConversationOpen']} body
 * @returns {Promise<Schemas['ConversationSummary']>}
 */
export function openConversation(body) {
  return api.post('/conversations', body);
}

/** @returns {Promise<Schemas['UnreadMessageCount']>} */
export function fetchUnreadMessageCount() {
  return api.get('/conversations/unread-count');
}

/**
 * @param {{ before?: number, after?: number }} [range] Without it, the newest messages.
 * @returns {Promise<Schemas['MessageHistory']>}
 */
export function fetchMessages(conversationId, range) {
  return api.get(`/conversations/${conversationId}/messages`, { params: range });
}

export function markMessagesRead(conversationId, sequence) {
  return api.post(`/conversations/${conversationId}/read`, { sequence });
}

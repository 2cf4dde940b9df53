import { api } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_NotificationSummary_']>} */
export function fetchNotifications(cursor) {
  return api.get('/notifications', { params: { cursor } });
}

/** @returns {Promise<Schemas['UnreadNotificationCount']>} */
export function fetchUnreadNotificationCount() {
  return api.get('/notifications/unread-count');
}

/** @param {Schemas['NotificationSelection']} selection */
export function markNotificationsRead(selection) {
  return api.post('/notifications/read', selection);
}

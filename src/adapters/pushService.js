/**
 * @typedef {import('../services/api/schema').components['schemas']['NotificationSummary']} Notification
 *
 * @typedef {object} PushService
 * @property {() => Promise<string | null>} register Resolves to the device's push token, if any.
 * @property {(listener: (notification: Notification) => void) => () => void} onNotification
 *   Returns the function that removes `listener`.
 */

const NOTIFICATION_EVENT = 'notification:new';

/**
 * There is no push vendor, so this registers no token and relays the events of `socket`. A closed
 * app receives nothing.
 *
 * @returns {PushService}
 */
export function createPushService(socket) {
  return {
    register: async () => null,

    onNotification(listener) {
      socket.on(NOTIFICATION_EVENT, listener);
      return () => socket.off(NOTIFICATION_EVENT, listener);
    },
  };
}

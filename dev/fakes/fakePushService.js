import { randomUUID } from 'expo-crypto';

import { createPushService } from '../../src/adapters/pushService';

function buildTestNotification(overrides) {
  return {
    id: randomUUID(),
    type: 'reportDismissed',
    role: null,
    targetId: randomUUID(),
    title: { tr: 'Deneme bildirimi', en: 'Test notification' },
    actor: null,
    service: null,
    createdAt: new Date().toISOString(),
    isRead: false,
    ...overrides,
  };
}

const listeners = new Set();

/** Browser tests and the debugger's console use this as `globalThis.fakePush`. */
export const fakePush = {
  registeredTokens: [],

  emitNotification(overrides) {
    const notification = buildTestNotification(overrides);
    listeners.forEach((listener) => listener(notification));
  },
};

/** Registers a fake token, and delivers test notifications as well as those of `socket`. */
export function createFakePushService(socket) {
  const socketService = createPushService(socket);

  return {
    async register() {
      const token = `fake-push-token-${fakePush.registeredTokens.length + 1}`;
      fakePush.registeredTokens.push(token);
      return token;
    },

    onNotification(listener) {
      const removeSocketListener = socketService.onNotification(listener);
      listeners.add(listener);
      return () => {
        removeSocketListener();
        listeners.delete(listener);
      };
    },
  };
}

import { randomUUID } from 'node:crypto';

import { addMessages, EMPTY_HISTORY, synchronizeHistory } from '../../src/services/chat/history';
import { createOutbox } from '../../src/services/chat/outbox';
import { createSocket, emitEvent } from '../../src/services/chat/socket';
import { connectSocket } from './chat';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 3_000;

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (name) => values.get(name) ?? null,
    setItem: async (name, value) => values.set(name, value),
  };
}

/**
 * Runs the app's socket, outbox and history for one conversation, without its screens. It starts
 * disconnected. `liveTexts` holds the text of every `message:new`, repeated ones included.
 */
export function createChatClient({ apiUrl, user, conversation }) {
  const socket = createSocket({ apiUrl, token: user.token });
  const { id: conversationId, customerId, providerId } = conversation;
  const liveTexts = [];
  let history = EMPTY_HISTORY;

  const outbox = createOutbox({
    storage: createMemoryStorage(),
    transport: {
      isConnected: () => socket.connected,
      sendMessage: (payload) =>
        emitEvent(socket, 'message:send', payload, ACKNOWLEDGEMENT_TIMEOUT_MS),
    },
  });

  async function catchUp() {
    history = await synchronizeHistory({
      getHistory: () => history,
      fetchMessages: (range) =>
        user.api.get(`/conversations/${conversationId}/messages?${new URLSearchParams(range)}`),
    });
  }

  let latestCatchUp;
  socket.on('connect', () => {
    outbox.flush();
    latestCatchUp = catchUp();
  });
  socket.on('message:new', (message) => {
    liveTexts.push(message.text);
    history = addMessages(history, [message]);
  });
  outbox.start();

  return {
    socket,
    outbox,
    liveTexts,
    getTexts: () => history.messages.map((message) => message.text),

    async connect() {
      await connectSocket(socket);
      await latestCatchUp;
    },

    async send(...texts) {
      const target = { conversationId, customerId, providerId };
      await Promise.all(
        texts.map((text) => outbox.enqueue({ clientId: randomUUID(), target, text })),
      );
    },

    async close() {
      outbox.stop();
      socket.disconnect();
      await latestCatchUp;
    },
  };
}

/** Makes `socket` lose the first acknowledgement of the message `text`. Returns the lost ones. */
export function dropAcknowledgement(socket, text) {
  const droppedPackets = [];
  const handleAcknowledgement = socket.onack.bind(socket);
  socket.onack = (packet) => {
    if (droppedPackets.length === 0 && packet.data[0].text === text) {
      droppedPackets.push(packet);
    } else {
      handleAcknowledgement(packet);
    }
  };
  return droppedPackets;
}

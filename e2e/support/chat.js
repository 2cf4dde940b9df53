import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { createSocket, emitEvent } from '../../src/services/chat/socket';
import { API_URL } from './environment';

export function createConversation(customer, provider) {
  return customer.api.post('/conversations', { providerId: provider.id });
}

export async function connectSocket(socket) {
  const connection = once(socket, 'connect');
  socket.connect();
  await connection;
  return socket;
}

export async function sendMessages(user, conversation, texts) {
  const socket = await connectSocket(createSocket({ apiUrl: API_URL, token: user.token }));
  for (const text of texts) {
    const payload = { conversationId: conversation.id, clientId: randomUUID(), text };
    await emitEvent(socket, 'message:send', payload);
  }
  socket.disconnect();
}

export async function fetchTexts(user, conversation) {
  const { items } = await user.api.get(`/conversations/${conversation.id}/messages`);
  return items.map((message) => message.text);
}

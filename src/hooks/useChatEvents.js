import { useQueryClient } from '@tanstack/react-query';

import { useAuth } from '../context/AuthContext';
import { useSocketEvent } from '../context/SocketContext';
import { advanceReadSequence } from '../services/chat/history';
import { refetchQueries } from '../services/query/queryClient';
import {
  chatKeys,
  findListedConversation,
  getCachedHistory,
  replaceListedConversation,
  storeMessage,
  updateHistory,
} from './chatCache';

const getLastSequence = (conversation) => conversation.lastMessage?.sequence ?? 0;

function applyMessage(queryClient, message, accountId) {
  const isReceived = message.senderId !== accountId;
  storeMessage(queryClient, message);
  if (isReceived) refetchQueries(queryClient, chatKeys.unreadCount);

  const conversation = findListedConversation(queryClient, message.conversationId);
  if (conversation && message.sequence === getLastSequence(conversation) + 1) {
    replaceListedConversation(queryClient, {
      ...conversation,
      lastMessage: message,
      lastMessageAt: message.sentAt,
      unreadCount: conversation.unreadCount + (isReceived ? 1 : 0),
    });
  }
}

function applyOwnRead(queryClient, { conversationId, sequence }) {
  updateHistory(queryClient, conversationId, (history) =>
    advanceReadSequence(history, 'ownReadSequence', sequence),
  );
  refetchQueries(queryClient, chatKeys.unreadCount);

  const conversation = findListedConversation(queryClient, conversationId);
  if (!conversation) return;
  if (sequence >= getLastSequence(conversation)) {
    replaceListedConversation(queryClient, { ...conversation, unreadCount: 0 });
  } else {
    refetchQueries(queryClient, chatKeys.list);
  }
}

function applyCounterpartRead(queryClient, { conversationId, readerId, sequence }) {
  updateHistory(queryClient, conversationId, (history) =>
    advanceReadSequence(history, 'counterpartReadSequence', sequence),
  );

  const conversation = findListedConversation(queryClient, conversationId);
  const message = conversation?.lastMessage;
  if (message && message.senderId !== readerId && message.sequence <= sequence) {
    const lastMessage = { ...message, readAt: new Date().toISOString() };
    replaceListedConversation(queryClient, { ...conversation, lastMessage });
  }
}

/** This event follows each of the others, and refetches what they could not bring up to date. */
function applyConversationUpdate(queryClient, { conversationId, lastSequence, revision }) {
  const conversation = findListedConversation(queryClient, conversationId);
  if (conversation?.revision !== revision || getLastSequence(conversation) !== lastSequence) {
    refetchQueries(queryClient, chatKeys.list);
  }
  // Hiding, restoring or erasing a message increments the revision, which starts at 0.
  if (revision !== (conversation?.revision ?? 0)) {
    refetchQueries(queryClient, chatKeys.unreadCount);
  }
  if (revision !== getCachedHistory(queryClient, conversationId).revision) {
    refetchQueries(queryClient, chatKeys.getHistory(conversationId));
  }
  // A message changes the details only while the provider's messages are limited.
  const detailKey = chatKeys.getDetail(conversationId);
  if (queryClient.getQueryData(detailKey)?.remainingMessageCount !== null) {
    refetchQueries(queryClient, detailKey);
  }
}

/** Applies the chat's live events to the query cache. */
export function useChatEvents() {
  const { account } = useAuth();
  const queryClient = useQueryClient();

  useSocketEvent('connect', () => refetchQueries(queryClient, chatKeys.all));
  useSocketEvent('message:new', (message) => applyMessage(queryClient, message, account.id));
  useSocketEvent('message:read', (event) => {
    if (event.readerId === account.id) applyOwnRead(queryClient, event);
    else applyCounterpartRead(queryClient, event);
  });
  useSocketEvent('conversation:update', (event) => applyConversationUpdate(queryClient, event));
}

import { useQueryClient } from '@tanstack/react-query';

import { useAuth } from '../context/AuthContext';
import { useSocketEvent } from '../context/SocketContext';
import { advanceReadSequence } from '../services/chat/history';
import {
  chatKeys,
  getCachedHistory,
  refetchQueries,
  storeMessage,
  updateHistory,
} from './chatCache';

/** Applies the chat's live events to the query cache. */
export function useChatEvents() {
  const { account } = useAuth();
  const queryClient = useQueryClient();

  useSocketEvent('connect', () => refetchQueries(queryClient, chatKeys.all));

  useSocketEvent('message:new', (message) => storeMessage(queryClient, message));

  useSocketEvent('message:read', ({ conversationId, readerId, sequence }) => {
    const field = readerId === account.id ? 'ownReadSequence' : 'counterpartReadSequence';
    updateHistory(queryClient, conversationId, (history) =>
      advanceReadSequence(history, field, sequence),
    );
  });

  useSocketEvent('conversation:update', ({ conversationId, revision }) => {
    refetchQueries(queryClient, chatKeys.list);
    refetchQueries(queryClient, chatKeys.unreadCount);
    if (revision !== getCachedHistory(queryClient, conversationId).revision) {
      refetchQueries(queryClient, chatKeys.getHistory(conversationId));
    }
    // A message changes the details only while the provider's messages are limited.
    const detailKey = chatKeys.getDetail(conversationId);
    if (queryClient.getQueryData(detailKey)?.remainingMessageCount !== null) {
      refetchQueries(queryClient, detailKey);
    }
  });
}

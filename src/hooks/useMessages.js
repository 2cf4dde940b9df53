import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAuth } from '../context/AuthContext';
import { fetchMessages, markMessagesRead } from '../services/api/conversations';
import {
  addOlderPage,
  advanceReadSequence,
  synchronizeHistory,
  trimHistory,
} from '../services/chat/history';
import { chatKeys, getCachedHistory, updateHistory } from './chatCache';
import { useCatchUpOptions } from './useConversations';
import { useIsAppFocused } from './useIsAppFocused';

/** The query's data is a `History`. It is disabled while `conversationId` is undefined. */
export function useHistory(conversationId) {
  const queryClient = useQueryClient();

  useEffect(
    () => () => {
      if (queryClient.getQueryData(chatKeys.getHistory(conversationId))) {
        updateHistory(queryClient, conversationId, trimHistory);
      }
    },
    [conversationId, queryClient],
  );

  return useQuery({
    queryKey: chatKeys.getHistory(conversationId),
    queryFn: () =>
      synchronizeHistory({
        getHistory: () => getCachedHistory(queryClient, conversationId),
        fetchMessages: (range) => fetchMessages(conversationId, range),
      }),
    enabled: Boolean(conversationId),
    staleTime: 0,
    // Sharing by index would copy every message when older ones are prepended.
    structuralSharing: false,
    ...useCatchUpOptions(),
  });
}

export function useLoadOlderMessages(conversationId) {
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn() {
      const before = getCachedHistory(queryClient, conversationId).messages[0].sequence;
      const page = await fetchMessages(conversationId, { before });
      updateHistory(queryClient, conversationId, (history) => addOlderPage(history, page, before));
    },
  });
}

function findUnreadSequence({ messages, syncedSequence, ownReadSequence }, accountId) {
  const message = messages.findLast(
    ({ senderId, sequence }) => senderId !== accountId && sequence <= syncedSequence,
  );
  return message?.readAt === null && message.sequence > ownReadSequence ? message.sequence : null;
}

/** Marks the received messages as read while the user can see them. */
export function useReadReceipts(conversationId, { data: history, dataUpdatedAt }) {
  const { account } = useAuth();
  const queryClient = useQueryClient();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useIsAppFocused();
  const { mutate } = useMutation({
    mutationFn: (sequence) => markMessagesRead(conversationId, sequence),
    onSuccess(_result, sequence) {
      updateHistory(queryClient, conversationId, (current) =>
        advanceReadSequence(current, 'ownReadSequence', sequence),
      );
    },
  });

  const canMark = history && isScreenFocused && isAppFocused && account.status === 'active';
  const unreadSequence = canMark ? findUnreadSequence(history, account.id) : null;

  // Each catch-up changes `dataUpdatedAt`, which retries a failed request.
  useEffect(() => {
    if (unreadSequence !== null) mutate(unreadSequence);
  }, [dataUpdatedAt, mutate, unreadSequence]);
}

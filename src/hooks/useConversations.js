import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAuth } from '../context/AuthContext';
import {
  fetchConversation,
  fetchConversations,
  fetchUnreadMessageCount,
  openConversation,
} from '../services/api/conversations';
import { getPairKey } from '../services/chat/outboxReducer';
import { chatKeys, findCachedConversation, storeConversation } from './chatCache';
import { usePagedQuery } from './usePagedQuery';

const POLL_INTERVAL_MS = 30_000;

/** Query options that recover from a lost live event while the screen is visible. */
export function useCatchUpOptions() {
  return { refetchInterval: useIsFocused() && POLL_INTERVAL_MS, refetchOnWindowFocus: 'always' };
}

export function useConversations(options) {
  return usePagedQuery({ queryKey: chatKeys.list, fetchPage: fetchConversations, ...options });
}

/**
 * Finds the conversation that the Chat route's params name, and opens it if they name a user.
 * `conversation` is undefined until the server or the cache has it. `query` is the request that
 * would provide it, and `pair` holds its members' ids.
 */
export function useConversation({ conversationId, providerId, customerId, requestId }) {
  const { account } = useAuth();
  const queryClient = useQueryClient();
  const opening = { providerId, customerId, requestId };
  const pair = { customerId: customerId ?? account.id, providerId: providerId ?? account.id };

  const openingQuery = useQuery({
    queryKey: chatKeys.getOpening(opening),
    queryFn: async () => storeConversation(queryClient, await openConversation(opening)),
    // Opening is a write, so it is not repeated after a success.
    enabled: (query) => !conversationId && query.state.data === undefined,
    gcTime: 0,
    meta: { persist: false },
  });

  const cachedConversation = findCachedConversation(queryClient, (conversation) =>
    conversationId
      ? conversation.id === conversationId
      : getPairKey(conversation) === getPairKey(pair),
  );
  const id = conversationId ?? (openingQuery.data ?? cachedConversation)?.id;
  const detailQuery = useQuery({
    queryKey: chatKeys.getDetail(id),
    queryFn: () => fetchConversation(id),
    enabled: Boolean(id),
    staleTime: 0,
    ...useCatchUpOptions(),
  });

  const conversation = detailQuery.data ?? cachedConversation;
  return {
    conversation,
    opening,
    pair: conversation ?? pair,
    query: id ? detailQuery : openingQuery,
  };
}

/** Counts the unread messages of both roles. */
export function useUnreadMessageCount() {
  const { data } = useQuery({
    queryKey: chatKeys.unreadCount,
    queryFn: fetchUnreadMessageCount,
    refetchOnWindowFocus: 'always',
  });
  return data?.count ?? 0;
}

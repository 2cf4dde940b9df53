import { addMessages, EMPTY_HISTORY, hasSequenceGap } from '../services/chat/history';
import { refetchQueries } from '../services/query/queryClient';
import { queryRoots } from './queryRoots';

const ROOT = queryRoots.conversations;

export const chatKeys = {
  all: [ROOT],
  list: [ROOT, 'list'],
  unreadCount: [ROOT, 'unreadCount'],
  details: [ROOT, 'detail'],
  getDetail: (conversationId) => [ROOT, 'detail', conversationId],
  getHistory: (conversationId) => [ROOT, 'history', conversationId],
  getOpening: (opening) => [ROOT, 'opening', opening],
};

export function storeConversation(queryClient, conversation) {
  queryClient.setQueryData(chatKeys.getDetail(conversation.id), conversation);
  return conversation;
}

/** Searches the conversations that were opened or listed. */
export function findCachedConversation(queryClient, predicate) {
  const details = queryClient
    .getQueriesData({ queryKey: chatKeys.details })
    .map(([, data]) => data);
  const pages = queryClient.getQueryData(chatKeys.list)?.pages ?? [];
  return [...details, ...pages.flatMap((page) => page.items)].filter(Boolean).find(predicate);
}

/** Returns undefined while the list is out of date, or a response is about to replace it. */
export function findListedConversation(queryClient, conversationId) {
  const state = queryClient.getQueryState(chatKeys.list);
  if (!state?.data || state.isInvalidated || state.fetchStatus !== 'idle') return undefined;
  return state.data.pages.flatMap((page) => page.items).find(({ id }) => id === conversationId);
}

/** Replaces a result of `findListedConversation`, and keeps the age of the list's data. */
export function replaceListedConversation(queryClient, conversation) {
  const { data, dataUpdatedAt } = queryClient.getQueryState(chatKeys.list);
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (item.id === conversation.id ? conversation : item)),
  }));
  queryClient.setQueryData(chatKeys.list, { ...data, pages }, { updatedAt: dataUpdatedAt });
}

export function getCachedHistory(queryClient, conversationId) {
  return queryClient.getQueryData(chatKeys.getHistory(conversationId)) ?? EMPTY_HISTORY;
}

/** Changes the history of a conversation that was opened, and keeps the age of its data. */
export function updateHistory(queryClient, conversationId, update) {
  const queryKey = chatKeys.getHistory(conversationId);
  const state = queryClient.getQueryState(queryKey);
  if (state) {
    const history = update(state.data ?? EMPTY_HISTORY);
    queryClient.setQueryData(queryKey, history, { updatedAt: state.dataUpdatedAt });
  }
}

/** Adds a live message, and fetches the earlier ones if some were missed. */
export function storeMessage(queryClient, message) {
  const { conversationId } = message;
  updateHistory(queryClient, conversationId, (history) => addMessages(history, [message]));
  if (hasSequenceGap(getCachedHistory(queryClient, conversationId))) {
    refetchQueries(queryClient, chatKeys.getHistory(conversationId));
  }
}

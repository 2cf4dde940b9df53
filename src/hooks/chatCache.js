import { addMessages, EMPTY_HISTORY, hasSequenceGap } from '../services/chat/history';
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

/** Unlike invalidation alone, this also restarts a query's first request, which may be outdated. */
export async function refetchQueries(queryClient, queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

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

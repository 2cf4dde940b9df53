import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAuth } from '../../context/AuthContext';
import { useSnackbar } from '../../context/FeedbackContext';
import { useOutbox, useOutboxEntries } from '../../context/OutboxContext';
import { useIsSocketConnected } from '../../context/SocketContext';
import { useConversation } from '../../hooks/useConversations';
import { useHistory, useReadReceipts } from '../../hooks/useMessages';
import { useProvider } from '../../hooks/useProviderProfile';
import { EMPTY_HISTORY } from '../../services/chat/history';
import { getPairKey } from '../../services/chat/outboxReducer';
import { buildMessageRows } from './buildMessageRows';

/** Until the server has the conversation, a provider is known from their cached profile. */
function useCounterpart({ conversation, params }) {
  const { t } = useTranslation('chat');
  const { providerId, customerId } = params;
  const { data: profile } = useProvider(conversation ? undefined : providerId);
  if (conversation) return conversation.counterpart;
  return {
    id: providerId ?? customerId,
    displayName: profile?.displayName ?? t(customerId ? 'customer' : 'provider'),
    avatarUrl: profile?.avatarUrl ?? null,
  };
}

/** Combines the conversation that `params` name, its history and its unsent messages. */
export function useChat(params) {
  const { t } = useTranslation('chat');
  const accountId = useAuth().account.id;
  const showSnackbar = useSnackbar();
  const outbox = useOutbox();
  const allEntries = useOutboxEntries();
  const isConnected = useIsSocketConnected();

  const { conversation, opening, pair, query } = useConversation(params);
  const counterpart = useCounterpart({ conversation, params });
  const historyQuery = useHistory(conversation?.id);
  useReadReceipts(conversation?.id, historyQuery);

  const history = historyQuery.data ?? EMPTY_HISTORY;
  const pairKey = getPairKey(pair);
  const entries = useMemo(
    () => allEntries.filter((entry) => getPairKey(entry.target) === pairKey),
    [allEntries, pairKey],
  );
  const rows = useMemo(
    () => buildMessageRows({ history, entries, accountId, isConnected }),
    [accountId, entries, history, isConnected],
  );

  // A message can be stored, lose its acknowledgement, and then have its retry refused.
  useEffect(() => {
    entries
      .filter((entry) => entry.status === 'refused' && !rows.some((row) => row.message === entry))
      .forEach((entry) => outbox.discard(entry.clientId));
  }, [entries, outbox, rows]);

  /** `content` is `{ text }` or `{ photoUri }`. Resolves to whether the message was queued. */
  async function sendMessage(content) {
    const { customerId, providerId } = pair;
    const conversationId = conversation?.id ?? null;
    const target = { customerId, providerId, conversationId, opening, counterpart };
    try {
      await outbox.enqueue({ clientId: randomUUID(), target, ...content });
      return true;
    } catch {
      showSnackbar(t('composer.storageFailed'), { tone: 'error' });
      return false;
    }
  }

  return {
    conversation,
    counterpart,
    pairKey,
    rows,
    hasOlder: history.hasOlder,
    // The request that the screen is waiting for, or whose cached result it shows.
    query: conversation ? historyQuery : query,
    // Without a connection, a first message can still be queued for a known user.
    canCompose: Boolean(conversation) || (!params.conversationId && !query.error?.status),
    sendMessage,
  };
}

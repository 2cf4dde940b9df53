import { useMemo } from 'react';

import { useOutboxEntries } from '../../context/OutboxContext';
import { getPairKey } from '../../services/chat/outboxReducer';

/**
 * Combines the server's conversations with the outbox, newest first. An item has the newest
 * `unsentEntry` of its pair, and no `conversation` while none of its messages has been sent.
 */
export function useConversationItems(conversations) {
  const entries = useOutboxEntries();

  return useMemo(() => {
    const itemsById = new Map();
    for (const conversation of conversations) {
      const id = getPairKey(conversation);
      itemsById.set(id, { id, conversation, timeMs: Date.parse(conversation.lastMessageAt) });
    }
    for (const unsentEntry of entries) {
      const id = getPairKey(unsentEntry.target);
      const item = itemsById.get(id);
      const timeMs = Date.parse(unsentEntry.createdAt);
      if (!item || timeMs >= item.timeMs) {
        itemsById.set(id, { ...item, id, unsentEntry, timeMs });
      }
    }
    return [...itemsById.values()].sort((first, second) => second.timeMs - first.timeMs);
  }, [conversations, entries]);
}

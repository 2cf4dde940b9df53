import { useQueryClient } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { storeConversation, storeMessage } from '../hooks/chatCache';
import { openConversation } from '../services/api/conversations';
import { uploadPhoto } from '../services/api/photos';
import { createOutbox } from '../services/chat/outbox';
import { emitEvent } from '../services/chat/socket';
import { useAdapters } from './AdaptersContext';
import { useSignOutParticipant } from './AuthContext';
import { useAccountStorage } from './SessionContext';
import { useSocket, useSocketEvent } from './SocketContext';

const OutboxContext = createContext(null);

/** Results enter the cache before their entry leaves the outbox, so a message never disappears. */
function createTransport(socket, queryClient) {
  return {
    isConnected: () => socket.connected,
    openConversation: async (body) => storeConversation(queryClient, await openConversation(body)),
    uploadPhoto,
    sendMessage: async (payload) =>
      storeMessage(queryClient, await emitEvent(socket, 'message:send', payload)),
  };
}

export function OutboxProvider({ children }) {
  const { t } = useTranslation('chat');
  const { photos } = useAdapters();
  const storage = useAccountStorage();
  const socket = useSocket();
  const queryClient = useQueryClient();
  const outbox = useMemo(
    () => createOutbox({ storage, photos, transport: createTransport(socket, queryClient) }),
    [photos, queryClient, socket, storage],
  );
  const unsentCount = useSyncExternalStore(outbox.subscribe, () => outbox.getEntries().length);

  useEffect(() => {
    outbox.start();
    return outbox.stop;
  }, [outbox]);

  useSocketEvent('connect', outbox.flush);
  useSignOutParticipant({
    warning: unsentCount > 0 ? t('signOutWarning', { count: unsentCount }) : null,
    cleanUp: outbox.stop,
  });

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}

export function useOutbox() {
  return useContext(OutboxContext);
}

/** @returns {import('../services/chat/outboxReducer').OutboxEntry[]} */
export function useOutboxEntries() {
  const outbox = useOutbox();
  return useSyncExternalStore(outbox.subscribe, outbox.getEntries);
}

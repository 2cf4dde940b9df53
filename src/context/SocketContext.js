import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useSyncExternalStore,
} from 'react';

import { queryRoots } from '../hooks/queryRoots';
import { getApiBaseUrl } from '../services/api/client';
import { createSocket, maintainConnection } from '../services/chat/socket';
import { useAuth } from './AuthContext';

const SocketContext = createContext(null);

export function SocketProvider({ children }) {
  const { token } = useAuth();
  const queryClient = useQueryClient();
  const socket = useMemo(() => createSocket({ apiUrl: getApiBaseUrl(), token }), [token]);

  useEffect(() => {
    // The API client ends the session when this request gets a 401.
    const onUnauthenticated = () => queryClient.invalidateQueries({ queryKey: [queryRoots.me] });
    return maintainConnection(socket, { onUnauthenticated });
  }, [queryClient, socket]);

  return <SocketContext value={socket}>{children}</SocketContext>;
}

export function useSocket() {
  return useContext(SocketContext);
}

/**
 * Calls `handler(payload)` for each event named `name`. The server replays nothing, so treat
 * 'connect', which also follows every reconnect, as a sign that events were missed.
 */
export function useSocketEvent(name, handler) {
  const socket = useSocket();
  const handleEvent = useEffectEvent(handler);

  useEffect(() => {
    const listener = (payload) => handleEvent(payload);
    socket.on(name, listener);
    return () => socket.off(name, listener);
  }, [name, socket]);
}

export function useIsSocketConnected() {
  const socket = useSocket();
  const subscribe = useCallback(
    (listener) => {
      socket.on('connect', listener).on('disconnect', listener);
      return () => socket.off('connect', listener).off('disconnect', listener);
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, () => socket.connected);
}

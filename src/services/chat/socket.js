import { focusManager, onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const RECONNECT_DELAY_MS = 3_000;

export function createSocket({ apiUrl, token }) {
  const { origin, pathname } = new URL(apiUrl);
  return io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    auth: { token },
    autoConnect: false,
    // A cached manager would share its connection with the next account.
    forceNew: true,
  });
}

/** Keeps `socket` connected while the phone is online, until the returned function is called. */
export function maintainConnection(socket, { onUnauthenticated }) {
  let reconnectTimer;

  function updateConnection() {
    if (!onlineManager.isOnline()) {
      socket.disconnect();
    } else if (!socket.connected) {
      // Disconnecting first cancels the client's backoff, so that the attempt starts now.
      socket.disconnect().connect();
    }
  }

  // The client reconnects by itself, except after a refusal or a disconnect by the server.
  function scheduleReconnect(reason) {
    if (reason?.data?.code === 'unauthenticated') {
      onUnauthenticated();
    } else if (!socket.active && reason !== 'io client disconnect') {
      clearTimeout(reconnectTimer);
      reconnectTimer = setTimeout(updateConnection, RECONNECT_DELAY_MS);
    }
  }

  socket.on('connect_error', scheduleReconnect);
  socket.on('disconnect', scheduleReconnect);
  const unsubscribeFromNetwork = onlineManager.subscribe(updateConnection);
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) updateConnection();
  });
  updateConnection();

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromFocus();
    socket.off('connect_error', scheduleReconnect);
    socket.off('disconnect', scheduleReconnect);
    clearTimeout(reconnectTimer);
    socket.disconnect();
  };
}

/** Resolves to the event's result. Rejects with an error that has the fields of an `ApiError`. */
export async function emitEvent(socket, name, payload, timeoutMs = ACKNOWLEDGEMENT_TIMEOUT_MS) {
  const acknowledgement = await socket
    .timeout(timeoutMs)
    .emitWithAck(name, payload)
    .catch((error) => {
      throw Object.assign(error, { isNetworkError: true });
    });
  if (acknowledgement.error) {
    throw Object.assign(new Error(), acknowledgement.error);
  }
  return acknowledgement;
}

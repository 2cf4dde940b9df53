import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

/** A mock of the Socket.IO client. It stays disconnected until `connectSocket()`. */
class MockSocket extends EventEmitter {
  connected = false;
  emitWithAck = jest.fn();

  connect() {
    return this;
  }

  disconnect() {
    if (this.connected) {
      this.connected = false;
      this.emit('disconnect', 'io client disconnect');
    }
    return this;
  }

  timeout() {
    return this;
  }
}

let latestSocket;

export function io() {
  latestSocket = new MockSocket().setMaxListeners(0);
  return latestSocket;
}

/** Returns the socket of the signed-in account. */
export function getSocket() {
  return latestSocket;
}

export function receiveSocketEvent(name, payload) {
  return act(async () => latestSocket.emit(name, payload));
}

export function connectSocket() {
  latestSocket.connected = true;
  return receiveSocketEvent('connect');
}

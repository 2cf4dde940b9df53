import { onlineManager } from '@tanstack/react-query';

import { createSocket, emitEvent, maintainConnection } from '../../../src/services/chat/socket';

let socket;

beforeEach(() => {
  socket = createSocket({ apiUrl: 'https://api.example.com', token: 'token-1' });
});

describe('maintainConnection', () => {
  const RECONNECT_DELAY_MS = 3000;
  const onUnauthenticated = jest.fn();
  let stopConnection;

  const refuseConnection = (code) => socket.emit('connect_error', { data: { code } });

  beforeEach(() => {
    jest.useFakeTimers();
    stopConnection = maintainConnection(socket, { onUnauthenticated });
    jest.spyOn(socket, 'connect');
  });

  afterEach(() => {
    stopConnection();
    jest.useRealTimers();
  });

  test('a refused connection is tried again after a delay', () => {
    refuseConnection('service_unavailable');

    jest.advanceTimersByTime(RECONNECT_DELAY_MS);

    expect(socket.connect).toHaveBeenCalledTimes(1);
  });

  test('a refused token is reported instead of tried again', () => {
    refuseConnection('unauthenticated');

    jest.advanceTimersByTime(RECONNECT_DELAY_MS);

    expect(onUnauthenticated).toHaveBeenCalledTimes(1);
    expect(socket.connect).not.toHaveBeenCalled();
  });

  test('a connection that was stopped after two refusals stays closed', () => {
    refuseConnection('service_unavailable');
    refuseConnection('service_unavailable');

    stopConnection();
    jest.advanceTimersByTime(RECONNECT_DELAY_MS);

    expect(socket.connect).not.toHaveBeenCalled();
  });

  test('the return of the network connects at once', () => {
    onlineManager.setOnline(false);

    onlineManager.setOnline(true);

    expect(socket.connect).toHaveBeenCalledTimes(1);
  });
});

describe('emitEvent', () => {
  test('a missing acknowledgement rejects with a network error', async () => {
    socket.emitWithAck.mockRejectedValue(new Error('operation has timed out'));

    await expect(emitEvent(socket, 'message:send', {})).rejects.toMatchObject({
      isNetworkError: true,
    });
  });

  test("a refusal rejects with the server's code and message", async () => {
    const error = { code: 'awaiting_reply', message: 'Wait for a reply.' };
    socket.emitWithAck.mockResolvedValue({ error });

    await expect(emitEvent(socket, 'message:send', {})).rejects.toMatchObject(error);
  });
});

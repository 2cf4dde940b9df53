import { EventEmitter } from 'node:events';

import { createPushService } from '../../src/adapters/pushService';

test('register resolves to no token', async () => {
  expect(await createPushService(new EventEmitter()).register()).toBeNull();
});

test("a listener receives the socket's notifications until it is removed", () => {
  const socket = new EventEmitter();
  const listener = jest.fn();
  const removeListener = createPushService(socket).onNotification(listener);

  socket.emit('notification:new', { id: 'first' });
  removeListener();
  socket.emit('notification:new', { id: 'second' });

  expect(listener.mock.calls).toEqual([[{ id: 'first' }]]);
});

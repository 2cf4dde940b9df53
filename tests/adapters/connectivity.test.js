import NetInfo from '@react-native-community/netinfo';

import { connectivity } from '../../src/adapters/connectivity';

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %p is reported as online %p', (isConnected, isOnline) => {
  const listener = jest.fn();
  connectivity.subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenCalledWith(isOnline);
});

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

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

test('returning from the background reads the network state again', () => {
  connectivity.subscribe(jest.fn());

  AppState.addEventListener.mock.lastCall[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

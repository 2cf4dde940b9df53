import NetInfo from '@react-native-community/netinfo';

// The reachability probe would call a Google URL. A failed API request tells the app the same.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  /** Calls `listener(isOnline)` now and on every change. Returns the unsubscribe function. */
  subscribe(listener) {
    // isConnected is null while the state is unknown.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};

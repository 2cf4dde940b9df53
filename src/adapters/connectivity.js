import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// The reachability probe would call a Google URL. A failed API request tells the app the same.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  /** Calls `listener(isOnline)` now and on every change. Returns the unsubscribe function. */
  subscribe(listener) {
    // isConnected is null while the state is unknown.
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    // iOS does not report a change that happens while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') NetInfo.refresh();
    });

    return () => {
      unsubscribe();
      appStateSubscription.remove();
    };
  },
};

import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Returns false while the app is in the background or covered by a system dialog. */
export function useIsAppFocused() {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

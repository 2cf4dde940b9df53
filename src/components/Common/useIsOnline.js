import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange) => onlineManager.subscribe(onChange);
const getSnapshot = () => onlineManager.isOnline();

export function useIsOnline() {
  return useSyncExternalStore(subscribe, getSnapshot);
}

import { useIsFocused } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { useIsAppFocused } from '../hooks/useIsAppFocused';

export const MAP_LOAD_TIMEOUT_MS = 15_000;

/**
 * react-native-maps has no error event. This calls `onFailure(reason)` if the build has no key, or
 * if `markAsLoaded` is not called within the timeout.
 */
export function useMapLoading(onFailure) {
  const [isLoaded, setIsLoaded] = useState(false);
  const isAppFocused = useIsAppFocused();
  const isScreenFocused = useIsFocused();
  const reportFailure = useEffectEvent(onFailure);

  const hasKey = Boolean(Constants.expoConfig.extra.hasGoogleMapsKey[Platform.OS]);
  // A map does not load in the background or below another screen.
  const isLoading = hasKey && !isLoaded && isAppFocused && isScreenFocused;

  useEffect(() => {
    if (!hasKey) reportFailure('missingKey');
  }, [hasKey]);

  useEffect(() => {
    if (!isLoading) return undefined;
    const timer = setTimeout(() => reportFailure('timeout'), MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);

  return { hasKey, markAsLoaded: () => setIsLoaded(true) };
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Sends Android's back button to `onBack`, while there is one. It is for a stack's root screen,
 * where the button removes no route and `usePreventRemove` is therefore not called.
 */
export function useAndroidBack(onBack) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !onBack) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}

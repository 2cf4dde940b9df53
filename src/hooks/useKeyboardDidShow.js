import { useEffect, useEffectEvent } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Calls `onShow` each time the keyboard has finished opening. */
export function useKeyboardDidShow(onShow) {
  const handleShow = useEffectEvent(onShow);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => handleShow());
    return () => subscription.remove();
  }, []);
}

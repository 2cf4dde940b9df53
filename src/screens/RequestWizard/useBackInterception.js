import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * Sends the header's and Android's back buttons to `onBack`, while there is one. Any other removal
 * of the screen proceeds if `canLeave()` resolves to true.
 */
export function useBackInterception({ onBack, canLeave }) {
  const navigation = useNavigation();
  usePreventRemove(true, async ({ data: { action } }) => {
    if (action.type === 'GO_BACK' && onBack) onBack();
    else if (await canLeave()) navigation.dispatch(action);
  });
}

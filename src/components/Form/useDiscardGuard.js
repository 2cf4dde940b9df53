import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirmDiscard } from './useConfirmDiscard';

/** Asks before the screen is removed, by any back action, while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}

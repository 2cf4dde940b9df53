import { useRemovalGuard } from '../../components/Form';

/**
 * Sends the header's and Android's back buttons to `onBack`, while there is one. Any other removal
 * of the screen proceeds if `canLeave()` resolves to true.
 */
export function useBackInterception(form, { onBack, canLeave }) {
  useRemovalGuard(form, {
    canLeave(action) {
      if (action.type !== 'GO_BACK' || !onBack) return canLeave();
      onBack();
      return false;
    },
  });
}

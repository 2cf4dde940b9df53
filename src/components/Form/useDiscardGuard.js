import { useConfirmDiscard } from './useConfirmDiscard';
import { useRemovalGuard } from './useRemovalGuard';

/** Asks before any back action removes the screen of `form` while it has unsaved changes. */
export function useDiscardGuard(form, { isEnabled = true } = {}) {
  const confirmDiscard = useConfirmDiscard();

  useRemovalGuard(form, {
    isEnabled: isEnabled && (form.hasUnsavedChanges || form.isSubmitting),
    canLeave: confirmDiscard,
  });
}

import { useConfirm, useSnackbar } from '../context/FeedbackContext';
import { useErrorSnackbar } from './useErrorSnackbar';

/**
 * Returns `runAction(action, options)`, for a write without a form. It shows a failure of
 * `action()` in a snackbar, even after the screen has closed, and resolves to whether it succeeded.
 *
 * - `options.confirmation`: the options of `confirm`, to ask first.
 * - `options.successMessage` and `options.snackbarOptions`: the snackbar after a success.
 */
export function useRunAction() {
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();

  return async (action, { confirmation, successMessage, snackbarOptions } = {}) => {
    if (confirmation && !(await confirm(confirmation))) return false;
    try {
      await action();
    } catch (error) {
      showError(error);
      return false;
    }
    if (successMessage) showSnackbar(successMessage, snackbarOptions);
    return true;
  };
}

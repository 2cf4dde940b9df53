import { useSnackbar } from '../context/FeedbackContext';

/** Returns `showError(error)`, which shows the message of an `ApiError`. */
export function useErrorSnackbar() {
  const showSnackbar = useSnackbar();
  return (error) => showSnackbar(error.message, { tone: 'error' });
}

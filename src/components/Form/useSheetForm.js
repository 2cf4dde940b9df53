import { useSnackbar } from '../../context/FeedbackContext';
import { useApiForm } from './useApiForm';

/** `useApiForm` for a sheet: a success closes the sheet and shows `successMessage`. */
export function useSheetForm({ onSubmit, onClose, successMessage, ...formOptions }) {
  const showSnackbar = useSnackbar();
  return useApiForm({
    ...formOptions,
    onSubmit: async (values) => {
      await onSubmit(values);
      onClose();
      showSnackbar(successMessage);
    },
  });
}

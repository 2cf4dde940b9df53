import { useTranslation } from 'react-i18next';

import { useConfirm, useSnackbar } from '../../context/FeedbackContext';
import { useCancelQuoteRequest } from '../../hooks/useQuoteRequests';

export function useRequestCancellation(requestId) {
  const { t } = useTranslation('requests');
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const cancellation = useCancelQuoteRequest();

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    cancellation.mutate(requestId, {
      onSuccess: () => showSnackbar(t('cancel.done')),
      onError: (error) => showSnackbar(error.message, { tone: 'error' }),
    });
  }

  return { confirmCancellation, isCancelling: cancellation.isPending };
}

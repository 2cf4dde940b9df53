import { useTranslation } from 'react-i18next';

import { useCancelQuoteRequest } from '../../hooks/useQuoteRequests';
import { useRunAction } from '../../hooks/useRunAction';

export function useRequestCancellation(requestId) {
  const { t } = useTranslation('requests');

  const runAction = useRunAction();
  const cancellation = useCancelQuoteRequest();

  function confirmCancellation() {
    runAction(() => cancellation.mutateAsync(requestId), {
      confirmation: {
        title: t('cancel.title'),
        message: t('cancel.message'),
        confirmLabel: t('cancel.action'),
        cancelLabel: t('cancel.keep'),
        isDestructive: true,
      },
      successMessage: t('cancel.done'),
    });
  }

  return { confirmCancellation, isCancelling: cancellation.isPending };
}

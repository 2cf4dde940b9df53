import { useTranslation } from 'react-i18next';

import { useConfirm, useSnackbar } from '../../context/FeedbackContext';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useFormat } from '../../hooks/useFormat';
import { useAcceptQuote, useDeclineQuote } from '../../hooks/useReceivedQuotes';
import { useRunAction } from '../../hooks/useRunAction';

/** Accepting and declining, with their confirmations. `onAccepted` gets the new job. */
export function useQuoteDecisions({ onAccepted }) {
  const { t } = useTranslation('requests');
  const { formatDisplayName, formatPrice } = useFormat();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const runAction = useRunAction();
  const acceptQuote = useAcceptQuote();
  const declineQuote = useDeclineQuote();

  function showChangedQuote(name, { priceTry }) {
    confirm({
      title: t('accept.changedTitle'),
      message: t('accept.changedMessage', { name, price: formatPrice(priceTry) }),
      confirmLabel: t('accept.review'),
      hasCancelButton: false,
    });
  }

  async function confirmAccept(quote) {
    const name = formatDisplayName(quote.provider);
    const estimateNote = quote.priceType === 'estimate' && t('accept.estimate');
    const isConfirmed = await confirm({
      title: t('accept.title', { name, price: formatPrice(quote.priceTry) }),
      message: [t('accept.message'), estimateNote].filter(Boolean).join(' '),
      confirmLabel: t('accept.confirm'),
    });
    if (!isConfirmed) return;
    acceptQuote.mutate(quote, {
      onSuccess(job) {
        showSnackbar(t('accept.done', { name }));
        onAccepted(job);
      },
      onError: (error) =>
        error.code === 'quote_changed' ? showChangedQuote(name, error.details) : showError(error),
    });
  }

  function confirmDecline(quote) {
    runAction(() => declineQuote.mutateAsync(quote), {
      confirmation: {
        title: t('decline.title'),
        message: t('decline.message', { name: formatDisplayName(quote.provider) }),
        confirmLabel: t('decline.confirm'),
        isDestructive: true,
      },
      successMessage: t('decline.done'),
    });
  }

  return {
    confirmAccept,
    confirmDecline,
    acceptingId: acceptQuote.isPending ? acceptQuote.variables.id : null,
    decliningId: declineQuote.isPending ? declineQuote.variables.id : null,
    isPending: acceptQuote.isPending || declineQuote.isPending,
  };
}

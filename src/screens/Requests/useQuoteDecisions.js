import { useTranslation } from 'react-i18next';

import { useConfirm, useSnackbar } from '../../context/FeedbackContext';
import { useFormat } from '../../hooks/useFormat';
import { useAcceptQuote, useDeclineQuote } from '../../hooks/useReceivedQuotes';

/** Accepting and declining, with their confirmations. `onAccepted` gets the new job. */
export function useQuoteDecisions({ onAccepted }) {
  const { t } = useTranslation('requests');
  const { formatDisplayName, formatPrice } = useFormat();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const acceptance = useAcceptQuote();
  const refusal = useDeclineQuote();

  const showError = (error) => showSnackbar(error.message, { tone: 'error' });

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
    acceptance.mutate(quote, {
      onSuccess(job) {
        showSnackbar(t('accept.done', { name }));
        onAccepted(job);
      },
      onError: (error) =>
        error.code === 'quote_changed' ? showChangedQuote(name, error.details) : showError(error),
    });
  }

  async function confirmDecline(quote) {
    const isConfirmed = await confirm({
      title: t('decline.title'),
      message: t('decline.message', { name: formatDisplayName(quote.provider) }),
      confirmLabel: t('decline.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    refusal.mutate(quote, { onSuccess: () => showSnackbar(t('decline.done')), onError: showError });
  }

  return {
    confirmAccept,
    confirmDecline,
    acceptingId: acceptance.isPending ? acceptance.variables.id : null,
    decliningId: refusal.isPending ? refusal.variables.id : null,
    isPending: acceptance.isPending || refusal.isPending,
  };
}

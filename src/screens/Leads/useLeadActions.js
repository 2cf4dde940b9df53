import { useTranslation } from 'react-i18next';

import { useConfirm, useSnackbar } from '../../context/FeedbackContext';
import { useDismissLead, useRestoreLead, useWithdrawQuote } from '../../hooks/useLeads';

/** Each action reports its result in a snackbar and resolves to whether it succeeded. */
export function useLeadActions() {
  const { t } = useTranslation('leads');
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const dismissal = useDismissLead();
  const restoration = useRestoreLead();
  const withdrawal = useWithdrawQuote();

  async function runMutation(mutation, id, successMessage, snackbarOptions) {
    try {
      await mutation.mutateAsync(id);
    } catch (error) {
      showSnackbar(error.message, { tone: 'error' });
      return false;
    }
    showSnackbar(successMessage, snackbarOptions);
    return true;
  }

  function restoreLead(lead) {
    return runMutation(restoration, lead.id, t('restore.done'));
  }

  function dismissLead(lead) {
    const action = { label: t('dismiss.undo'), onPress: () => restoreLead(lead) };
    return runMutation(dismissal, lead.id, t('dismiss.done'), { tone: 'info', action });
  }

  async function withdrawQuote(lead, { onEditInstead }) {
    const isConfirmed = await confirm({
      title: t('withdraw.title'),
      message: t('withdraw.message'),
      confirmLabel: t('withdraw.confirm'),
      isDestructive: true,
      alternative: { label: t('editQuote'), onPress: onEditInstead },
    });
    return isConfirmed && runMutation(withdrawal, lead.quote.id, t('withdraw.done'));
  }

  return { dismissLead, restoreLead, withdrawQuote, isWithdrawing: withdrawal.isPending };
}

import { useTranslation } from 'react-i18next';

import { useDismissLead, useRestoreLead, useWithdrawQuote } from '../../hooks/useLeads';
import { useRunAction } from '../../hooks/useRunAction';

/** Each action reports its result in a snackbar and resolves to whether it succeeded. */
export function useLeadActions() {
  const { t } = useTranslation('leads');
  const runAction = useRunAction();
  const dismissal = useDismissLead();
  const restoration = useRestoreLead();
  const withdrawal = useWithdrawQuote();

  function restoreLead(lead) {
    return runAction(() => restoration.mutateAsync(lead.id), { successMessage: t('restore.done') });
  }

  function dismissLead(lead) {
    const action = { label: t('dismiss.undo'), onPress: () => restoreLead(lead) };
    return runAction(() => dismissal.mutateAsync(lead.id), {
      successMessage: t('dismiss.done'),
      snackbarOptions: { tone: 'info', action },
    });
  }

  function withdrawQuote(lead, { onEditInstead }) {
    return runAction(() => withdrawal.mutateAsync(lead.quote.id), {
      confirmation: {
        title: t('withdraw.title'),
        message: t('withdraw.message'),
        confirmLabel: t('withdraw.confirm'),
        isDestructive: true,
        alternative: { label: t('editQuote'), onPress: onEditInstead },
      },
      successMessage: t('withdraw.done'),
    });
  }

  return { dismissLead, restoreLead, withdrawQuote, isWithdrawing: withdrawal.isPending };
}

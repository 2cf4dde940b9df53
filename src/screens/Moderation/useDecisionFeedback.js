import { useTranslation } from 'react-i18next';

import { useConfirm, useSnackbar } from '../../context/FeedbackContext';
import { useReverseDecision } from '../../hooks/useModeration';

/** Shows the result of decisions and reversals in a snackbar. */
export function useDecisionFeedback() {
  const { t } = useTranslation('moderation');
  const showSnackbar = useSnackbar();
  const confirm = useConfirm();
  const reverseDecision = useReverseDecision();

  async function submitReversal(decision) {
    try {
      await reverseDecision.mutateAsync(decision.id);
      showSnackbar(t(`reversal.${decision.action}.success`));
    } catch (error) {
      showSnackbar(error.message, { tone: 'error' });
    }
  }

  async function confirmReversal(decision) {
    const isConfirmed = await confirm({
      title: t(`reversal.${decision.action}.title`),
      message: t(`reversal.${decision.action}.message`),
      confirmLabel: t('reversal.confirm'),
    });
    if (isConfirmed) await submitReversal(decision);
  }

  /** Awaits the promise of a decision and offers to undo it. Resolves to true on success. */
  async function announceDecision(decisionPromise) {
    try {
      const decision = await decisionPromise;
      const action = { label: t('reversal.undo'), onPress: () => submitReversal(decision) };
      showSnackbar(t(`outcomes.${decision.action}`, { context: decision.targetType }), { action });
      return true;
    } catch (error) {
      showSnackbar(error.message, { tone: 'error' });
      return false;
    }
  }

  return { announceDecision, confirmReversal, isReversing: reverseDecision.isPending };
}

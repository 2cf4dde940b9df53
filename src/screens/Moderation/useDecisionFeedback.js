import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../context/FeedbackContext';
import { useReverseDecision } from '../../hooks/useModeration';
import { useRunAction } from '../../hooks/useRunAction';

/** Shows the result of decisions and reversals in a snackbar. */
export function useDecisionFeedback() {
  const { t } = useTranslation('moderation');
  const showSnackbar = useSnackbar();
  const runAction = useRunAction();
  const reverseDecision = useReverseDecision();

  function submitReversal(decision, confirmation) {
    return runAction(() => reverseDecision.mutateAsync(decision.id), {
      confirmation,
      successMessage: t(`reversal.${decision.action}.success`),
    });
  }

  function confirmReversal(decision) {
    return submitReversal(decision, {
      title: t(`reversal.${decision.action}.title`),
      message: t(`reversal.${decision.action}.message`),
      confirmLabel: t('reversal.confirm'),
    });
  }

  /** Awaits the promise of a decision and offers to undo it. Resolves to true on success. */
  function announceDecision(decisionPromise) {
    return runAction(async () => {
      const decision = await decisionPromise;
      const action = { label: t('reversal.undo'), onPress: () => submitReversal(decision) };
      showSnackbar(t(`outcomes.${decision.action}`, { context: decision.targetType }), { action });
    });
  }

  return { announceDecision, confirmReversal, isReversing: reverseDecision.isPending };
}

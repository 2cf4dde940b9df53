import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../context/FeedbackContext';

/** Returns a function that asks whether to discard typed input and resolves to the answer. */
export function useConfirmDiscard() {
  const { t } = useTranslation('form');
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}

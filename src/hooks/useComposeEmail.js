import { useTranslation } from 'react-i18next';

import { useAdapters } from '../context/AdaptersContext';
import { useSnackbar } from '../context/FeedbackContext';

/** Returns `composeEmail(address)`, which opens the mail app, or shows the address without one. */
export function useComposeEmail() {
  const { t } = useTranslation('settings');
  const { systemLinks } = useAdapters();
  const showSnackbar = useSnackbar();

  return (address) =>
    systemLinks
      .composeEmail(address)
      .catch(() => showSnackbar(t('support.noMailApp', { address }), { tone: 'error' }));
}

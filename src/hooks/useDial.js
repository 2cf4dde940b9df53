import { useTranslation } from 'react-i18next';

import { useAdapters } from '../context/AdaptersContext';
import { useSnackbar } from '../context/FeedbackContext';

/** Returns `dial(phone)`, which opens the dialer, or shows the number on a device without one. */
export function useDial() {
  const { t } = useTranslation('providerProfile');
  const { systemLinks } = useAdapters();
  const showSnackbar = useSnackbar();

  return (phone) =>
    systemLinks
      .dial(phone)
      .catch(() => showSnackbar(t('callFailed', { phone }), { tone: 'error' }));
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';
import { useSnackbar } from '../../context/FeedbackContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { buildExportDownload } from '../../services/api/account';

const HTTP_TOO_MANY_REQUESTS = 429;

/** The native download gives no response body, so the message is chosen by the `status` alone. */
function getFailureKey({ status }, isOnline) {
  if (status === undefined) return 'export.failures.device';
  if (status === null) return isOnline ? 'export.failures.transfer' : 'errors:offline';
  return status === HTTP_TOO_MANY_REQUESTS ? 'export.failures.rateLimit' : 'export.failures.server';
}

/** Downloads the account's data and opens the share sheet. A failure is shown in a snackbar. */
export function useDataExport() {
  const { t } = useTranslation('settings');
  const { fileSharing } = useAdapters();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();

  return useMutation({
    mutationFn: () => fileSharing.shareRemoteFile(buildExportDownload()),
    onError: (error) => showSnackbar(t(getFailureKey(error, isOnline)), { tone: 'error' }),
  });
}

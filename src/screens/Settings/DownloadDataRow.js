import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ListRow, Spinner } from '../../components/Common';
import { useAdapters } from '../../context/AdaptersContext';
import { useSnackbar } from '../../context/FeedbackContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { buildExportDownload } from '../../services/api/account';

export function DownloadDataRow() {
  const { t } = useTranslation('settings');
  const { fileSharing } = useAdapters();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const { mutate: downloadData, isPending } = useMutation({
    mutationFn: () => fileSharing.shareRemoteFile(buildExportDownload()),
    onError: () =>
      showSnackbar(t(isOnline ? 'export.failed' : 'errors:offline'), { tone: 'error' }),
  });

  return (
    <ListRow
      icon="download-outline"
      tone="info"
      title={t('export.title')}
      subtitle={t(isPending ? 'export.preparing' : 'export.subtitle')}
      trailing={isPending && <Spinner />}
      hasChevron={false}
      disabled={isPending}
      onPress={() => downloadData()}
    />
  );
}

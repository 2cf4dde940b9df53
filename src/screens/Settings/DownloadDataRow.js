import { useTranslation } from 'react-i18next';

import { ListRow, Spinner } from '../../components/Common';
import { useDataExport } from './useDataExport';

export function DownloadDataRow() {
  const { t } = useTranslation('settings');
  const { mutate: downloadData, isPending } = useDataExport();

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

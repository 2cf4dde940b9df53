import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Notice } from './Notice';

/**
 * Marks the cached data of `query` with its age while the phone is offline or the last refetch
 * failed. Otherwise it renders nothing.
 */
export function OfflineNotice({ query, ...noticeProps }) {
  const { t } = useTranslation('common');
  const { formatRelativeTime } = useFormat();
  const isOnline = useIsOnline();
  if (!query.dataUpdatedAt || (isOnline && !query.isRefetchError)) return null;

  const isOffline = !isOnline || query.error.isNetworkError;
  const age = formatRelativeTime(query.dataUpdatedAt);
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={t(isOffline ? 'offline.dataAge' : 'error.dataAge', { age })}
      action={isOnline && { label: t('retry'), onPress: () => query.refetch() }}
      {...noticeProps}
    />
  );
}

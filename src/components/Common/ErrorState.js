import { useTranslation } from 'react-i18next';

import { ApiError } from '../../services/api/ApiError';
import { EmptyState } from './EmptyState';

function getTitleKey(error) {
  if (error?.isNetworkError) return 'offline.title';
  return error?.status === 404 ? 'error.notFoundTitle' : 'error.title';
}

/** A failed load. Shows the message of an ApiError, and a generic one for any other error. */
export function ErrorState({ error, onRetry, isCompact }) {
  const { t } = useTranslation('common');
  return (
    <EmptyState
      artwork={error?.isNetworkError ? ['antenna', 'electrical'] : ['compass', 'search']}
      title={t(getTitleKey(error))}
      message={error instanceof ApiError ? error.message : t('error.message')}
      action={onRetry && { label: t('retry'), icon: 'refresh', onPress: () => onRetry() }}
      isCompact={isCompact}
    />
  );
}

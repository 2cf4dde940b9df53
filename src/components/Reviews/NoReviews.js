import { useTranslation } from 'react-i18next';

import { EmptyState } from '../Common';

export function NoReviews({ isCompact }) {
  const { t } = useTranslation('reviews');
  return (
    <EmptyState
      isCompact={isCompact}
      artwork={['star', 'chat', 'sparkles']}
      title={t('empty.title')}
      message={t('empty.message')}
    />
  );
}

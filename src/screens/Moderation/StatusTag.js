import { useTranslation } from 'react-i18next';

import { Tag } from '../../components/Common';

/** Marks an account that is not active. */
export function StatusTag({ status }) {
  const { t } = useTranslation('moderation');
  if (status === 'active') return null;
  return (
    <Tag label={t(`statuses.${status}`)} tone={status === 'suspended' ? 'error' : 'neutral'} />
  );
}

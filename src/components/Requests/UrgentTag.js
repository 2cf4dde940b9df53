import { useTranslation } from 'react-i18next';

import { Tag } from '../Common';

export function UrgentTag() {
  const { t } = useTranslation('requests');
  return <Tag label={t('urgent')} tone="error" icon="lightning-bolt" />;
}

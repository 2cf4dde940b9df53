import { useTranslation } from 'react-i18next';

import { Tag } from '../Common';

export function UrgentTag() {
  const { t } = useTranslation('leads');
  return <Tag label={t('tags.urgent')} tone="error" icon="flash" />;
}

import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';

export function VerifiedBadge({ size = 18 }) {
  const { t } = useTranslation('common');
  return <Icon name="check-decagram" size={size} color="info" label={t('verified')} />;
}

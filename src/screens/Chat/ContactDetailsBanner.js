import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Common';

export function ContactDetailsBanner({ isWarning }) {
  const { t } = useTranslation('chat');

  return isWarning ? (
    <Notice shape="banner" tone="warning" message={t('contactDetails.warning')} />
  ) : (
    <Notice shape="banner" icon="shield-check-outline" message={t('contactDetails.hint')} />
  );
}

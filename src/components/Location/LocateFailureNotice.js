import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../context/AdaptersContext';
import { Notice } from '../Common';

/** Explains the `failure` of `useLocatePlace`, if there is one. */
export function LocateFailureNotice({ failure }) {
  const { t } = useTranslation('location');
  const { systemLinks } = useAdapters();
  if (!failure) return null;

  const { reason, message } = failure;
  const isPermissionMissing = reason === 'denied' || reason === 'blocked';
  const settingsAction = { label: t('openSettings'), onPress: systemLinks.openSettings };

  return (
    <Notice
      tone="warning"
      title={t(`failures.${reason}.title`)}
      message={message ?? t(`failures.${reason}.message`)}
      action={isPermissionMissing ? settingsAction : undefined}
    />
  );
}

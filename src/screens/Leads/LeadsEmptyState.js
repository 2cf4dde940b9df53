import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/Common';
import { Routes } from '../../navigation/routeNames';

const ARTWORK = {
  new: ['mailbox', 'sparkles', 'search'],
  quoted: ['receipt', 'pen', 'handshake'],
  dismissed: ['inbox', 'check', 'sparkles'],
};

export function LeadsEmptyState({ status, onShowNew }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const action =
    status === 'new'
      ? { label: t('empty.editCoverage'), onPress: () => navigation.navigate(Routes.ProviderEdit) }
      : { label: t('empty.showNew'), onPress: onShowNew };

  return (
    <EmptyState
      artwork={ARTWORK[status]}
      title={t(`empty.${status}.title`)}
      message={t(`empty.${status}.message`)}
      action={action}
    />
  );
}

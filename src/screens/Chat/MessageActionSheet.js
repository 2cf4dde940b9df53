import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/Common';
import { useOutbox } from '../../context/OutboxContext';
import { Routes } from '../../navigation/routeNames';

/** A message that is being sent cannot be deleted, because the server may already have it. */
export const ACTIONS_BY_STATUS = {
  received: ['report'],
  failed: ['retry', 'discard'],
  waiting: ['discard'],
};

export function MessageActionSheet({ row, onClose }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const outbox = useOutbox();

  const actions = {
    report: {
      icon: 'flag-outline',
      isDestructive: true,
      onPress: () =>
        navigation.navigate(Routes.Report, { targetType: 'message', targetId: row.message.id }),
    },
    retry: { icon: 'refresh', onPress: () => outbox.retry(row.message.clientId) },
    discard: {
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => outbox.discard(row.message.clientId),
    },
  };
  const names = row ? ACTIONS_BY_STATUS[row.status] : [];

  return (
    <ActionSheet
      isOpen={row !== null}
      title={t('message.options')}
      items={names.map((name) => ({ label: t(`message.${name}`), ...actions[name] }))}
      onClose={onClose}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import * as Clipboard from 'expo-clipboard';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/Common';
import { useOutbox } from '../../context/OutboxContext';
import { useRunAction } from '../../hooks/useRunAction';
import { Routes } from '../../navigation/routeNames';

// A message that is being sent cannot be deleted, because the server may already have it.
const ACTIONS_BY_STATUS = {
  received: ['report'],
  failed: ['retry', 'discard'],
  waiting: ['discard'],
  sending: [],
  sent: [],
  read: [],
};

function listActionNames({ message, status }) {
  const statusActions = ACTIONS_BY_STATUS[status];
  return message.text === null ? statusActions : ['copy', ...statusActions];
}

export function hasMessageOptions(row) {
  return listActionNames(row).length > 0;
}

export function MessageActionSheet({ message, status, onClose }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const outbox = useOutbox();
  const runAction = useRunAction();

  const actions = {
    copy: {
      icon: 'content-copy',
      onPress: () =>
        runAction(() => Clipboard.setStringAsync(message.text), {
          successMessage: t('message.copied'),
        }),
    },
    report: {
      icon: 'flag-outline',
      onPress: () =>
        navigation.navigate(Routes.Report, { targetType: 'message', targetId: message.id }),
    },
    retry: { icon: 'refresh', onPress: () => outbox.retry(message.clientId) },
    discard: {
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => outbox.discard(message.clientId),
    },
  };
  const items = listActionNames({ message, status }).map((name) => ({
    label: t(`message.${name}`),
    ...actions[name],
  }));

  return <ActionSheet isOpen title={t('message.options')} items={items} onClose={onClose} />;
}

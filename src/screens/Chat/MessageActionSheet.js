import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Card, Stack, Text } from '../../components/Common';
import { useOutbox } from '../../context/OutboxContext';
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

/** Whether the sheet has any content for the row: a text to copy, or an action. */
export function hasMessageOptions({ message, status }) {
  return message.text !== null || ACTIONS_BY_STATUS[status].length > 0;
}

export function MessageActionSheet({ message, status, onClose }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const outbox = useOutbox();

  const actions = {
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
  const items = ACTIONS_BY_STATUS[status].map((name) => ({
    label: t(`message.${name}`),
    ...actions[name],
  }));

  return (
    <ActionSheet isOpen title={t('message.options')} items={items} onClose={onClose}>
      {message.text !== null && (
        <Stack gap="sm">
          <Card tone="muted" padding="md">
            <Text selectable>{message.text}</Text>
          </Card>
          <Text variant="caption" color="textSecondary">
            {t('message.copyHint')}
          </Text>
        </Stack>
      )}
    </ActionSheet>
  );
}

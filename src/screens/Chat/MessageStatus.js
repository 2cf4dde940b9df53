import { useTranslation } from 'react-i18next';

import { STATUS_ICONS } from '../../components/Chat/statusIcons';
import { Button, Icon, Row, Stack, Text } from '../../components/Common';
import { useOutbox } from '../../context/OutboxContext';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../utils/text';

/** The line under a message: its time and ticks, or why it has not been sent. */
export function MessageStatus({ message, time, status }) {
  const { t } = useTranslation('chat');
  const { formatTime } = useFormat();

  if (status === 'failed') return <FailureStatus entry={message} />;
  const isPending = status === 'sending' || status === 'waiting';
  const isDelivered = status === 'sent' || status === 'read';

  return (
    <Row gap="xs">
      {isPending && <Icon size={14} {...STATUS_ICONS[status]} />}
      <Text variant="tiny" color="textSecondary">
        {isPending ? t(`status.${status}`) : formatTime(time)}
      </Text>
      {isDelivered && <Icon size={14} label={t(`status.${status}`)} {...STATUS_ICONS[status]} />}
    </Row>
  );
}

function FailureStatus({ entry }) {
  const { t } = useTranslation('chat');
  const outbox = useOutbox();

  return (
    <Stack gap="none" align="end">
      <Row gap="xs" align="start" role="alert">
        <Icon size={14} {...STATUS_ICONS.failed} />
        <Text variant="tiny" color="error">
          {joinDetails([t('status.failed'), entry.refusalMessage])}
        </Text>
      </Row>
      <Row gap="none">
        <Button
          variant="destructiveText"
          size="small"
          label={t('common:delete')}
          onPress={() => outbox.discard(entry.clientId)}
        />
        <Button
          variant="text"
          size="small"
          icon="refresh"
          label={t('message.retry')}
          onPress={() => outbox.retry(entry.clientId)}
        />
      </Row>
    </Stack>
  );
}

import { useTranslation } from 'react-i18next';

import { Button, Icon, Row, Stack, Text } from '../../components/Common';
import { useOutbox } from '../../context/OutboxContext';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../utils/text';

const TICKS = {
  sent: { name: 'check', color: 'textSecondary' },
  read: { name: 'check-all', color: 'accent' },
};

/** The line under a message: its time and ticks, or why it has not been sent. */
export function MessageStatus({ message, time, status }) {
  const { t } = useTranslation('chat');
  const { formatTime } = useFormat();

  if (status === 'failed') return <FailureStatus entry={message} />;
  const isPending = status === 'sending' || status === 'waiting';

  return (
    <Row gap="xs">
      {isPending && <Icon name="clock-outline" size={14} color="textSecondary" />}
      <Text variant="tiny" color="textSecondary">
        {isPending ? t(`status.${status}`) : formatTime(time)}
      </Text>
      {status in TICKS && <Icon size={14} label={t(`status.${status}`)} {...TICKS[status]} />}
    </Row>
  );
}

function FailureStatus({ entry }) {
  const { t } = useTranslation('chat');
  const outbox = useOutbox();

  return (
    <Stack gap="none" align="end">
      <Row gap="xs" align="start" role="alert">
        <Icon name="alert-circle-outline" size={14} color="error" />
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

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Section, Stack, Text } from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { joinDetails } from '../../utils/text';

function MessageBubble({ message, isReported, subject }) {
  const { t } = useTranslation('moderation');
  const { formatDateTime, formatDisplayName } = useFormat();
  const senderTone = message.isFromSubject ? 'plain' : 'accent';

  return (
    <Card
      tone={isReported ? 'warning' : senderTone}
      padding="md"
      gap="xs"
      style={message.isFromSubject ? styles.fromSubject : styles.fromRecipient}
    >
      {isReported && (
        <Text variant="tinyStrong" color="warning">
          {t('case.reportedMessage')}
        </Text>
      )}
      <Text color={message.text ? 'text' : 'textSecondary'}>{message.text ?? t('case.photo')}</Text>
      <Text variant="tiny" color="textSecondary">
        {joinDetails([
          message.isFromSubject ? formatDisplayName(subject) : t('case.recipient'),
          formatDateTime(message.sentAt),
          message.isHidden && t('hidden'),
        ])}
      </Text>
    </Card>
  );
}

export function MessageContext({ moderationCase: { messages, targetId, subject } }) {
  const { t } = useTranslation('moderation');
  return (
    <Section title={t('case.messagesTitle')} subtitle={t('case.messagesSubtitle')}>
      <Stack gap="sm">
        {messages.map((message) => (
          <MessageBubble
            key={message.id}
            message={message}
            isReported={message.id === targetId}
            subject={subject}
          />
        ))}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  fromSubject: { alignSelf: 'flex-start', maxWidth: '88%' },
  fromRecipient: { alignSelf: 'flex-end', maxWidth: '88%' },
});

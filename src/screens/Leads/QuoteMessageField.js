import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Icon, Row, Text } from '../../components/Common';
import { TextField } from '../../components/Form';
import { quoteConstraints } from './quoteSchema';

export function QuoteMessageField({ control, lastMessage }) {
  const { t } = useTranslation('leads');
  const { field } = useController({ control, name: 'message' });

  return (
    <>
      <TextField
        control={control}
        name="message"
        label={t('form.message')}
        placeholder={t('form.messagePlaceholder')}
        maxLength={quoteConstraints.message.maxLength}
        isOptional
        multiline
      />
      {Boolean(lastMessage) && !field.value.trim() && (
        <Card tone="accent" padding="md" gap="xs" onPress={() => field.onChange(lastMessage)}>
          <Row>
            <Icon name="history" size={18} color="accent" />
            <Text variant="label" color="accent">
              {t('form.reuseMessage')}
            </Text>
          </Row>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {lastMessage}
          </Text>
        </Card>
      )}
    </>
  );
}

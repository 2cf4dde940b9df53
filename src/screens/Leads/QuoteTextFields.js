import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Chip, ChipRow, Icon, Row, Stack, Text } from '../../components/Common';
import { TextField } from '../../components/Form';
import { quoteConstraints } from './quoteSchema';

const DURATION_NAMES = ['oneHour', 'twoHours', 'halfDay', 'oneDay', 'fewDays', 'oneWeek'];

export function QuoteTextFields({ form, lastMessage }) {
  const { t } = useTranslation('leads');
  const { control } = form;
  const [durationText, message] = useWatch({ control, name: ['durationText', 'message'] });

  function fillField(name, text) {
    form.setValue(name, text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <Stack gap="xs">
        <TextField
          control={control}
          name="durationText"
          label={t('form.duration')}
          icon="clock-outline"
          placeholder={t('form.durationPlaceholder')}
        />
        <ChipRow isInsideGutter>
          {DURATION_NAMES.map((name) => t(`form.durations.${name}`)).map((text) => (
            <Chip
              key={text}
              label={text}
              isSelected={text === durationText}
              onPress={() => fillField('durationText', text)}
            />
          ))}
        </ChipRow>
      </Stack>
      <TextField
        control={control}
        name="message"
        label={t('form.message')}
        placeholder={t('form.messagePlaceholder')}
        maxLength={quoteConstraints.message.maxLength}
        isOptional
        multiline
      />
      {Boolean(lastMessage) && !message.trim() && (
        <Card tone="accent" padding="md" gap="xs" onPress={() => fillField('message', lastMessage)}>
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

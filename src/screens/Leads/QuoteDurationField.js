import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Stack } from '../../components/Common';
import { TextField } from '../../components/Form';
import { DURATION_PRESETS } from '../../utils/durationPresets';

export function QuoteDurationField({ control }) {
  const { t } = useTranslation('leads');
  const { field } = useController({ control, name: 'durationText' });
  const suggestions = DURATION_PRESETS.map((name) => t(`form.durations.${name}`));

  return (
    <Stack gap="xs">
      <TextField
        control={control}
        name="durationText"
        label={t('form.duration')}
        icon="clock-outline"
        placeholder={t('form.durationPlaceholder')}
      />
      <ChipRow isInsideGutter>
        {suggestions.map((text) => (
          <Chip
            key={text}
            label={text}
            isSelected={text === field.value}
            onPress={() => field.onChange(text)}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}

import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Stack, Text } from '../../../components/Common';
import { DateField, SwitchField } from '../../../components/Form';
import { LocationField } from '../../../components/Location/LocationField';
import { SafetyCard } from '../../../components/Requests/SafetyCard';
import { addCalendarDays, getToday } from '../../../utils/dates';
import { CoverageBanner } from '../CoverageBanner';

/** The first and the last day of each preset, in days from today. */
const PRESET_OFFSETS = { tomorrow: [1, 1], week: [0, 7], month: [0, 30] };

function DateRangeFields({ form: { control, setValue, trigger }, dates }) {
  const { t } = useTranslation('wizard');
  const today = getToday();

  // One pick is then enough for a single day.
  const extendRangeToStart = useEffectEvent((dateFrom) => {
    if (dateFrom && (!dates.dateTo || dates.dateTo < dateFrom)) {
      setValue('dates.dateTo', dateFrom, { shouldValidate: true });
    }
  });
  useEffect(() => extendRangeToStart(dates.dateFrom), [dates.dateFrom]);

  function renderPreset([name, offsets]) {
    const [dateFrom, dateTo] = offsets.map((dayCount) => addCalendarDays(today, dayCount));
    function selectPreset() {
      setValue('dates.dateFrom', dateFrom);
      setValue('dates.dateTo', dateTo);
      trigger('dates');
    }
    return (
      <Chip
        key={name}
        role="radio"
        label={t(`schedule.presets.${name}`)}
        isSelected={dates.dateFrom === dateFrom && dates.dateTo === dateTo}
        onPress={selectPreset}
      />
    );
  }

  return (
    <>
      <ChipRow wrap>{Object.entries(PRESET_OFFSETS).map(renderPreset)}</ChipRow>
      <DateField
        control={control}
        name="dates.dateFrom"
        label={t('schedule.dateFrom')}
        minimumDate={today}
      />
      <DateField
        control={control}
        name="dates.dateTo"
        label={t('schedule.dateTo')}
        minimumDate={dates.dateFrom > today ? dates.dateFrom : today}
      />
    </>
  );
}

export function ScheduleStep({ form, service }) {
  const { t } = useTranslation('wizard');
  const dates = useWatch({ control: form.control, name: 'dates' });

  return (
    <Stack gap="xxl">
      <Stack>
        <LocationField
          control={form.control}
          name="location"
          label={t('schedule.where')}
          labelVariant="title"
          addressProps={{ hint: t('schedule.addressHint'), isOptional: true }}
        />
        <CoverageBanner control={form.control} />
      </Stack>
      <Stack>
        <Text variant="title" role="heading">
          {t('schedule.when')}
        </Text>
        <SwitchField
          control={form.control}
          name="dates.isUrgent"
          icon="lightning-bolt"
          tone="error"
          label={t('schedule.urgent')}
          hint={t('schedule.urgentHint')}
        />
        {dates.isUrgent ? (
          <SafetyCard emergency={service.emergency} />
        ) : (
          <DateRangeFields form={form} dates={dates} />
        )}
      </Stack>
    </Stack>
  );
}

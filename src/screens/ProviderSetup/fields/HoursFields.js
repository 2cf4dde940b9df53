import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, Notice, Row, Stack, Text } from '../../../components/Common';
import { ChoiceField, SwitchField, TimeField } from '../../../components/Form';
import { useFormat } from '../../../hooks/useFormat';
import { getIsoWeekday, WEEKDAYS } from '../../../utils/weeklyHours';
import { buildHoursByDay, hasUniformHours } from '../hoursForm';

const DAY_PRESETS = {
  weekdays: WEEKDAYS.slice(0, 5),
  exceptSunday: WEEKDAYS.slice(0, 6),
  everyDay: WEEKDAYS,
};

export function HoursFields({ form }) {
  const { t } = useTranslation('providerSetup');
  const { formatWeekday } = useFormat();
  const { control } = form;
  const { openDays, isSameEveryDay, shared, byDay } = useWatch({ control, name: 'hours' });
  const dayOptions = WEEKDAYS.map((day) => ({
    value: day,
    label: formatWeekday(getIsoWeekday(day)),
  }));

  function setSameEveryDay(isSame) {
    // Each day starts from the shared times, unless the days already have times of their own.
    if (!isSame && hasUniformHours(Object.values(byDay))) {
      form.setValue(
        'hours.byDay',
        buildHoursByDay(() => shared),
      );
    }
    form.setValue('hours.isSameEveryDay', isSame, { shouldDirty: true });
  }

  return (
    <>
      <ChoiceField
        control={control}
        name="hours.openDays"
        label={t('hours.days')}
        options={dayOptions}
        variant="chips"
        isMultiple
        isOptional
      />
      {openDays.length === 0 ? (
        <DayPresets
          onSelect={(days) => form.setValue('hours.openDays', days, { shouldDirty: true })}
        />
      ) : (
        <>
          <SwitchField
            control={control}
            name="hours.isSameEveryDay"
            label={t('hours.sameEveryDay')}
            onValueChange={setSameEveryDay}
          />
          {isSameEveryDay ? (
            <TimeRange control={control} name="hours.shared" />
          ) : (
            dayOptions
              .filter(({ value }) => openDays.includes(value))
              .map(({ value, label }) => (
                <Stack key={value} gap="sm">
                  <Text variant="label">{label}</Text>
                  <TimeRange control={control} name={`hours.byDay.${value}`} dayName={label} />
                </Stack>
              ))
          )}
          <Text variant="caption" color="textSecondary">
            {t('hours.hint')}
          </Text>
        </>
      )}
    </>
  );
}

function DayPresets({ onSelect }) {
  const { t } = useTranslation('providerSetup');

  return (
    <>
      <ChipRow wrap>
        {Object.entries(DAY_PRESETS).map(([name, days]) => (
          <Chip
            key={name}
            icon="calendar-check-outline"
            iconColor="accent"
            label={t(`hours.presets.${name}`)}
            onPress={() => onSelect(days)}
          />
        ))}
      </ChipRow>
      <Notice tone="accent" icon="clock-outline" message={t('hours.purpose')} />
    </>
  );
}

function TimeRange({ control, name, dayName }) {
  const { t } = useTranslation('providerSetup');

  return (
    <Row gap="md" align="start">
      {['opensAt', 'closesAt'].map((key) => {
        const label = t(`hours.${key}`);
        const labelProps = dayName ? { 'aria-label': `${dayName}, ${label}` } : { label };
        return (
          <Stack key={key} grow>
            <TimeField control={control} name={`${name}.${key}`} {...labelProps} />
          </Stack>
        );
      })}
    </Row>
  );
}

import { lightFormat, parseISO } from 'date-fns';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getToday } from '../../utils/dates';
import { PickerField } from './PickerField';

const INITIAL_TIME = '09:00';

/** The form value is a clock time, 'HH:mm'. */
export function TimeField({ control, name, ...frameProps }) {
  const { t } = useTranslation('form');
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const pickerValue = parseISO(`${getToday()}T${value || INITIAL_TIME}`);

  return (
    <PickerField
      ref={ref}
      icon="clock-outline"
      text={value}
      placeholder={t('selectTime')}
      error={fieldState.error}
      pickerProps={{ mode: 'time', value: pickerValue }}
      onPick={(date) => onChange(lightFormat(date, 'HH:mm'))}
      {...frameProps}
    />
  );
}

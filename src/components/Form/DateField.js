import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { fromLocalDate, getToday, toLocalDate } from '../../utils/dates';
import { PickerField } from './PickerField';

/** The form value and `minimumDate` are calendar dates, 'YYYY-MM-DD'. */
export function DateField({ control, name, minimumDate, ...frameProps }) {
  const { t } = useTranslation('form');
  const { formatDateWithWeekday } = useFormat();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const pickerProps = {
    mode: 'date',
    value: toLocalDate(value || minimumDate || getToday()),
    minimumDate: minimumDate ? toLocalDate(minimumDate) : undefined,
  };

  return (
    <PickerField
      ref={ref}
      icon="calendar-outline"
      text={value && formatDateWithWeekday(value)}
      placeholder={t('selectDate')}
      error={fieldState.error}
      pickerProps={pickerProps}
      onPick={(date) => onChange(fromLocalDate(date))}
      {...frameProps}
    />
  );
}

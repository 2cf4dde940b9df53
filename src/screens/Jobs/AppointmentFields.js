import { useTranslation } from 'react-i18next';

import { DateField, TimeField } from '../../components/Form';
import { getToday } from '../../utils/dates';

/** Shows the server's error for the appointment under the time. */
export const APPOINTMENT_FIELD_NAMES = { appointmentAt: 'time' };

export function AppointmentFields({ control }) {
  const { t } = useTranslation('jobs');
  return (
    <>
      <DateField
        control={control}
        name="date"
        label={t('appointment.date')}
        minimumDate={getToday()}
      />
      <TimeField control={control} name="time" label={t('appointment.time')} />
    </>
  );
}

import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Common';
import { FormSheet, useSheetForm } from '../../components/Form';
import { useSetAppointment } from '../../hooks/useJobs';
import { toCalendarDate, toClockTime, toInstant } from '../../utils/dates';
import { APPOINTMENT_FIELD_NAMES, AppointmentFields } from './AppointmentFields';
import { appointmentSchema } from './schemas';

export function AppointmentSheet({ job: { id, role, appointmentAt }, onClose }) {
  const { t } = useTranslation('jobs');
  const setAppointment = useSetAppointment(id);
  const form = useSheetForm({
    schema: appointmentSchema,
    defaultValues: {
      date: appointmentAt && toCalendarDate(appointmentAt),
      time: appointmentAt && toClockTime(appointmentAt),
    },
    fieldNames: APPOINTMENT_FIELD_NAMES,
    onSubmit: ({ date, time }) =>
      setAppointment.mutateAsync({ appointmentAt: toInstant(date, time) }),
    onClose,
    successMessage: t('appointment.done'),
  });

  return (
    <FormSheet
      form={form}
      title={t('appointment.title')}
      submitLabel={t('common:save')}
      onClose={onClose}
    >
      <Text color="textSecondary">{t(`appointment.message.${role}`)}</Text>
      <AppointmentFields control={form.control} />
    </FormSheet>
  );
}

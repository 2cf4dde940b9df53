import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Notice, OfflineNotice, ProviderIdentity, Screen } from '../../components/Common';
import {
  ChoiceField,
  FormFooter,
  PriceField,
  SwitchField,
  TextField,
  useApiForm,
  useDiscardGuard,
} from '../../components/Form';
import { useConfirm, useSnackbar } from '../../context/FeedbackContext';
import { useFormat } from '../../hooks/useFormat';
import { useHireProvider } from '../../hooks/useJobs';
import { Routes } from '../../navigation/routeNames';
import { toInstant } from '../../utils/dates';
import { APPOINTMENT_FIELD_NAMES, AppointmentFields } from './AppointmentFields';
import { directHireSchema } from './schemas';

function getInitialServiceId({ services }, preferredId) {
  const serviceIds = services.map(({ service }) => service.id);
  if (serviceIds.length === 1) return serviceIds[0];
  return serviceIds.includes(preferredId) ? preferredId : null;
}

function hasSameTerms(job, { serviceId, priceTry, address, appointmentAt }) {
  return (
    job.service.id === serviceId &&
    job.initialPriceTry === priceTry &&
    (job.address || null) === address &&
    (job.appointmentAt && Date.parse(job.appointmentAt)) ===
      (appointmentAt && Date.parse(appointmentAt))
  );
}

export function DirectHireForm({ header, providerQuery, serviceId }) {
  const provider = providerQuery.data;
  const { t } = useTranslation('jobs');
  const navigation = useNavigation();
  const { localizeText } = useFormat();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const hireProvider = useHireProvider();
  // A retry after a timeout sends the same id, so it cannot create a second job.
  const [clientId] = useState(randomUUID);

  const form = useApiForm({
    schema: directHireSchema,
    defaultValues: {
      serviceId: getInitialServiceId(provider, serviceId),
      address: '',
      priceTry: '',
      hasAppointment: false,
      date: null,
      time: null,
    },
    fieldNames: APPOINTMENT_FIELD_NAMES,
    onSubmit: async ({ hasAppointment, date, time, ...values }) => {
      const isRetry = hireProvider.isError;
      const terms = { ...values, appointmentAt: hasAppointment ? toInstant(date, time) : null };
      const job = await hireProvider.mutateAsync({ ...terms, clientId, providerId: provider.id });
      navigation.replace(Routes.JobDetail, { jobId: job.id });
      if (isRetry && !hasSameTerms(job, terms)) {
        confirm({
          title: t('hire.alreadySent.title'),
          message: t('hire.alreadySent.message'),
          confirmLabel: t('common:done'),
          hasCancelButton: false,
        });
      } else {
        showSnackbar(t('hire.done'));
      }
    },
  });
  const { control } = form;
  const hasAppointment = useWatch({ control, name: 'hasAppointment' });
  useDiscardGuard(form);

  return (
    <Screen header={header} footer={<FormFooter form={form} submitLabel={t('hire.submit')} />}>
      <OfflineNotice query={providerQuery} />
      <Card>
        <ProviderIdentity provider={provider} />
        <Notice tone="accent" icon="handshake-outline" message={t('hire.message')} />
      </Card>
      <ChoiceField
        control={control}
        name="serviceId"
        label={t('hire.service')}
        options={provider.services.map(({ service, priceHint }) => ({
          value: service.id,
          label: localizeText(service.name),
          description: priceHint || undefined,
          artwork: service.artwork,
        }))}
      />
      <PriceField
        control={control}
        name="priceTry"
        label={t('price.agreed')}
        hint={t('hire.priceHint')}
        isOptional
      />
      <TextField
        control={control}
        name="address"
        label={t('hire.address')}
        hint={t('hire.addressHint')}
        icon="map-marker-outline"
        autoComplete="street-address"
        isOptional
      />
      <SwitchField
        control={control}
        name="hasAppointment"
        icon="calendar-outline"
        label={t('hire.addAppointment')}
      />
      {hasAppointment && <AppointmentFields control={control} />}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Divider,
  IconButton,
  InfoRow,
  Notice,
  ProviderIdentity,
} from '../../components/Common';
import { getCounterpart } from '../../components/Jobs/getCounterpart';
import { useDial } from '../../hooks/useDial';
import { useFormat } from '../../hooks/useFormat';
import { Routes } from '../../navigation/routeNames';
import { formatAddress } from '../../utils/placeName';

function ContactButtons({ job }) {
  const { t } = useTranslation('jobs');
  const navigation = useNavigation();
  const dial = useDial();
  const chatParams = {
    [job.role === 'customer' ? 'providerId' : 'customerId']: getCounterpart(job).id,
    requestId: job.requestId ?? undefined,
  };

  return (
    <>
      {job.providerPhone && (
        <IconButton
          icon="phone-outline"
          color="accent"
          label={t('detail.call')}
          onPress={() => dial(job.providerPhone)}
        />
      )}
      <IconButton
        icon="chat-outline"
        color="accent"
        label={t('detail.chat')}
        onPress={() => navigation.navigate(Routes.Chat, chatParams)}
      />
    </>
  );
}

/** Who the job is with, when and where. */
export function CounterpartCard({ job, onEditAppointment }) {
  const { t } = useTranslation('jobs');
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const canSetAppointment = job.allowedActions.includes('setAppointment');
  const hasAppointmentRow = Boolean(job.appointmentAt) || canSetAppointment;
  const locationText = formatAddress(job);
  const canOpenProfile = job.role === 'customer' && job.isCounterpartReachable;
  const openProfile = () =>
    navigation.navigate(Routes.ProviderProfile, { providerId: job.provider.id });

  return (
    <Card>
      <ProviderIdentity
        provider={getCounterpart(job)}
        subtitle={job.role === 'provider' ? t('detail.customer') : undefined}
        onPress={canOpenProfile ? openProfile : undefined}
        trailing={job.isCounterpartReachable && <ContactButtons job={job} />}
      />
      {job.state === 'active' && !job.isCounterpartReachable && (
        <Notice tone="warning" message={t('detail.unreachable')} />
      )}
      {(hasAppointmentRow || locationText !== '') && <Divider />}
      {hasAppointmentRow && (
        <InfoRow
          icon="calendar-outline"
          text={job.appointmentAt ? formatDateTime(job.appointmentAt) : t('appointment.none')}
          trailing={
            canSetAppointment && (
              <IconButton
                icon={job.appointmentAt ? 'pencil-outline' : 'plus'}
                color="accent"
                label={t(job.appointmentAt ? 'appointment.change' : 'appointment.set')}
                onPress={onEditAppointment}
              />
            )
          }
        />
      )}
      {locationText !== '' && (
        <InfoRow icon="map-marker-outline" text={locationText} isSelectable />
      )}
    </Card>
  );
}

import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, Screen, ScreenHeader } from '../../components/Common';
import { useDirectHireStatus } from '../../hooks/useJobs';
import { useProvider } from '../../hooks/useProviderProfile';
import { Routes } from '../../navigation/routeNames';
import { DirectHireForm } from './DirectHireForm';

export function DirectHireScreen({ navigation, route }) {
  const { providerId, serviceId } = route.params;
  const { t } = useTranslation('jobs');
  const providerQuery = useProvider(providerId);
  const statusQuery = useDirectHireStatus(providerId);
  const provider = providerQuery.data;
  const status = statusQuery.data;
  const header = <ScreenHeader title={t('hire.title')} />;

  if (provider && status && !status.activeJobId && !status.needsProviderMessage) {
    return <DirectHireForm header={header} providerQuery={providerQuery} serviceId={serviceId} />;
  }

  function renderRefusal() {
    if (status.activeJobId) {
      const openJob = () => navigation.popTo(Routes.JobDetail, { jobId: status.activeJobId });
      return (
        <EmptyState
          artwork={['handshake', 'toolbox', 'calendar']}
          title={t('hire.activeJob.title')}
          message={t('hire.activeJob.message')}
          action={{ label: t('hire.activeJob.action'), onPress: openJob }}
        />
      );
    }
    return (
      <EmptyState
        artwork={['chat', 'handshake', 'sparkles']}
        title={t('hire.needsMessage.title')}
        message={t('hire.needsMessage.message')}
        action={{
          label: t('hire.needsMessage.action'),
          onPress: () => navigation.popTo(Routes.Chat, { providerId }),
        }}
        secondaryAction={{
          label: t('hire.needsMessage.requestQuote'),
          onPress: () => navigation.replace(Routes.RequestWizard, { providerId, serviceId }),
        }}
      />
    );
  }

  return (
    <Screen header={header}>
      <QueryView query={provider ? statusQuery : providerQuery}>{renderRefusal}</QueryView>
    </Screen>
  );
}

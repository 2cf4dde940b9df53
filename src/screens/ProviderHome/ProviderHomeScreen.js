import { ErrorState, OfflineNotice, Screen } from '../../components/Common';
import { AvailabilityCard } from '../../components/ProviderSetup/AvailabilityCard';
import { CompletionChecklist } from '../../components/ProviderSetup/CompletionChecklist';
import { useLeads, useRefetchLeadsOnFocus } from '../../hooks/useLeads';
import { useOwnProviderProfile } from '../../hooks/useProviderProfile';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { ActiveJobs } from './ActiveJobs';
import { NewestLeads } from './NewestLeads';
import { ProviderHomeHeader } from './ProviderHomeHeader';
import { ProviderStatistics } from './ProviderStatistics';

export function ProviderHomeScreen() {
  const refetchActiveQueries = useRefetchActiveQueries();
  const leads = useLeads('new');
  const profile = useOwnProviderProfile();
  useRefetchLeadsOnFocus();

  // One error for the whole screen, instead of one in each section.
  if (profile.isLoadingError && leads.isLoadingError) {
    return (
      <Screen header={<ProviderHomeHeader />} onRefresh={refetchActiveQueries}>
        <ErrorState error={profile.error} onRetry={refetchActiveQueries} />
      </Screen>
    );
  }

  return (
    <Screen header={<ProviderHomeHeader />} onRefresh={refetchActiveQueries}>
      {leads.data && <OfflineNotice query={leads} />}
      <AvailabilityCard />
      <CompletionChecklist />
      <ProviderStatistics />
      <NewestLeads query={leads} />
      <ActiveJobs />
    </Screen>
  );
}

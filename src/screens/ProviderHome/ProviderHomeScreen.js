import { useQueryClient } from '@tanstack/react-query';

import { OfflineNotice, Screen } from '../../components/Common';
import { AvailabilityCard } from '../../components/ProviderSetup/AvailabilityCard';
import { CompletionChecklist } from '../../components/ProviderSetup/CompletionChecklist';
import { useLeads, useRefetchLeadsOnFocus } from '../../hooks/useLeads';
import { ActiveJobs } from './ActiveJobs';
import { NewestLeads } from './NewestLeads';
import { ProviderHomeHeader } from './ProviderHomeHeader';
import { ProviderStatistics } from './ProviderStatistics';

export function ProviderHomeScreen() {
  const queryClient = useQueryClient();
  const leads = useLeads('new');
  useRefetchLeadsOnFocus();

  return (
    <Screen
      header={<ProviderHomeHeader />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      {leads.data && <OfflineNotice query={leads} />}
      <AvailabilityCard />
      <CompletionChecklist />
      <ProviderStatistics />
      <NewestLeads query={leads} />
      <ActiveJobs />
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { LargeHeader, PagedList, RadioChips, Screen } from '../../components/Common';
import { NotificationBell } from '../../components/Notifications/NotificationBell';
import { useLeadCounts, useLeads, useRefetchLeadsOnFocus } from '../../hooks/useLeads';
import { useOwnProviderProfile } from '../../hooks/useProviderProfile';
import { joinDetails } from '../../utils/text';
import { LeadCard } from './LeadCard';
import { LeadsEmptyState } from './LeadsEmptyState';

const STATUSES = ['new', 'quoted', 'dismissed'];

const renderLead = ({ item }) => <LeadCard lead={item} />;

function formatCount(counts, status) {
  const count = counts?.[status];
  return count && (count === counts.maxCount ? `${count}+` : count);
}

export function LeadsScreen({ navigation, route }) {
  const { t } = useTranslation('leads');
  const status = STATUSES.find((each) => each === route.params?.status) ?? 'new';
  const leads = useLeads(status);
  const counts = useLeadCounts();
  const { data: profile } = useOwnProviderProfile();
  useRefetchLeadsOnFocus();

  const showStatus = (nextStatus) => navigation.setParams({ status: nextStatus });

  function refetchWithCounts(options) {
    counts.refetch();
    return leads.refetch(options);
  }

  const header = (
    <>
      <LargeHeader
        title={t('title')}
        subtitle={
          profile ? t('subtitle', { radiusKm: profile.radiusKm }) : t('subtitleWithoutRadius')
        }
        actions={<NotificationBell />}
      />
      <RadioChips
        label={t('filterLabel')}
        options={STATUSES.map((value) => ({
          value,
          label: joinDetails([t(`status.${value}`), formatCount(counts.data, value)]),
        }))}
        value={status}
        onChange={showStatus}
      />
    </>
  );

  return (
    <Screen header={header} scroll={false}>
      <PagedList
        key={status}
        query={{ ...leads, refetch: refetchWithCounts }}
        renderItem={renderLead}
        empty={<LeadsEmptyState status={status} onShowNew={() => showStatus('new')} />}
      />
    </Screen>
  );
}

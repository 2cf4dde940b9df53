import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow, QueryView, RowGroup, Section } from '../../components/Common';
import { JobCard } from '../../components/Jobs/JobCard';
import { useJobs } from '../../hooks/useJobs';
import { Routes } from '../../navigation/routeNames';

const VISIBLE_JOB_COUNT = 3;

export function ActiveJobs() {
  const { t } = useTranslation('providerHome');
  const navigation = useNavigation();
  const query = useJobs('provider', { state: 'active' });
  const jobs = query.items.slice(0, VISIBLE_JOB_COUNT);

  const seeAll = { label: t('common:seeAll'), onPress: () => navigation.navigate(Routes.Jobs) };
  const emptyState = (
    <RowGroup>
      <ListRow artwork="toolbox" title={t('jobs.emptyTitle')} subtitle={t('jobs.emptyMessage')} />
    </RowGroup>
  );

  return (
    <Section title={t('jobs.title')} action={jobs.length > 0 && seeAll}>
      <QueryView query={query} skeleton="cards" isCompact>
        {() =>
          jobs.length > 0 ? jobs.map((job) => <JobCard key={job.id} job={job} />) : emptyState
        }
      </QueryView>
    </Section>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useJobs } from '../../hooks/useJobs';
import { Routes } from '../../navigation/routeNames';
import { EmptyState, PagedList, RadioChips } from '../Common';
import { JobCard } from './JobCard';

const FILTERS = ['all', 'active', 'completed', 'cancelled'];
const EMPTY_ARTWORK = ['handshake', 'toolbox', 'calendar'];
const EMPTY_ROUTES = { customer: Routes.RequestWizard, provider: Routes.Leads };

const renderJob = ({ item }) => <JobCard job={item} />;

/** The user's jobs in `role`. Put it in `<Screen scroll={false}>`. */
export function JobList({ role }) {
  const { t } = useTranslation('jobs');
  const navigation = useNavigation();
  const [filter, setFilter] = useState('all');
  const isFiltered = filter !== 'all';
  const query = useJobs(role, { state: isFiltered ? filter : undefined });

  const filterChips = (
    <RadioChips
      isInsideGutter
      label={t('list.filterLabel')}
      options={FILTERS.map((value) => ({ value, label: t(`list.filter.${value}`) }))}
      value={filter}
      onChange={setFilter}
    />
  );

  const emptyProps = isFiltered
    ? {
        title: t(`list.emptyFilter.${filter}`),
        action: { label: t('list.showAll'), onPress: () => setFilter('all') },
      }
    : {
        title: t('list.empty.title'),
        message: t(`list.empty.${role}.message`),
        action: {
          label: t(`list.empty.${role}.action`),
          onPress: () => navigation.navigate(EMPTY_ROUTES[role]),
        },
      };

  return (
    <PagedList
      query={query}
      header={(isFiltered || query.items.length > 0 || query.isPending) && filterChips}
      empty={<EmptyState artwork={EMPTY_ARTWORK} {...emptyProps} />}
      renderItem={renderJob}
    />
  );
}

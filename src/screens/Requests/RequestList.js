import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, RadioChips } from '../../components/Common';
import { useQuoteRequests } from '../../hooks/useQuoteRequests';
import { Routes } from '../../navigation/routeNames';
import { RequestCard } from './RequestCard';

const STATES_BY_FILTER = {
  all: [],
  open: ['open'],
  hired: ['accepted', 'completed'],
  closed: ['cancelled', 'expired'],
};

export function RequestList({ filter = 'all', onFilterChange }) {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const query = useQuoteRequests(STATES_BY_FILTER[filter]);
  const isFiltered = filter !== 'all';

  const filterChips = (
    <RadioChips
      isInsideGutter
      label={t('filters.label')}
      options={Object.keys(STATES_BY_FILTER).map((value) => ({
        value,
        label: t(`filters.${value}`),
      }))}
      value={filter}
      onChange={onFilterChange}
    />
  );

  const emptyState = (
    <EmptyState
      artwork={['clipboard', 'toolbox', 'sparkles']}
      title={t(isFiltered ? 'list.noMatchTitle' : 'list.emptyTitle')}
      message={t(isFiltered ? 'list.noMatchMessage' : 'list.emptyMessage')}
      action={{ label: t('getQuotes'), onPress: () => navigation.navigate(Routes.RequestWizard) }}
    />
  );

  return (
    <PagedList
      query={query}
      header={(isFiltered || query.items.length > 0 || query.isPending) && filterChips}
      empty={emptyState}
      renderItem={({ item }) => (
        <RequestCard
          quoteRequest={item}
          onPress={() => navigation.navigate(Routes.RequestDetail, { requestId: item.id })}
        />
      )}
    />
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, EmptyState, PagedList } from '../../components/Common';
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
    <ChipRow isInsideGutter role="radiogroup" aria-label={t('filters.label')}>
      {Object.keys(STATES_BY_FILTER).map((name) => (
        <Chip
          key={name}
          role="radio"
          label={t(`filters.${name}`)}
          isSelected={name === filter}
          onPress={() => onFilterChange(name)}
        />
      ))}
    </ChipRow>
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

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList, RadioChips, Section } from '../../components/Common';
import { useReceivedQuotes, useViewedQuotesReport } from '../../hooks/useReceivedQuotes';
import { Routes } from '../../navigation/routeNames';
import { NoQuotesYet } from './NoQuotesYet';
import { QuoteCard } from './QuoteCard';
import { RequestOverview } from './RequestOverview';
import { useQuoteDecisions } from './useQuoteDecisions';

const SORT_ICONS = { price: 'tag-outline', rating: 'star-outline', distance: 'map-marker-outline' };
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 40 };

function SortChips({ sort, onChange }) {
  const { t } = useTranslation('requests');
  return (
    <RadioChips
      isInsideGutter
      label={t('sort.label')}
      options={Object.entries(SORT_ICONS).map(([value, icon]) => ({
        value,
        icon,
        label: t(`sort.${value}`),
      }))}
      value={sort}
      onChange={onChange}
    />
  );
}

/** The request's overview above its paged quotes. */
export function QuoteList({ quoteRequest, refetchRequest }) {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const requestId = quoteRequest.id;
  const [sort, setSort] = useState('price');
  const query = useReceivedQuotes(requestId, sort);
  const quotes = query.items;
  const decisions = useQuoteDecisions({
    onAccepted: (job) => navigation.navigate(Routes.JobDetail, { jobId: job.id }),
  });

  const isFocused = useIsFocused();
  const [visibleIndexes, setVisibleIndexes] = useState([]);
  const recordVisibleIndexes = useCallback(
    ({ viewableItems }) => setVisibleIndexes(viewableItems.map(({ index }) => index)),
    [],
  );
  useViewedQuotesReport(
    requestId,
    quotes.filter((_quote, index) => isFocused && visibleIndexes.includes(index)),
  );

  const openQuotes = quotes.filter((quote) => quote.allowedActions.includes('accept'));
  const compareAction = openQuotes.length > 1 && {
    label: t('compare.action'),
    icon: 'compare-horizontal',
    onPress: () => navigation.navigate(Routes.CompareQuotes, { requestId }),
  };
  const quoteCount = query.hasNextPage ? quoteRequest.quoteCount : quotes.length;

  const header = (
    <>
      <RequestOverview
        quoteRequest={quoteRequest}
        hasQuotes={quotes.length > 0}
        openPrices={openQuotes.map((quote) => quote.priceTry)}
      />
      {quotes.length > 0 && (
        <Section title={t('quoteCount', { count: quoteCount })} action={compareAction} gap="xs">
          {openQuotes.length > 1 && <SortChips sort={sort} onChange={setSort} />}
        </Section>
      )}
    </>
  );

  const refetch = (options) => Promise.all([query.refetch(options), refetchRequest(options)]);
  return (
    <PagedList
      query={{ ...query, refetch }}
      header={header}
      empty={<NoQuotesYet quoteRequest={quoteRequest} />}
      renderItem={({ item }) => <QuoteCard quote={item} decisions={decisions} />}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={recordVisibleIndexes}
    />
  );
}

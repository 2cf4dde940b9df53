import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  EmptyState,
  Notice,
  QueryView,
  Screen,
  ScreenHeader,
  Stack,
  Text,
} from '../../components/Common';
import { useFormat } from '../../hooks/useFormat';
import { useReceivedQuotes, useViewedQuotesReport } from '../../hooks/useReceivedQuotes';
import { Routes } from '../../navigation/routeNames';
import { joinDetails } from '../../utils/text';
import { ComparisonActions } from './ComparisonActions';
import { ComparisonSkeleton } from './ComparisonSkeleton';
import { ComparisonTable } from './ComparisonTable';
import { useQuoteDecisions } from './useQuoteDecisions';

const MIN_COMPARED_COUNT = 2;
const MAX_COMPARED_COUNT = 3;

function QuoteChoices({ query, quotes, selectedIds, onChange }) {
  const { t } = useTranslation('requests');
  const { formatDisplayName, formatPrice } = useFormat();

  // Choosing one more than the limit replaces the earliest choice.
  function toggleQuote(id) {
    if (selectedIds.includes(id)) onChange(selectedIds.filter((selectedId) => selectedId !== id));
    else onChange([...selectedIds, id].slice(-MAX_COMPARED_COUNT));
  }

  return (
    <Stack gap="xs">
      <Text variant="caption" color="textSecondary">
        {t('compare.choose', { limit: MAX_COMPARED_COUNT })}
      </Text>
      <ChipRow isInsideGutter>
        {quotes.map(({ id, provider, priceTry }) => (
          <Chip
            key={id}
            role="checkbox"
            label={joinDetails([formatDisplayName(provider), formatPrice(priceTry)])}
            isSelected={selectedIds.includes(id)}
            onPress={() => toggleQuote(id)}
          />
        ))}
        {query.hasNextPage && (
          <Chip label={t('compare.more')} icon="plus" onPress={() => query.fetchNextPage()} />
        )}
      </ChipRow>
    </Stack>
  );
}

export function CompareQuotesScreen({ navigation, route }) {
  const { t } = useTranslation('requests');
  const { requestId } = route.params;
  const query = useReceivedQuotes(requestId, 'price');
  const [chosenIds, setChosenIds] = useState(null);
  const decisions = useQuoteDecisions({
    onAccepted: (job) => navigation.replace(Routes.JobDetail, { jobId: job.id }),
  });

  const openQuotes = query.items.filter((quote) => quote.allowedActions.includes('accept'));
  const openIds = openQuotes.map(({ id }) => id);
  // A chosen quote can be withdrawn, and then no longer counts toward the limit.
  const selectedIds =
    chosenIds?.filter((id) => openIds.includes(id)) ?? openIds.slice(0, MAX_COMPARED_COUNT);
  const comparedQuotes = openQuotes.filter(({ id }) => selectedIds.includes(id));
  const canCompare = comparedQuotes.length >= MIN_COMPARED_COUNT;
  useViewedQuotesReport(requestId, canCompare ? comparedQuotes : []);

  function renderContent() {
    if (openQuotes.length < MIN_COMPARED_COUNT) {
      return (
        <EmptyState
          artwork={['scale', 'receipt', 'search']}
          title={t('compare.emptyTitle')}
          message={t('compare.emptyMessage')}
          action={{ label: t('common:back'), onPress: () => navigation.goBack() }}
        />
      );
    }
    return (
      <>
        {(openQuotes.length > MAX_COMPARED_COUNT || chosenIds) && (
          <QuoteChoices
            query={query}
            quotes={openQuotes}
            selectedIds={selectedIds}
            onChange={setChosenIds}
          />
        )}
        {canCompare ? (
          <ComparisonTable quotes={comparedQuotes} />
        ) : (
          <Notice message={t('compare.selectMore')} />
        )}
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('compare.title')} />}
      footer={canCompare && <ComparisonActions quotes={comparedQuotes} decisions={decisions} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<ComparisonSkeleton columnCount={MAX_COMPARED_COUNT} />}>
        {renderContent}
      </QueryView>
    </Screen>
  );
}

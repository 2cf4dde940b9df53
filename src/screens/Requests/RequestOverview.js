import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, ListRow, Notice } from '../../components/Common';
import { PriceGuideCard } from '../../components/Pricing/PriceGuideCard';
import { RequestDetails } from '../../components/Requests/RequestDetails';
import { SafetyCard } from '../../components/Requests/SafetyCard';
import { getToday } from '../../utils/dates';
import { RequestHeading } from './RequestHeading';
import { StillNeededCard } from './StillNeededCard';

function CollapsedDetails({ quoteRequest }) {
  const { t } = useTranslation('requests');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Card padding="none">
        <ListRow
          title={t('details.title')}
          trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="placeholder" />}
          hasChevron={false}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </Card>
      {isExpanded && <RequestDetails quoteRequest={quoteRequest} />}
    </>
  );
}

/** Everything above the quotes. `openPrices` are marked on the price guide. */
export function RequestOverview({ quoteRequest, hasQuotes, openPrices }) {
  const { t } = useTranslation('requests');
  const { state, isUrgent, dateTo, followUp } = quoteRequest;
  const isOpen = state === 'open';

  return (
    <>
      <RequestHeading quoteRequest={quoteRequest} variant="title" />
      {(state === 'cancelled' || state === 'expired') && (
        <Notice tone="neutral" message={t(`detail.closed.${state}`)} />
      )}
      {isOpen && isUrgent && dateTo >= getToday() && (
        <SafetyCard emergency={quoteRequest.emergency} />
      )}
      {followUp === 'askIfStillNeeded' && <StillNeededCard requestId={quoteRequest.id} />}
      {hasQuotes && <CollapsedDetails quoteRequest={quoteRequest} />}
      {isOpen && (
        <PriceGuideCard
          serviceId={quoteRequest.serviceId}
          province={quoteRequest.province}
          prices={openPrices}
        />
      )}
    </>
  );
}

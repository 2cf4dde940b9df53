import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { formatAddress } from '../../utils/placeName';
import { Card, Divider, InfoRow, Text } from '../Common';
import { PhotoStrip } from '../Photos/PhotoStrip';
import { AnswerList } from './AnswerList';

/** What the customer asked for. `quoteRequest` is a request or a lead; a lead has no `address`. */
export function RequestDetails({ quoteRequest }) {
  const { t } = useTranslation('requests');
  const { formatDateRange, formatPrice } = useFormat();
  const { answerDetails, budgetTry, dateFrom, dateTo } = quoteRequest;

  return (
    <Card>
      <Text selectable>{quoteRequest.description}</Text>
      <PhotoStrip urls={quoteRequest.photoUrls} />
      {answerDetails.length > 0 && <Divider />}
      <AnswerList answers={answerDetails} />
      <Divider />
      <InfoRow
        icon="calendar-outline"
        label={t('details.dates')}
        text={formatDateRange(dateFrom, dateTo)}
      />
      <InfoRow
        icon="map-marker-outline"
        label={t('details.location')}
        text={formatAddress(quoteRequest)}
      />
      <InfoRow
        icon="wallet-outline"
        label={t('details.budget')}
        text={budgetTry ? formatPrice(budgetTry) : t('details.noBudget')}
      />
    </Card>
  );
}

import { useTranslation } from 'react-i18next';

import { useFormat } from '../../hooks/useFormat';
import { usePriceGuide } from '../../hooks/usePriceGuide';
import { Card, Row, Text } from '../Common';
import { PriceScale } from './PriceScale';

/**
 * The typical price range of a service. Renders nothing when there is no guide.
 *
 * @param {object} props Takes `serviceId`, and either `province` or `lat` and `lng`.
 * @param {number[]} [props.prices] Marked on the scale.
 */
export function PriceGuideCard({ prices = [], ...guideParams }) {
  const { t } = useTranslation('pricing');
  const { formatNumber, formatPrice } = useFormat();
  const { data: guide } = usePriceGuide(guideParams);
  if (!guide) return null;

  const bounds = [...new Set([guide.p25Try, guide.p75Try])];
  return (
    <Card gap="sm" accessible>
      <Row justify="between" gap="xs" wrap>
        <Text variant="caption" color="textSecondary">
          {t('title', { province: guide.province })}
        </Text>
        <Text variant="label">{bounds.map(formatPrice).join(' – ')}</Text>
      </Row>
      <PriceScale guide={guide} prices={prices} />
      <Text variant="tiny" color="textSecondary">
        {t('source', { jobCount: formatNumber(guide.jobCount), dayCount: guide.periodDays })}
      </Text>
    </Card>
  );
}
